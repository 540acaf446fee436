import { DAYS_PER_WEEK } from '../../timetable/dates';
import { countDaysForward } from '../dates/monthDays';
import { findSlots } from './findSlots';
import { parseDayAfter } from './parseDateText';
import { listPeriodCells, sliceRow } from './sheetCells';

// A weekday row, a caption row and rows of notes can lie between the dates and the first period.
const MAX_ROWS_TO_FIRST_PERIOD = 6;
// A period number, a start time, a dash and an end time.
const MAX_LABEL_COLUMN_COUNT = 4;
// A first week can leave the columns of its first days without dates.
const MAX_COLUMNS_TO_FIRST_DATE = 20;

function listDateCells(row) {
  const dateCells = [];
  let previousDate = null;
  for (const cell of row.cells) {
    const date = cell.date ?? (previousDate && parseDayAfter(previousDate, cell.searchText));
    if (date && cell.top === row.top) dateCells.push(cell.date ? cell : { ...cell, date });
    previousDate = date;
  }
  return dateCells;
}

function listNextRows(rows, rowIndex) {
  return rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ROWS_TO_FIRST_PERIOD);
}

/** Returns the first row below rows[rowIndex] that has a period label within `columns`, or null. */
function findFirstPeriodRow(rows, rowIndex, columns) {
  for (const row of listNextRows(rows, rowIndex)) {
    const periodCells = listPeriodCells(row, columns);
    // A bare number beside another row of dates is a week number or a row number.
    const hasExplicitLabel = periodCells.some((cell) => !cell.label.isBareNumber);
    if (!hasExplicitLabel && row.dateCells.length >= rows[rowIndex].dateCells.length) return null;
    if (periodCells.length > 0) return row;
  }
  return null;
}

/** Splits the dates of rows[rowIndex] into one candidate header for each set of period labels between them. */
function listCandidates(rows, rowIndex) {
  const candidates = [];
  let gapLeft = 0;
  for (const cell of rows[rowIndex].dateCells) {
    const gap = { left: Math.max(gapLeft, cell.left - MAX_COLUMNS_TO_FIRST_DATE), right: cell.left - 1 };
    const firstPeriodRow = gap.left <= gap.right ? findFirstPeriodRow(rows, rowIndex, gap) : null;
    if (firstPeriodRow) {
      const labelColumn = listPeriodCells(firstPeriodRow, gap).at(-1).left;
      const labelColumns = { left: Math.max(gap.left, labelColumn - MAX_LABEL_COLUMN_COUNT + 1), right: gap.right };
      candidates.push({ rowIndex, labelColumn, labelColumns, firstPeriodRow, dateCells: [] });
    }
    if (candidates.length === 0) continue;
    candidates.at(-1).dateCells.push(cell);
    gapLeft = cell.right + 1;
  }
  return candidates;
}

function hasWeekdayOrYear({ weekdayIndex, readings }) {
  return weekdayIndex !== null || Boolean(readings.monthFirst?.year);
}

/** True for session text that has the form of a date, such as '3/10 보강' or the section number '1-2'. */
function isSessionText(rows, { rowIndex, labelColumns, dateCells }) {
  const ownLabels = sliceRow(rows[rowIndex], labelColumns).filter((cell) => cell.label);
  if (ownLabels.some(({ label }) => !label.isBareNumber)) return true;

  const isSingleDate = dateCells.length === 1;
  const { date } = dateCells[0];
  if (isSingleDate && date.hasNote && date.weekdayIndex === null) return true;
  const isUnambiguous = !isSingleDate || (!date.hasNote && hasWeekdayOrYear(date));
  if (isUnambiguous && ownLabels.length === 0) return false;

  // Any other single date, or dates beside a bare number, are a header only above the first period of a day.
  const [firstSlot] = findSlots(listNextRows(rows, rowIndex), labelColumns);
  return !firstSlot || firstSlot.period > 1;
}

/** In a list with one session per row, a period or a time follows each date. In a grid, a session does. */
function isSessionList({ firstPeriodRow, dateCells }) {
  return dateCells.filter((cell) => listPeriodCells(firstPeriodRow, cell).length > 0).length > dateCells.length / 2;
}

/** Returns the fewest days from `date` to `nextDate` that a field order gives. */
function countDaysToNext(date, nextDate) {
  const orders = Object.keys(date.readings).filter((order) => date.readings[order] && nextDate.readings[order]);
  return Math.min(...orders.map((order) => countDaysForward(date.readings[order], nextDate.readings[order])));
}

/** False for a term's first and last dates, and for weekly dates over bare numbers, which are a rotation of groups. */
function hasDayColumns({ labelColumns, firstPeriodRow, dateCells }) {
  const hasBareNumbers = listPeriodCells(firstPeriodRow, labelColumns).every((cell) => cell.label.isBareNumber);
  const maxDayCount = hasBareNumbers ? DAYS_PER_WEEK - 1 : DAYS_PER_WEEK;
  // The date in between may be mistyped, so each date is compared with the next two.
  const hasNearDate = (cell, index) =>
    dateCells.slice(index + 1, index + 3).some((next) => countDaysToNext(cell.date, next.date) <= maxDayCount);
  return dateCells.length === 1 || dateCells.some(hasNearDate);
}

/**
 * Returns `{ rowIndex, labelColumn, labelColumns, dateCells }` for each row of dates that has period labels below it
 * and to its left, in reading order. `labelColumn` is the last column with a label for the first period, and
 * `labelColumns` is the `{ left, right }` range in which any period can have one.
 */
export function findHeaders(sheetRows) {
  const rows = sheetRows.map((row) => ({ ...row, dateCells: listDateCells(row) }));
  return rows.flatMap((_, rowIndex) =>
    listCandidates(rows, rowIndex).filter(
      (header) => hasDayColumns(header) && !isSessionText(rows, header) && !isSessionList(header),
    ),
  );
}
