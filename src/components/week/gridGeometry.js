// Converts the result of buildWeekLayout to positions in points.
import { getMinutesOfDay } from '../../timetable/dates';
import { getMinCellHeight } from './cellText';

export const PERIOD_COLUMN_WIDTH = 32;
const GRID_END_PADDING = 4;
export const CELL_GAP = 2;
const MEAL_GAP = 10;

/** Adds `left` and `width` to each column. */
export function positionColumns(columns, gridWidth) {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const unitWidth = (gridWidth - PERIOD_COLUMN_WIDTH - GRID_END_PADDING) / totalWeight;
  let nextLeft = PERIOD_COLUMN_WIDTH;
  return columns.map((column) => {
    const left = nextLeft;
    const width = column.weight * unitWidth;
    nextLeft += width;
    return { ...column, left, width };
  });
}

/** Adds `top` and `height` to each row. Rows share `availableHeight`, and exceed it when their text needs more. */
export function positionRows(rows, availableHeight, fontSize) {
  const gapHeight = rows.filter((row) => row.hasGapBefore).length * MEAL_GAP;
  const sharedHeight = (availableHeight - gapHeight - GRID_END_PADDING) / rows.length;
  const height = Math.max(sharedHeight, getMinCellHeight(fontSize) + CELL_GAP);
  let nextTop = 0;
  return rows.map((row) => {
    const top = nextTop + (row.hasGapBefore ? MEAL_GAP : 0);
    nextTop = top + height;
    return { ...row, top, height };
  });
}

export function getGridHeight(positionedRows) {
  const lastRow = positionedRows[positionedRows.length - 1];
  return lastRow.top + lastRow.height + GRID_END_PADDING;
}

export function getCellFrame({ rowIndex, rowSpan, laneIndex, laneCount }, positionedColumn, positionedRows) {
  const firstRow = positionedRows[rowIndex];
  const lastRow = positionedRows[rowIndex + rowSpan - 1];
  const laneWidth = positionedColumn.width / laneCount;
  return {
    left: positionedColumn.left + laneIndex * laneWidth,
    top: firstRow.top,
    width: laneWidth,
    height: lastRow.top + lastRow.height - firstRow.top,
  };
}

/** Returns the vertical position of `time`, or null outside the periods. A break maps to the top of the next row. */
export function getTimeOffset(time, positionedRows) {
  const row = positionedRows.find(({ endTime }) => time < endTime);
  if (!row || time < positionedRows[0].startTime) return null;
  const startMinutes = getMinutesOfDay(row.startTime);
  const progress = (getMinutesOfDay(time) - startMinutes) / (getMinutesOfDay(row.endTime) - startMinutes);
  return row.top + Math.max(0, progress) * row.height;
}
