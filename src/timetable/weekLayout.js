import { addDays, DAYS_PER_WEEK, getMinutesOfDay, SATURDAY_INDEX } from './dates';
import { groupItems } from './groupItems';

const SUNDAY_INDEX = 6;
const EMPTY_SATURDAY_WEIGHT = 0.5;
const PARALLEL_DAY_WEIGHT = 1.5;
const LAST_REGULAR_PERIOD = 8;
const MIN_MEAL_BREAK_MINUTES = 30;

/** Omits unused periods before period 1 and after LAST_REGULAR_PERIOD. */
function buildRows({ periods, sessions }) {
  const firstPeriod = Math.min(1, ...sessions.map((session) => session.periodStart));
  const lastPeriod = Math.max(LAST_REGULAR_PERIOD, ...sessions.map((session) => session.periodEnd));
  const visiblePeriods = periods.filter(({ period }) => firstPeriod <= period && period <= lastPeriod);

  return visiblePeriods.map(({ period, startTime, endTime }, index) => {
    const previousEndTime = visiblePeriods[index - 1]?.endTime ?? startTime;
    const breakMinutes = getMinutesOfDay(startTime) - getMinutesOfDay(previousEndTime);
    return { period, startTime, endTime, hasGapBefore: breakMinutes >= MIN_MEAL_BREAK_MINUTES };
  });
}

/** Splits `sessions`, sorted by periodStart, into groups that are connected by overlapping periods. */
function groupOverlappingSessions(sessions) {
  const groups = [];
  let groupPeriodEnd = -Infinity;
  for (const session of sessions) {
    if (session.periodStart > groupPeriodEnd) groups.push([]);
    groups[groups.length - 1].push(session);
    groupPeriodEnd = Math.max(groupPeriodEnd, session.periodEnd);
  }
  return groups;
}

/** Assigns each session the first lane that is free at its periodStart. */
function assignLanes(overlappingSessions) {
  const periodEndByLane = [];
  const cells = overlappingSessions.map((session) => {
    const freeLaneIndex = periodEndByLane.findIndex((periodEnd) => periodEnd < session.periodStart);
    const laneIndex = freeLaneIndex === -1 ? periodEndByLane.length : freeLaneIndex;
    periodEndByLane[laneIndex] = session.periodEnd;
    return { session, laneIndex };
  });
  return cells.map((cell) => ({ ...cell, laneCount: periodEndByLane.length }));
}

function buildCells(sessions, rows) {
  return groupOverlappingSessions(sessions)
    .flatMap(assignLanes)
    .map((cell) => {
      const { periodStart, periodEnd } = cell.session;
      const rowIndex = rows.findIndex((row) => row.period === periodStart);
      const lastRowIndex = rows.findIndex((row) => row.period === periodEnd);
      return { ...cell, rowIndex, rowSpan: lastRowIndex - rowIndex + 1 };
    });
}

function getColumnWeight(weekdayIndex, cells) {
  if (weekdayIndex === SATURDAY_INDEX && cells.length === 0) return EMPTY_SATURDAY_WEIGHT;
  return cells.some((cell) => cell.laneCount > 1) ? PARALLEL_DAY_WEIGHT : 1;
}

/**
 * Returns the grid of a week from `listWeeks`, independent of its size on screen:
 * `rows` as `{ period, startTime, endTime, hasGapBefore }`, and `columns` as `{ date, weight, cells }`, where `weight`
 * is the relative width and a cell is `{ session, rowIndex, rowSpan, laneIndex, laneCount }`.
 * Parallel sessions divide their column into `laneCount` equal lanes.
 */
export function buildWeekLayout(week) {
  const rows = buildRows(week);
  const sessionsByDate = groupItems(week.sessions, (session) => session.date);
  const columnCount = sessionsByDate.has(week.endDate) ? DAYS_PER_WEEK : SUNDAY_INDEX;

  const columns = Array.from({ length: columnCount }, (_, weekdayIndex) => {
    const date = addDays(week.startDate, weekdayIndex);
    const cells = buildCells(sessionsByDate.get(date) ?? [], rows);
    return { date, weight: getColumnWeight(weekdayIndex, cells), cells };
  });
  return { rows, columns };
}
