import { isExamText } from './cells/classifySession';

const MONTH_AND_DAY = /(?<![\d.])\d\d?(?:[/.]|월 ?)\d\d?|\d{4}(?:[-.] ?\d\d?){2}/;

function isDirectlyBelowDay(cell, { days, slots }) {
  return cell.top === slots.at(-1).bottom + 1 && days.some(({ dateCell }) => dateCell.left === cell.left);
}

/**
 * Returns the texts outside the grids of `sheet`, a result of `findGrids`, that name an exam and have a date: in the
 * text, in its row, or above it as a column header. A legend or a general notice has none.
 */
export function listExamNotes({ grids, otherCells }) {
  const dateCellByRow = new Map(
    otherCells
      .filter((cell) => cell.date)
      .reverse()
      .map((cell) => [cell.top, cell]),
  );
  return otherCells
    .filter((cell) => cell.date?.hasNote !== false && isExamText(cell.searchText))
    .flatMap((cell) => {
      if (MONTH_AND_DAY.test(cell.text) || grids.some((grid) => isDirectlyBelowDay(cell, grid))) return [cell.text];
      return dateCellByRow.has(cell.top) ? [`${dateCellByRow.get(cell.top).text} ${cell.text}`] : [];
    });
}
