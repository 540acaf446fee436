import { DITTO_MARKS } from './keywords';

/** Returns `cells` sorted by column and row, with each ditto mark replaced by the text of the cell above it. */
function resolveDittoMarks(cells) {
  const resolvedCells = [];
  for (const cell of [...cells].sort((first, second) => first.left - second.left || first.top - second.top)) {
    const previous = resolvedCells.at(-1);
    const isDitto = previous?.left === cell.left && DITTO_MARKS.includes(cell.text);
    resolvedCells.push(isDitto ? { ...cell, text: previous.text, rawText: previous.rawText } : cell);
  }
  return resolvedCells;
}

/** A cell within one period is a further line of the group that ends in that period and column. */
function findGroupsAbove(cellGroups, { firstPeriod, lastPeriod, left }) {
  if (firstPeriod !== lastPeriod) return [];
  return cellGroups.filter((group) => group.lastPeriod === firstPeriod && group.left === left);
}

/** A cell in a detail column is a further line of the nearest groups to its left that share a period with it. */
function findGroupsToLeft(cellGroups, { firstPeriod, lastPeriod, left }) {
  const groupsToLeft = cellGroups.filter(
    (group) => group.left < left && group.firstPeriod.top <= lastPeriod.top && group.lastPeriod.top >= firstPeriod.top,
  );
  const nearestColumn = Math.max(...groupsToLeft.map((group) => group.left));
  return groupsToLeft.filter((group) => group.left === nearestColumn);
}

function appendLine(cellGroup, cell) {
  cellGroup.text += `\n${cell.text}`;
  cellGroup.rawText += `\n${cell.rawText}`;
}

/**
 * Returns `{ cellGroups, cellsWithoutPeriod }` for a day, with one group for each session. A group is
 * `{ firstPeriod, lastPeriod, left, text, rawText }`, where both periods are elements of `periods`.
 */
export function groupSessionCells({ cells, detailColumns }, periods) {
  const cellGroups = [];
  const cellsWithoutPeriod = [];
  for (const cell of resolveDittoMarks(cells)) {
    const firstPeriod = periods.find((period) => period.bottom >= cell.top);
    if (!firstPeriod || firstPeriod.top > cell.bottom) {
      cellsWithoutPeriod.push(cell);
      continue;
    }
    const lastPeriod = periods.findLast((period) => period.top <= cell.bottom);
    const newGroup = { firstPeriod, lastPeriod, left: cell.left, text: cell.text, rawText: cell.rawText };
    const parentGroups = detailColumns.includes(cell.left)
      ? findGroupsToLeft(cellGroups, newGroup)
      : findGroupsAbove(cellGroups, newGroup);
    for (const parentGroup of parentGroups) appendLine(parentGroup, cell);
    if (parentGroups.length === 0) cellGroups.push(newGroup);
  }
  return { cellGroups, cellsWithoutPeriod };
}
