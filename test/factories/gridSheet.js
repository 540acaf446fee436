import { utils } from 'xlsx';
import { addDays, getWeekdayIndex, getWeekStart } from '../../src/timetable/dates';
import { groupItems } from '../../src/timetable/groupItems';
import { getPeriodTimes } from './timetable';

const MIN_DAY_COUNT = 5;
const MIN_PERIOD_COUNT = 8;

/** Appends one week's date header and period rows to `sheet`. With parallel sessions, a date spans several columns. */
function appendWeekGrid(sheet, weekStart, cells) {
  const dayCount = Math.max(MIN_DAY_COUNT, ...cells.map((cell) => getWeekdayIndex(cell.date) + 1));
  const periodCount = Math.max(MIN_PERIOD_COUNT, ...cells.map((cell) => cell.periodEnd));
  const laneCount = Math.max(...cells.map((cell) => cell.laneIndex + 1));
  const headerRow = sheet.rows.length;

  function writeCell(row, column, text, rowSpan, columnSpan) {
    sheet.rows[row][column] = text;
    if (rowSpan * columnSpan === 1) return;
    sheet.merges.push(utils.encode_range({ r: row, c: column }, { r: row + rowSpan - 1, c: column + columnSpan - 1 }));
  }

  sheet.rows.push([]);
  for (let period = 1; period <= periodCount; period++) {
    const { startTime, endTime } = getPeriodTimes(period);
    sheet.rows.push([`${period} (${startTime}-${endTime})`]);
  }
  sheet.rows.push([]);

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    writeCell(headerRow, 1 + dayIndex * laneCount, addDays(weekStart, dayIndex), 1, laneCount);
  }
  for (const { date, periodStart, periodEnd, laneIndex, text } of cells) {
    const column = 1 + getWeekdayIndex(date) * laneCount + laneIndex;
    writeCell(headerRow + periodStart, column, text, periodEnd - periodStart + 1, 1);
  }
}

/** Returns a sheet of stacked week grids. A cell is `{ date, text, periodStart = 1, periodEnd, laneIndex = 0 }`. */
export function createGridSheet(cellFields, name = 'Timetable') {
  const cells = cellFields
    .map(({ periodStart = 1, periodEnd = periodStart, ...fields }) => ({
      periodStart,
      periodEnd,
      laneIndex: 0,
      ...fields,
    }))
    .sort((left, right) => left.date.localeCompare(right.date));
  const sheet = { name, rows: [], merges: [] };
  for (const [weekStart, weekCells] of groupItems(cells, (cell) => getWeekStart(cell.date))) {
    appendWeekGrid(sheet, weekStart, weekCells);
  }
  return sheet;
}
