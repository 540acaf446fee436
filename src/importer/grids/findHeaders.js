import { sliceRow } from './sheetCells';

// A weekday row, a caption row and rows of notes can lie between the dates and the first period.
const MAX_ROWS_TO_FIRST_PERIOD = 6;
// A period number, a start time, a dash and an end time.
const MAX_LABEL_COLUMN_COUNT = 4;

function listDateCells(row) {
  return row.cells.filter((cell) => cell.date && cell.top === row.top);
}

function listPeriodCells(row, columns) {
  return sliceRow(row, columns).filter((cell) => cell.label?.isMeal === false && cell.top === row.top);
}

/** Returns the first row below rows[rowIndex] that has a period label within `columns`, or null. */
function findFirstPeriodRow(rows, rowIndex, columns, dateCount) {
  for (const row of rows.slice(rowIndex + 1, rowIndex + 1 + MAX_ROWS_TO_FIRST_PERIOD)) {
    const periodCells = listPeriodCells(row, columns);
    // A bare number beside another row of dates is a week number or a row number.
    const hasExplicitLabel = periodCells.some((cell) => !cell.label.isBareNumber);
    if (!hasExplicitLabel && listDateCells(row).length >= dateCount) return null;
    if (periodCells.length > 0) return row;
  }
  return null;
}

/** Splits the dates of rows[rowIndex] into one candidate header for each set of period labels between them. */
function listCandidates(rows, rowIndex) {
  const dateCells = listDateCells(rows[rowIndex]);
  const candidates = [];
  let gapLeft = 0;
  for (const cell of dateCells) {
    const gap = { left: gapLeft, right: cell.left - 1 };
    const firstPeriodRow = gap.left <= gap.right ? findFirstPeriodRow(rows, rowIndex, gap, dateCells.length) : null;
    if (firstPeriodRow) {
      const left = Math.max(gap.left, listPeriodCells(firstPeriodRow, gap).at(-1).left - MAX_LABEL_COLUMN_COUNT + 1);
      candidates.push({ rowIndex, labelColumns: { left, right: gap.right }, firstPeriodRow, dateCells: [] });
    }
    if (candidates.length === 0) continue;
    candidates.at(-1).dateCells.push(cell);
    gapLeft = cell.right + 1;
  }
  return candidates;
}

/** True for session text that has the form of a date, such as '3/10 보강' or the section number '1-2'. */
function isSessionText(row, { labelColumns, firstPeriodRow, dateCells }) {
  const ownLabels = sliceRow(row, labelColumns).filter((cell) => cell.label);
  if (ownLabels.some(({ label }) => !label.isBareNumber)) return true;
  if (dateCells.length === 1 && dateCells[0].date.hasNote) return true;
  if (dateCells.length > 1 && ownLabels.length === 0) return false;

  const numberCell = listPeriodCells(firstPeriodRow, labelColumns).findLast(({ label }) => label.period !== null);
  return numberCell?.label.period > 1;
}

/** In a list with one session per row, a period or a time follows each date. In a grid, a session does. */
function isSessionList({ firstPeriodRow, dateCells }) {
  return dateCells.filter((cell) => listPeriodCells(firstPeriodRow, cell).length > 0).length > dateCells.length / 2;
}

/**
 * Returns `{ rowIndex, labelColumns, dateCells }` for each row of dates that has period labels below it and to its
 * left, in reading order. `labelColumns` is the `{ left, right }` range that holds those labels.
 */
export function findHeaders(rows) {
  return rows.flatMap((row, rowIndex) =>
    listCandidates(rows, rowIndex).filter((header) => !isSessionText(row, header) && !isSessionList(header)),
  );
}
