import { createTimetable } from '../../../test/factories/timetable';
import { listWeeks } from '../weeks';

test('includes a week that has no session', () => {
  const weeks = listWeeks(createTimetable([{ date: '2026-03-04' }, { date: '2026-03-16' }]));

  expect(weeks[1]).toMatchObject({ weekNumber: 2, startDate: '2026-03-09', endDate: '2026-03-15', sessions: [] });
});

test('keeps the week numbers of a term whose first weeks were truncated', () => {
  const importRecord = { termStart: '2026-03-09', firstWeekIndex: 4, weekCount: 2 };

  const weeks = listWeeks({ importRecord, sessions: [], periods: [] });

  expect(weeks.map((week) => week.weekNumber)).toEqual([5, 6]);
});
