import { countDaysBetween, createTime, DAYS_PER_WEEK, getWeekStart } from '../../src/timetable/dates';

const IMPORT_ID = 'import-1';
const MIN_PERIOD_COUNT = 8;
const LAST_MORNING_PERIOD = 4;

/** Periods last 50 minutes and start hourly from 09:00, with lunch at 13:00. */
export function getPeriodTimes(period) {
  const hours = period <= LAST_MORNING_PERIOD ? 8 + period : 9 + period;
  return { startTime: createTime(hours, 0), endTime: createTime(hours, 50) };
}

function createSession({ periodStart = 1, periodEnd = periodStart, title = 'Anatomy', ...fields }) {
  return {
    periodStart,
    periodEnd,
    startTime: getPeriodTimes(periodStart).startTime,
    endTime: getPeriodTimes(periodEnd).endTime,
    hasDefaultTimes: false,
    title,
    professor: null,
    kind: 'lecture',
    rawText: title,
    ...fields,
  };
}

function createExam({ id, date, startTime, title }) {
  return {
    id: `exam-${id}`,
    importId: IMPORT_ID,
    sessionId: id,
    date,
    startTime,
    title,
    notificationId: `exam-${date}`,
  };
}

/** Returns a timetable in the stored format. `sessionFields` is in chronological order, and only `date` is required. */
export function createTimetable(sessionFields) {
  const termStart = sessionFields[0].date;
  const termEnd = sessionFields.at(-1).date;
  const getWeekIndex = (date) => Math.floor(countDaysBetween(getWeekStart(termStart), date) / DAYS_PER_WEEK);
  const sessions = sessionFields.map((fields, index) =>
    createSession({ id: `session-${index}`, importId: IMPORT_ID, weekIndex: getWeekIndex(fields.date), ...fields }),
  );
  const weekCount = getWeekIndex(termEnd) + 1;
  const periodCount = Math.max(MIN_PERIOD_COUNT, ...sessions.map((session) => session.periodEnd));
  const periods = Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: periodCount }, (_, index) => ({
      importId: IMPORT_ID,
      weekIndex,
      period: index + 1,
      ...getPeriodTimes(index + 1),
    })),
  ).flat();

  return {
    importRecord: {
      id: IMPORT_ID,
      fileName: 'timetable.xlsx',
      importedAt: '2026-03-02T12:00:00.000Z',
      termStart,
      termEnd,
      firstWeekIndex: 0,
      weekCount,
      warnings: [],
      sourcePath: 'imports/import-1',
      sheetName: null,
      revision: 0,
      active: true,
    },
    sessions,
    exams: sessions.filter((session) => session.kind === 'exam').map(createExam),
    periods,
  };
}
