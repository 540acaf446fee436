import { createTimetable } from '../../../test/factories/timetable';
import { buildWeekLayout } from '../weekLayout';
import { listWeeks } from '../weeks';

const MONDAY = '2026-03-09';

function buildLayout(sessions) {
  return buildWeekLayout(listWeeks(createTimetable(sessions))[0]);
}

test.each([
  ['Monday', MONDAY, [1, 1, 1, 1, 1, 0.5]],
  ['Saturday', '2026-03-14', [1, 1, 1, 1, 1, 1]],
  ['Sunday', '2026-03-15', [1, 1, 1, 1, 1, 0.5, 1]],
])('weights the columns of a week with a session on %s', (_weekday, date, expectedWeights) => {
  expect(buildLayout([{ date }]).columns.map((column) => column.weight)).toEqual(expectedWeights);
});

test('widens a column that has parallel sessions', () => {
  expect(buildLayout([{ date: MONDAY }, { date: MONDAY }]).columns[0].weight).toBe(1.5);
});

test('puts a gap only before the period after lunch', () => {
  const { rows } = buildLayout([{ date: MONDAY }]);

  expect(rows.filter((row) => row.hasGapBefore).map((row) => row.period)).toEqual([5]);
});

test('omits evening periods that only another week uses', () => {
  const { rows } = buildLayout([
    { date: MONDAY, periodStart: 9 },
    { date: '2026-03-16', periodStart: 12 },
  ]);

  expect(rows.at(-1).period).toBe(9);
});

test('spans a session over the rows of its periods', () => {
  const { columns } = buildLayout([{ date: MONDAY, periodStart: 3, periodEnd: 6 }]);

  expect(columns[0].cells).toMatchObject([{ rowIndex: 2, rowSpan: 4 }]);
});

test('divides the column only where sessions overlap, and reuses a free lane', () => {
  const { columns } = buildLayout([
    { date: MONDAY, periodStart: 1, periodEnd: 2 },
    { date: MONDAY, periodStart: 1 },
    { date: MONDAY, periodStart: 2 },
    { date: MONDAY, periodStart: 3 },
  ]);

  expect(columns[0].cells).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});
