import { normalizeText } from '../text';
import {
  hasWeekOrMonthNumber,
  isAxisCell,
  isBlankCell,
  isDetailCaption,
  isNoteOrTitle,
  isTimedExam,
} from './cellRoles';
import { findHeaders } from './findHeaders';
import { findSlots } from './findSlots';
import { listCellsWithoutDate, listCellsWithoutGrid, listCellsWithoutPeriod } from './omittedCells';
import { parseWeekday } from './parseDateText';
import { buildRows, listCells, listPeriodCells, sliceRow, transposeCells } from './sheetCells';

/** Returns the rows between headers[headerIndex] and the next header that shares a column with it. */
function listRowsBelow(rows, headers, headerIndex) {
  const { rowIndex, labelColumn, dateCells } = headers[headerIndex];
  for (let index = headerIndex + 1; index < headers.length; index += 1) {
    const next = headers[index];
    const sharesColumn = next.labelColumn <= dateCells.at(-1).right && next.dateCells.at(-1).right >= labelColumn;
    if (sharesColumn) return rows.slice(rowIndex + 1, next.rowIndex);
  }
  return rows.slice(rowIndex + 1);
}

/** Dates in a row with no period label start another week, even when they are not a readable header. */
function truncateAtNextDateRow(rows, labelColumns, dateCells) {
  const dayColumns = { left: dateCells[0].left, right: dateCells.at(-1).right };
  const isNewDate = (cell) => cell.date?.hasNote === false && cell.top > dateCells[0].top;
  const hasLabel = (row) => sliceRow(row, labelColumns).some((cell) => cell.label);
  const endIndex = rows.findIndex((row) => !hasLabel(row) && sliceRow(row, dayColumns).some(isNewDate));
  return endIndex === -1 ? rows : rows.slice(0, endIndex);
}

/** True for a row with a note or a title, unless it also has a timed exam under a date. */
function isNoteRow(row, labelColumns) {
  const cells = row.cells.filter((cell) => cell.top === row.top);
  if (cells.some((cell) => cell.left > labelColumns.right && isTimedExam(cell))) return false;
  const spansGrid = (cell) => cell.left <= labelColumns.right && cell.right > labelColumns.right;
  return cells.some((cell) => isNoteOrTitle(cell) || spansGrid(cell));
}

/** A grid's body runs to its last slot, and on to the first blank row, note, title or period of another table. */
function listBodyRows(rowsBelow, slots, labelColumns) {
  const endsBody = (row) => listPeriodCells(row, labelColumns).length > 0 || isNoteRow(row, labelColumns);
  let { bottom } = slots.at(-1);
  for (const row of rowsBelow) {
    if (row.top === bottom + 1 && !endsBody(row)) bottom += 1;
  }
  return rowsBelow.filter((row) => row.top <= bottom);
}

/** Returns the cells that start in one of `rows`, overlap `columns` and are not blank. */
function listColumnCells(rows, columns) {
  const cells = [];
  for (const row of rows) {
    for (const cell of sliceRow(row, columns)) {
      if (cell.top === row.top && !isBlankCell(cell)) cells.push(cell);
    }
  }
  return cells;
}

function listPrintedWeekdays(dateCell, adjacentRows) {
  const weekdayIndexes = listColumnCells(adjacentRows, dateCell).map((cell) => parseWeekday(cell.searchText));
  return [...new Set(weekdayIndexes.filter((weekdayIndex) => weekdayIndex !== null))];
}

/** A day has the columns of its date, and the columns with a detail caption between that date and the next. */
function findDayColumns(dateCell, nextDateCell, captionRows) {
  const hasDetailCaption = (column) =>
    listColumnCells(captionRows, { left: column, right: column }).some(isDetailCaption);
  let { right } = dateCell;
  while (right + 1 !== nextDateCell?.left && hasDetailCaption(right + 1)) right += 1;
  return { left: dateCell.left, right };
}

/** Returns null for a date that is merged over several weekdays, which is a title. */
function createDay(dateCell, nextDateCell, { bodyRows, adjacentRows, captionRows, slots }) {
  const weekdayIndexes = listPrintedWeekdays(dateCell, adjacentRows);
  if (weekdayIndexes.length > 1 && dateCell.right > dateCell.left) return null;

  const columns = findDayColumns(dateCell, nextDateCell, captionRows);
  const columnCells = listColumnCells(bodyRows, columns);
  const captions = listColumnCells(captionRows, columns).filter(isDetailCaption);
  const isOutsideSlots = (cell) => cell.bottom < slots[0].top || cell.top > slots.at(-1).bottom;
  return {
    dateCell,
    weekdayIndex: dateCell.date.weekdayIndex ?? weekdayIndexes[0] ?? null,
    detailColumns: captions.map((cell) => cell.left).filter((column) => column > dateCell.left),
    cells: columnCells.filter((cell) => cell.top !== captions[0]?.top && !(isOutsideSlots(cell) && isAxisCell(cell))),
  };
}

function listGrids(rows) {
  const headers = findHeaders(rows);
  return headers.flatMap(({ rowIndex, labelColumns, dateCells }, headerIndex) => {
    const rowsBelow = truncateAtNextDateRow(listRowsBelow(rows, headers, headerIndex), labelColumns, dateCells);
    const slots = findSlots(rowsBelow, labelColumns);
    if (slots.length === 0) return [];

    const bodyRows = listBodyRows(rowsBelow, slots, labelColumns);
    const adjacentRows = [rows[rowIndex + 1], rows[rowIndex - 1]].filter((row) => row?.top < slots[0].top);
    const captionRows = bodyRows.filter((row) => row.top < slots[0].top);
    const layout = { bodyRows, adjacentRows, captionRows, slots };
    const days = dateCells.map((dateCell, index) => createDay(dateCell, dateCells[index + 1], layout)).filter(Boolean);
    return days.length > 0 ? [{ labelColumns, slots, days }] : [];
  });
}

function scanCells(cells) {
  const rows = buildRows(cells);
  const grids = listGrids(rows);
  const days = grids.flatMap((grid) => grid.days);
  const datedCells = new Set(days.flatMap((day) => day.cells));
  const cellsWithoutDate = listCellsWithoutDate(rows, grids, datedCells);

  // A lone date, such as the date of issue, can stand above a table whose columns have no dates.
  const isUndatedTable = days.length === grids.length && cellsWithoutDate.length >= Math.max(1, datedCells.size);
  if (grids.length === 0 || isUndatedTable) {
    return { grids: [], dayCount: 0, cellsWithoutDate: [], cellsWithoutPeriod: [], otherCells: cells };
  }
  return {
    grids,
    dayCount: days.length,
    cellsWithoutDate,
    cellsWithoutPeriod: listCellsWithoutPeriod(rows, days, datedCells),
    otherCells: cells.filter((cell) => !cell.label && !datedCells.has(cell)),
  };
}

/** Scans the transposed sheet too, unless the original one clearly has a grid, and keeps the scan with more days. */
function scanBestOrientation(cells) {
  const original = scanCells(cells);
  if (original.grids.some((grid) => grid.days.length > 2)) return original;
  const transposed = scanCells(transposeCells(cells));
  return transposed.dayCount > original.dayCount ? transposed : original;
}

/**
 * Returns `{ name, searchName, grids, dayCount, cellsWithoutDate, cellsWithoutPeriod, otherCells }` for `sheet`.
 * A grid has `slots` (see `findSlots`) and `days`. A day is `{ dateCell, weekdayIndex, detailColumns, cells }`, where
 * `weekdayIndex` is the printed weekday or null. `otherCells` are titles, headers and notes.
 */
export function findGrids(sheet) {
  const cells = listCells(sheet);
  const searchName = normalizeText(sheet.name).toLowerCase();
  const scan = { name: sheet.name, searchName, ...scanBestOrientation(cells) };
  // A sheet that is named for a week or a month is part of the term even when its dates are unreadable.
  const isUnreadTermSheet = scan.grids.length === 0 && hasWeekOrMonthNumber(searchName);
  return isUnreadTermSheet ? { ...scan, cellsWithoutDate: listCellsWithoutGrid(buildRows(cells)) } : scan;
}
