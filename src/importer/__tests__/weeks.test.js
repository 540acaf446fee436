import { createWeekRows, matchImportError, parseRows } from '../../../test/importer/sheets';
import { addDays } from '../../timetable/dates';

/** Returns 44 weeks from 2026-03-09, each with an exam on Monday. */
function createLongTermRows() {
  return Array.from({ length: 44 }, (_, weekIndex) => [
    ['', addDays('2026-03-09', weekIndex * 7)],
    ['1교시 09:00-09:50', '형성평가'],
  ]).flat();
}

test('starts a new week on Monday', () => {
  const { sessions } = parseRows(createWeekRows(['2026-03-14', '2026-03-15', '2026-03-16']));

  expect(sessions.map((session) => session.weekIndex)).toEqual([0, 0, 1]);
});

test('bounds the term by its first and last printed dates', () => {
  const timetable = parseRows([
    ['', '2026-03-11', '2026-03-12', '2026-03-13'],
    ['1교시', '', '생리학'],
  ]);

  expect(timetable).toMatchObject({ termStart: '2026-03-11', termEnd: '2026-03-13' });
});

test('keeps an omitted week as a week with no periods', () => {
  const timetable = parseRows(createWeekRows(['2026-03-09'], ['2026-03-23']));

  expect(timetable).toMatchObject({ weekCount: 3, periods: [{ weekIndex: 0 }, { weekIndex: 2 }] });
});

test.each([
  ['2026-03-02', '2026-03-09', '2026-12-07', 4],
  ['2026-03-25', '2026-03-23', '2026-12-21', 2],
  ['2026-09-01', '2026-04-06', '2027-01-04', 0],
])('on %s keeps %s to %s of 44 weeks and drops %i upcoming exams', (today, termStart, termEnd, droppedExamCount) => {
  expect(parseRows(createLongTermRows(), { today })).toMatchObject({
    termStart,
    termEnd,
    weekCount: 40,
    warnings: [{ code: 'termTruncated', termStart, termEnd, droppedExamCount }],
  });
});

test('keeps the week indexes of a truncated term', () => {
  const { firstWeekIndex, sessions } = parseRows(createLongTermRows(), { today: '2026-03-25' });

  expect([firstWeekIndex, sessions[0].weekIndex, sessions.at(-1).weekIndex]).toEqual([2, 2, 41]);
});

test('refuses a term whose kept weeks have no session', () => {
  const rows = [['', '2026-03-09'], ['1교시'], ...createWeekRows(['2027-02-01'])];

  expect(() => parseRows(rows)).toThrow(matchImportError('noSessions'));
});
