import { SWATCHES } from '../../src/theme/tokens';
import { addDays, DAYS_PER_WEEK, getWeekdayIndex } from '../../src/timetable/dates';
import { createWidgetData } from './widgetData';

const PROFESSOR_COLORS = Object.values(SWATCHES).map((colorHex, index) => ({ professor: `김교수${index}`, colorHex }));
const KINDS_BY_PERIOD = ['lecture', 'lecture', 'lecture', 'lecture', 'lecture', 'lecture', 'pbl', 'practical'];

export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns 20 weeks from 2026-03-02 with 8 sessions on each weekday, Korean titles and all 12 colors in use. */
export function createDenseWidgetData() {
  const sessionFields = listDates('2026-03-02', 20 * DAYS_PER_WEEK)
    .filter((date) => getWeekdayIndex(date) < 5)
    .flatMap((date) => KINDS_BY_PERIOD.map((kind, index) => ({ date, kind, periodStart: index + 1 })))
    .map((fields, index) => ({
      ...fields,
      kind: index % 80 === 79 ? 'exam' : fields.kind,
      title: `순환기계 질환의 병태생리 ${index}`,
      professor: PROFESSOR_COLORS[index % PROFESSOR_COLORS.length].professor,
    }));
  return createWidgetData(sessionFields, { professorColors: PROFESSOR_COLORS, language: 'ko' });
}

/** Returns a term with the session "Class <date>" on each of `dates`, and an exam on the last one. */
export function createDailyWidgetData(dates) {
  return createWidgetData([
    ...dates.map((date) => ({ date, periodEnd: 4, title: `Class ${date}` })),
    { date: dates.at(-1), periodStart: 5, title: 'Final', kind: 'exam' },
  ]);
}
