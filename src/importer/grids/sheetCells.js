import { findPartitionIndex } from '../../timetable/findPartitionIndex';
import { groupItems } from '../../timetable/groupItems';
import { memoizeByKey } from '../../timetable/memoizeByKey';
import { normalizeText } from '../text';
import { parseDateText } from './parseDateText';
import { parsePeriodLabel } from './parsePeriodLabel';

const PLACEHOLDER_ONLY = /^[ *._/·~∼〜–—−ー―─-]*$/;

function analyzeText(rawText) {
  const text = normalizeText(rawText);
  const searchText = text.toLowerCase().replaceAll('\n', ' ');
  if (PLACEHOLDER_ONLY.test(searchText)) return null;
  const date = parseDateText(searchText);
  return { text, searchText, date, label: date ? null : parsePeriodLabel(searchText) };
}

/**
 * Returns the cells of `sheet` that are not blank. Each has:
 * - `row` and `column`: its address in the file;
 * - `top`, `left`, `bottom` and `right`: the range that it covers;
 * - `rawText`, `text` (normalized) and `searchText` (normalized, lowercase and on one line);
 * - `date` and `label`: the results of `parseDateText` and `parsePeriodLabel`.
 */
export function listCells(sheet) {
  const mergesByRow = groupItems(sheet.merges, (merge) => merge.top);
  const getAnalysis = memoizeByKey(analyzeText);
  const cells = [];
  for (const { row, column, text: rawText } of sheet.cells) {
    const analysis = getAnalysis(rawText);
    if (!analysis) continue;
    const { text, searchText, date, label } = analysis;
    const merge = mergesByRow.get(row)?.find(({ left }) => left === column);
    const bottom = Math.max(row, merge?.bottom ?? row);
    const right = Math.max(column, merge?.right ?? column);
    cells.push({ row, column, top: row, left: column, bottom, right, rawText, text, searchText, date, label });
  }
  return cells;
}

/** Swaps the axes of each cell's range. `row` and `column` keep the file's orientation. */
export function transposeCells(cells) {
  return cells.map((cell) => ({ ...cell, top: cell.left, left: cell.top, bottom: cell.right, right: cell.bottom }));
}

/** A merge can cover cells that still hold text, which no spreadsheet program shows. `cells` is sorted by column. */
function removeCoveredCells(cells) {
  let coveredColumn = -1;
  return cells.filter((cell) => {
    if (cell.left <= coveredColumn) return false;
    coveredColumn = cell.right;
    return true;
  });
}

/**
 * Returns `{ top, cells }` for each row in which a cell starts, from top to bottom. `cells` is sorted by column and
 * includes the merged cells that start in an earlier row.
 */
export function buildRows(cells) {
  const cellsByTop = groupItems(cells, (cell) => cell.top);
  let rowCells = [];
  return [...cellsByTop.keys()]
    .sort((first, second) => first - second)
    .map((top) => {
      const coveringCells = rowCells.filter((cell) => cell.bottom >= top).concat(cellsByTop.get(top));
      rowCells = removeCoveredCells(
        coveringCells.sort((first, second) => first.left - second.left || first.top - second.top),
      );
      return { top, cells: rowCells };
    });
}

/** Returns the cells of `row` that overlap the columns from `left` to `right`. */
export function sliceRow({ cells }, { left, right }) {
  const startIndex = findPartitionIndex(cells, (cell) => cell.right < left);
  let endIndex = startIndex;
  while (endIndex < cells.length && cells[endIndex].left <= right) endIndex += 1;
  return cells.slice(startIndex, endIndex);
}

/** Returns the period numbers and times that start in `row`, within `columns`. */
export function listPeriodCells(row, columns) {
  return sliceRow(row, columns).filter((cell) => cell.label?.isMeal === false && cell.top === row.top);
}
