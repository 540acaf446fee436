import { groupItems } from '../timetable/groupItems';
import { MINUTES_PER_HOUR } from './times';

const DEFAULT_FIRST_START = 9 * MINUTES_PER_HOUR;
const DEFAULT_DURATION = MINUTES_PER_HOUR;

/** Gives an unnumbered slot the number that its times have in another grid, if it fits between its neighbors. */
function inferPeriodNumber(slot, slots, timedSlotsByStart) {
  if (slot.period !== null) return slot;
  const fitsInOrder = (period) =>
    slots.every(
      (other) => other.period === null || (other.top < slot.top ? other.period < period : other.period > period),
    );
  const source = timedSlotsByStart.get(slot.start)?.find(({ end, period }) => end === slot.end && fitsInOrder(period));
  return source ? { ...slot, period: source.period } : slot;
}

/** A period with only a start time lasts as long as the shortest interval between the starts in its grid. */
function inferDuration(slots) {
  const starts = slots.map((slot) => slot.start).filter((start) => start !== null);
  const intervals = starts.slice(1).map((start, index) => start - starts[index]);
  const shortestInterval = Math.min(...intervals.filter((interval) => interval > 0));
  return Number.isFinite(shortestInterval) ? shortestInterval : DEFAULT_DURATION;
}

function completeEndTimes(slots) {
  const duration = inferDuration(slots);
  return slots.map((slot) =>
    slot.start !== null && slot.end === null ? { ...slot, end: slot.start + duration } : slot,
  );
}

function inferTimes(slot, source) {
  if (source) return { ...slot, start: source.start, end: source.end };
  const start = DEFAULT_FIRST_START + (slot.period - 1) * DEFAULT_DURATION;
  return { ...slot, start, end: start + DEFAULT_DURATION, hasDefaultTimes: true };
}

/**
 * Returns `{ days, periods }` for each of `grids`. A period is a slot that has a number and both times. One with no
 * printed time takes the times of the nearest earlier grid that has them, else of the first later one, else the
 * defaults, which set `hasDefaultTimes`.
 */
export function resolvePeriods(grids) {
  const slotsByGrid = grids.map((grid) => completeEndTimes(grid.slots));
  const timedSlots = slotsByGrid.flat().filter((slot) => slot.period !== null && slot.start !== null);
  const timedSlotsByStart = groupItems(timedSlots, (slot) => slot.start);
  const timedSlotsByPeriod = groupItems(timedSlots, (slot) => slot.period);
  const latestSlotByPeriod = new Map();

  function resolveTimes(slot) {
    if (slot.start === null) {
      return inferTimes(slot, latestSlotByPeriod.get(slot.period) ?? timedSlotsByPeriod.get(slot.period)?.[0]);
    }
    latestSlotByPeriod.set(slot.period, slot);
    return slot;
  }

  return slotsByGrid.map((slots, gridIndex) => ({
    days: grids[gridIndex].days,
    periods: slots
      .map((slot) => inferPeriodNumber(slot, slots, timedSlotsByStart))
      .filter((slot) => slot.period !== null)
      .map(resolveTimes),
  }));
}
