import { createCellTextParser } from './cells/createCellTextParser';
import { groupSessionCells } from './groupSessionCells';
import { findEndTime, formatTimeRange, HALF_DAY_MINUTES } from './times';

/** A leading time that is over six hours before its period is on the 12-hour clock. */
function resolveLeadingTime(time, periodStart) {
  return time < HALF_DAY_MINUTES && periodStart - time > HALF_DAY_MINUTES / 2 ? time + HALF_DAY_MINUTES : time;
}

function resolveTimeRange({ firstPeriod, lastPeriod }, leadingTimes) {
  const start = leadingTimes.length > 0 ? resolveLeadingTime(leadingTimes[0], firstPeriod.start) : firstPeriod.start;
  const end = findEndTime(start, leadingTimes) ?? lastPeriod.end;
  return formatTimeRange(start, end > start ? end : start + firstPeriod.end - firstPeriod.start);
}

function createSession(date, cellGroup, parseText) {
  const rawText = cellGroup.rawText.replaceAll('\r\n', '\n');
  const { title, professor, kind, leadingTimes } = parseText(cellGroup.text);
  const { startTime, endTime } = resolveTimeRange(cellGroup, leadingTimes);
  const periodStart = cellGroup.firstPeriod.period;
  const periodEnd = cellGroup.lastPeriod.period;
  const hasDefaultTimes = Boolean(cellGroup.firstPeriod.hasDefaultTimes) && leadingTimes.length === 0;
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
      const grouping = groupSessionCells(day, periods);
      if (day.dateCell.date.hasNote) cellsWithoutPeriod.push(day.dateCell);
      for (const cell of grouping.cellsWithoutPeriod) cellsWithoutPeriod.push(cell);
      for (const cellGroup of grouping.cellGroups) sessions.push(createSession(day.date, cellGroup, parseText));
    }
  }
  return { sessions: removeDuplicates(sessions), cellsWithoutPeriod };
}
