import { createCellTextParser } from './cells/createCellTextParser';
import { findEndTime, formatTimeRange, HALF_DAY_MINUTES } from './times';

/** Returns the blocks of which `cell` is a further line: the one above it in its period, or those that it details. */
function findParentBlocks(blocks, cell, { first, last }, detailColumns) {
  if (!detailColumns.includes(cell.left)) {
    return first === last ? blocks.filter((block) => block.last === first && block.left === cell.left) : [];
  }
  const blocksToLeft = blocks.filter(
    (block) => block.left < cell.left && block.first.top <= last.top && block.last.top >= first.top,
  );
  const nearestColumn = Math.max(...blocksToLeft.map((block) => block.left));
  return blocksToLeft.filter((block) => block.left === nearestColumn);
}

function appendLine(block, cell) {
  block.text += `\n${cell.text}`;
  block.rawText += `\n${cell.rawText}`;
}

/**
 * Groups the cells of `day` into one block for each session.
 * A block is `{ first, last, left, text, rawText }`, where `first` and `last` are elements of `periods`.
 */
function groupIntoBlocks({ cells, detailColumns }, periods) {
  const blocks = [];
  const cellsWithoutPeriod = [];
  for (const cell of [...cells].sort((one, other) => one.left - other.left || one.top - other.top)) {
    const first = periods.find((period) => period.bottom >= cell.top);
    if (!first || first.top > cell.bottom) {
      cellsWithoutPeriod.push(cell);
      continue;
    }
    const last = periods.findLast((period) => period.top <= cell.bottom);
    const block = { first, last, left: cell.left, text: cell.text, rawText: cell.rawText };
    const parents = findParentBlocks(blocks, cell, block, detailColumns);
    for (const parent of parents) appendLine(parent, cell);
    if (parents.length === 0) blocks.push(block);
  }
  return { blocks, cellsWithoutPeriod };
}

/** A leading time that is over six hours before its period is on the 12-hour clock. */
function resolveLeadingTime(time, periodStart) {
  return time < HALF_DAY_MINUTES && periodStart - time > HALF_DAY_MINUTES / 2 ? time + HALF_DAY_MINUTES : time;
}

function resolveTimeRange({ first, last }, leadingTimes) {
  const start = leadingTimes.length > 0 ? resolveLeadingTime(leadingTimes[0], first.start) : first.start;
  const end = findEndTime(start, leadingTimes) ?? last.end;
  return formatTimeRange(start, end > start ? end : start + first.end - first.start);
}

function createSession(date, block, parseText) {
  const rawText = block.rawText.replaceAll('\r\n', '\n');
  const { title, professor, kind, leadingTimes } = parseText(block.text);
  const { startTime, endTime } = resolveTimeRange(block, leadingTimes);
  const periodStart = block.first.period;
  const periodEnd = block.last.period;
  const hasDefaultTimes = Boolean(block.first.hasDefaultTimes) && leadingTimes.length === 0;
  return { date, periodStart, periodEnd, startTime, endTime, hasDefaultTimes, title, professor, kind, rawText };
}

/** A session is printed twice when parallel columns, or two grids with the same date, hold the same text. */
function removeDuplicates(sessions) {
  const getKey = ({ date, periodStart, periodEnd, rawText }) => `${date} ${periodStart} ${periodEnd} ${rawText}`;
  return [...new Map(sessions.map((session) => [getKey(session), session])).values()];
}

/** Returns `{ sessions, cellsWithoutPeriod }` for `grids`, the result of `resolvePeriods`. */
export function extractSessions(grids) {
  const parseText = createCellTextParser();
  const sessions = [];
  const cellsWithoutPeriod = [];
  for (const { days, periods } of grids) {
    for (const day of days) {
      const grouping = groupIntoBlocks(day, periods);
      if (day.dateCell.date.hasNote) cellsWithoutPeriod.push(day.dateCell);
      for (const cell of grouping.cellsWithoutPeriod) cellsWithoutPeriod.push(cell);
      for (const block of grouping.blocks) sessions.push(createSession(day.date, block, parseText));
    }
  }
  return { sessions: removeDuplicates(sessions), cellsWithoutPeriod };
}
