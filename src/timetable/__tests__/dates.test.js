import { addDays, countDaysBetween, createLocalInstant, getLocalDate, getWeekStart } from '../dates';

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-03-07', 2, '2026-03-09'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
});

test.each(['2026-03-09', '2026-03-15'])('the week of %s starts on Monday 2026-03-09', (date) => {
  expect(getWeekStart(date)).toBe('2026-03-09');
});

test('getLocalDate returns the local date when the UTC date differs', () => {
  expect(getLocalDate(new Date('2026-03-10T02:00Z'))).toBe('2026-03-09');
});

test.each([
  ['2026-03-07', '2026-03-08T01:00:00.000Z'],
  ['2026-03-08', '2026-03-09T00:00:00.000Z'],
])('20:00 on %s uses the UTC offset of that date', (date, expected) => {
  expect(createLocalInstant(date, '20:00').toISOString()).toBe(expected);
});
