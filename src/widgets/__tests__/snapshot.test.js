import { createTimetable } from '../../../test/factories/timetable';
import { buildWidgetSnapshot } from '../snapshot';

const TIMETABLE = createTimetable([
  { date: '2026-03-08', title: 'Previous Sunday' },
  { date: '2026-03-09', title: 'Monday' },
  { date: '2026-03-10', title: 'Tuesday morning' },
  { date: '2026-03-10', title: 'Tuesday afternoon', periodStart: 5 },
  { date: '2026-03-15', title: 'Sunday' },
  { date: '2026-03-16', title: 'Midterm', kind: 'exam' },
]);

const listTitles = (sessions) => sessions.map((session) => session.title);

test('today holds the sessions of the local date when the UTC date is already the next one', () => {
  const { today } = buildWidgetSnapshot(TIMETABLE, new Date('2026-03-10T23:30'));

  expect(listTitles(today)).toEqual(['Tuesday morning', 'Tuesday afternoon']);
});

test('week holds the sessions from Monday to Sunday', () => {
  const { week } = buildWidgetSnapshot(TIMETABLE, new Date('2026-03-12T08:00'));

  expect(listTitles(week)).toEqual(['Monday', 'Tuesday morning', 'Tuesday afternoon', 'Sunday']);
});

test.each([
  ['2026-03-07T23:59', 9],
  ['2026-03-16T23:59', 0],
])('nextExam at %s is %d calendar days away', (localTime, daysLeft) => {
  expect(buildWidgetSnapshot(TIMETABLE, new Date(localTime)).nextExam).toEqual({
    title: 'Midterm',
    date: '2026-03-16',
    daysLeft,
  });
});

test('is empty after the term', () => {
  expect(buildWidgetSnapshot(TIMETABLE, new Date('2026-04-01T12:00Z'))).toEqual({
    generatedAt: '2026-04-01T12:00:00.000Z',
    today: [],
    week: [],
    nextExam: null,
  });
});
