import { getCellFrame, getTimeOffset, positionRows } from '../gridGeometry';

const FONT_SIZE = 11;
const ROWS = [
  { period: 1, startTime: '09:00', endTime: '09:50', hasGapBefore: false },
  { period: 2, startTime: '11:00', endTime: '11:50', hasGapBefore: true },
];
const POSITIONED_ROWS = positionRows(ROWS, 214, FONT_SIZE);

test('rows share the available height, with a gap at a meal break', () => {
  expect(POSITIONED_ROWS).toMatchObject([
    { top: 0, height: 100 },
    { top: 110, height: 100 },
  ]);
});

test('rows keep a minimum height when the available height is too small', () => {
  expect(positionRows(ROWS, 60, FONT_SIZE)[0].height).toBe(50);
});

test('the frame of a cell covers its lane and its rows, the meal gap included', () => {
  const cell = { rowIndex: 0, rowSpan: 2, laneIndex: 1, laneCount: 2 };

  expect(getCellFrame(cell, { left: 30, width: 80 }, POSITIONED_ROWS)).toEqual({
    left: 70,
    top: 0,
    width: 40,
    height: 210,
  });
});

test.each([
  ['08:59', null],
  ['09:25', 50],
  ['10:30', 110],
  ['11:50', null],
])('the time %s is at offset %p', (time, expectedOffset) => {
  expect(getTimeOffset(time, POSITIONED_ROWS)).toBe(expectedOffset);
});
