import * as fc from 'fast-check';
import { parseSheets } from '../../src/importer/parseSheets';
import { readWorkbook } from '../../src/importer/readWorkbook';
import { addDays, DAYS_PER_WEEK } from '../../src/timetable/dates';
import { DATE_STYLES, getPeriodTimes, LABEL_STYLES, PERIOD_COUNT, writeTerm } from './termLayouts';

const CONTENTS = [
  { rawText: '맥박의 기원\n(한가람)', title: '맥박의 기원', professor: '한가람', kind: 'lecture' },
  { rawText: '(구조-실습) 발목 해부-서도하', title: '발목 해부', professor: '서도하', kind: 'practical' },
  { rawText: 'PBL case 2\nDr. Lee', title: 'PBL case 2', professor: 'Dr. Lee', kind: 'pbl' },
  { rawText: '체액생리\n총괄평가', title: '체액생리 총괄평가', professor: null, kind: 'exam' },
  { rawText: 'Renal Block Exam', title: 'Renal Block Exam', professor: null, kind: 'exam' },
  { rawText: '자율학습', title: '자율학습', professor: null, kind: 'other' },
];

const dayPlanArbitrary = fc.uniqueArray(
  fc.record({ content: fc.constantFrom(...CONTENTS), freePeriodCount: fc.nat(1), extraPeriodCount: fc.nat(2) }),
  { selector: ({ content }) => content, minLength: 1 },
);

const termArbitrary = fc.record({
  firstMonday: fc.nat(200).map((weekCount) => addDays('2025-01-06', weekCount * DAYS_PER_WEEK)),
  weekPlans: fc.array(fc.array(dayPlanArbitrary, { minLength: 2, maxLength: 7 }), { minLength: 1, maxLength: 5 }),
});

const layoutArbitrary = fc.record({
  bookType: fc.constantFrom('xlsx', 'xls'),
  arrangement: fc.constantFrom('stacked', 'sideBySide', 'onePerSheet'),
  isTransposed: fc.boolean(),
  dateStyle: fc.constantFrom(...Object.keys(DATE_STYLES)),
  labelStyle: fc.constantFrom(...Object.keys(LABEL_STYLES)),
  hasWeekdayRow: fc.boolean(),
  hasLunchRow: fc.boolean(),
  margin: fc.integer({ min: 1, max: 3 }),
});

function createSessions(dayPlan, date, weekIndex) {
  const sessions = [];
  for (const { content, freePeriodCount, extraPeriodCount } of dayPlan) {
    const periodStart = (sessions.at(-1)?.periodEnd ?? 0) + freePeriodCount + 1;
    const periodEnd = periodStart + extraPeriodCount;
    if (periodEnd > PERIOD_COUNT) break;
    const { startTime } = getPeriodTimes(periodStart);
    const { endTime } = getPeriodTimes(periodEnd);
    sessions.push({ ...content, date, weekIndex, periodStart, periodEnd, startTime, endTime });
  }
  return sessions;
}

function createWeeks({ firstMonday, weekPlans }) {
  return weekPlans.map((dayPlans, weekIndex) => {
    const dates = dayPlans.map((_, dayIndex) => addDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex));
    return { dates, sessions: dates.flatMap((date, dayIndex) => createSessions(dayPlans[dayIndex], date, weekIndex)) };
  });
}

test('reads back a random term from a random supported layout', () => {
  const property = fc.property(termArbitrary, layoutArbitrary, (term, layout) => {
    const weeks = createWeeks(term);

    const timetable = parseSheets(readWorkbook(writeTerm(weeks, layout)), { today: '2026-03-02' });

    expect(timetable).toMatchObject({
      sheetOptions: [],
      warnings: [],
      weekCount: weeks.length,
      sessions: weeks.flatMap((week) => week.sessions),
    });
  });

  fc.assert(property, { seed: 20260309, numRuns: 300 });
});
