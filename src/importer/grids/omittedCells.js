// Finds text that looks like part of the timetable and that no grid holds. `datedCells` is the Set of cells in grids.
import { isAxisCell, isNoteOrTitle } from './cellRoles';
import { sliceRow } from './sheetCells';

function createLabelPredicate(grids) {
  const labelColumns = new Set();
  for (const grid of grids) {
    for (let column = grid.labelColumns.left; column <= grid.labelColumns.right; column += 1) labelColumns.add(column);
  }
  // Where periods are not bare numbers, a bare number belongs to a numbered note.
  const hasBareNumbers = grids.some((grid) => grid.slots.some((slot) => slot.isBareNumber));
  return ({ label, left }) => label !== null && labelColumns.has(left) && (hasBareNumbers || !label.isBareNumber);
}

function listCellsAfterLabels(rows, isLabel, datedCells) {
  const omittedCells = rows.flatMap(({ top, cells }) => {
    const labelIndex = cells.findIndex(isLabel);
    if (labelIndex === -1) return [];
    return cells
      .slice(labelIndex + 1)
      .filter((cell) => !datedCells.has(cell) && !isAxisCell(cell) && (cell.top === top || !isNoteOrTitle(cell)));
  });
  return [...new Set(omittedCells)];
}

/** Returns the text to the right of a period label and under no date, as in a week whose header is unreadable. */
export function listCellsWithoutDate(rows, grids, datedCells) {
  return listCellsAfterLabels(rows, createLabelPredicate(grids), datedCells);
}

/** Returns the text to the right of any period label, for a sheet with no grid. */
export function listCellsWithoutGrid(rows) {
  return listCellsAfterLabels(rows, (cell) => cell.label !== null, new Set());
}

/** Returns the text under each row of dates that has no period labels, down to the next row of dates. */
export function listCellsWithoutPeriod(rows, days, datedCells) {
  const headerCells = new Set(days.map((day) => day.dateCell));
  let columns = null;
  return rows.flatMap((row) => {
    const dateCells = row.cells.filter((cell) => cell.date && !datedCells.has(cell));
    if (dateCells.length > 0) {
      const isUnusedHeader = dateCells.length > 1 && !dateCells.some((cell) => headerCells.has(cell));
      columns = isUnusedHeader ? { left: dateCells[0].left, right: dateCells.at(-1).right } : null;
    }
    if (!columns) return [];
    return sliceRow(row, columns).filter((cell) => !datedCells.has(cell) && !isAxisCell(cell) && !isNoteOrTitle(cell));
  });
}
