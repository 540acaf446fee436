import { groupItems } from '../../timetable/groupItems';
import { findMaximum } from '../findMaximum';
import { findEndTime, HALF_DAY_MINUTES, MINUTES_PER_HOUR } from '../times';
import { sliceRow } from './sheetCells';

const EARLIEST_START = 6 * MINUTES_PER_HOUR;
const EARLIEST_REGULAR_START = 8 * MINUTES_PER_HOUR;
const LATEST_START = 22 * MINUTES_PER_HOUR;
// Bare numbers that start this high are hours of the day.
const MIN_BARE_HOUR = 8;
// With the default times, a later period would start after midnight.
const MAX_UNTIMED_PERIOD = 15;
// The numbering may skip the lunch hour.
const MAX_BARE_NUMBER_STEP = 2;

function countPeriods(labelCells) {
  return new Set(labelCells.map((cell) => cell.label.period)).size;
}

/** Returns the column of period numbers, or undefined. A column with one bare number holds the week number. */
function findNumberColumn(labelCells) {
  const numberCells = labelCells.filter((cell) => cell.label.period !== null);
  const columns = [...groupItems(numberCells, (cell) => cell.left).values()].filter(
    (cells) => !cells[0].label.isBareNumber || countPeriods(cells) > 1,
  );
  return findMaximum(columns, countPeriods, (cells) => cells[0].left)?.[0].left;
}

/** Returns `{ top, bottom, period, isBareNumber, times }` for each label of `rows` that is not a meal. */
function listLabels(rows, labelColumns) {
  const cellsByRow = rows.map((row) =>
    sliceRow(row, labelColumns).filter((cell) => cell.label && cell.top === row.top),
  );
  const numberColumn = findNumberColumn(cellsByRow.flat());
  const labels = [];
  for (const cells of cellsByRow) {
    const numberCell = cells.find((cell) => cell.left === numberColumn && cell.label.period !== null);
    const mainCell = numberCell ?? cells.find((cell) => cell.label.times.length > 0);
    if (!mainCell || cells.some((cell) => cell.label.isMeal)) continue;

    const times = cells.flatMap((cell) => cell.label.times);
    const { top, bottom, label } = mainCell;
    const previous = labels.at(-1);
    if (previous?.bottom >= top) previous.times.push(...times);
    else labels.push({ top, bottom, period: label.period, isBareNumber: label.isBareNumber, times });
  }
  return labels;
}

/** Joins the labels of a grid that prints each period's number in one row and its times in the next. */
function joinTimeRows(labels) {
  const isAlternating = labels.every(({ period, times }, index) =>
    index % 2 === 0 ? times.length === 0 : period === null,
  );
  if (!isAlternating || labels.length % 2 === 1) return labels;
  return labels
    .filter((_, index) => index % 2 === 0)
    .map((label, index) => ({ ...label, bottom: labels[2 * index + 1].bottom, times: labels[2 * index + 1].times }));
}

/** Converts a start time that may be on the 12-hour clock. `previous` is the last slot with a time, if any. */
function resolveStart(time, previous) {
  if (time < EARLIEST_START) return time + HALF_DAY_MINUTES;
  if (!previous || time >= previous.start || time + HALF_DAY_MINUTES >= LATEST_START) return time;
  const followsPrevious = time + HALF_DAY_MINUTES <= (previous.end ?? previous.start) + MINUTES_PER_HOUR;
  return time < EARLIEST_REGULAR_START || followsPrevious ? time + HALF_DAY_MINUTES : time;
}

function createSlot({ top, bottom, period, isBareNumber, times }, lastTimedSlot) {
  const start = times.length > 0 ? resolveStart(times[0], lastTimedSlot) : null;
  return { top, bottom, period, isBareNumber, start, end: findEndTime(start, times) };
}

function repeatsLabel(slot, previous) {
  return previous?.period === slot.period && previous.start === slot.start && previous.bottom + 1 === slot.top;
}

function hasNextNumber({ period, isBareNumber }, lastPeriod) {
  return period > lastPeriod && (!isBareNumber || period - lastPeriod <= MAX_BARE_NUMBER_STEP);
}

/** False when both the number and the time of `slot` start again, or the only one of them that the grid uses. */
function continuesGrid(slot, lastNumberedSlot, lastTimedSlot) {
  if (lastTimedSlot && slot.start > lastTimedSlot.start) return true;
  if (lastNumberedSlot) return slot.period === null || hasNextNumber(slot, lastNumberedSlot.period);
  return slot.period !== null || !lastTimedSlot;
}

function listSlots(labels) {
  const slots = [];
  for (const label of labels) {
    const lastTimedSlot = slots.findLast(({ start }) => start !== null);
    const lastNumberedSlot = slots.findLast(({ period }) => period !== null);
    const slot = createSlot(label, lastTimedSlot);
    if (repeatsLabel(slot, slots.at(-1))) {
      slots.at(-1).bottom = slot.bottom;
      continue;
    }
    if (!continuesGrid(slot, lastNumberedSlot, lastTimedSlot)) break;
    // A number that does not grow with the time is mistyped, or starts again in the afternoon.
    if (slot.period !== null && lastNumberedSlot) slot.period = Math.max(slot.period, lastNumberedSlot.period + 1);
    slots.push(slot);
  }
  return slots;
}

/** True for bare numbers that are hours of the day, or the row numbers of a list such as a class roster. */
function hasNonPeriodNumbers(slots) {
  if (!slots[0]?.isBareNumber) return false;
  const isUntimed = slots.every((slot) => slot.start === null);
  return slots[0].period >= MIN_BARE_HOUR || (isUntimed && slots.at(-1).period > MAX_UNTIMED_PERIOD);
}

/**
 * Returns the labelled row ranges below a header as slots, `{ top, bottom, period, isBareNumber, start, end }`.
 * `start` and `end` are null where the label has no such time, and `period` is null for an unnumbered slot among
 * numbered ones.
 */
export function findSlots(rows, labelColumns) {
  const slots = listSlots(joinTimeRows(listLabels(rows, labelColumns)));
  if (hasNonPeriodNumbers(slots)) return [];
  const isNumbered = slots.some((slot) => slot.period !== null);
  return isNumbered ? slots : slots.map((slot, index) => ({ ...slot, period: index + 1 }));
}
