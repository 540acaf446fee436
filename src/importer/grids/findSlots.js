import { groupItems } from '../../timetable/groupItems';
import { findMaximum } from '../findMaximum';
import { findEndTime, HALF_DAY_MINUTES, MINUTES_PER_HOUR } from '../times';
import { sliceRow } from './sheetCells';

const EARLIEST_START = 6 * MINUTES_PER_HOUR;
const EARLIEST_REGULAR_START = 8 * MINUTES_PER_HOUR;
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
  if (!previous || time >= previous.start || time >= HALF_DAY_MINUTES) return time;
  const followsPrevious = time + HALF_DAY_MINUTES <= (previous.end ?? previous.start) + MINUTES_PER_HOUR;
  return time < EARLIEST_REGULAR_START || followsPrevious ? time + HALF_DAY_MINUTES : time;
}

function isNextNumber(label, lastPeriod) {
  return label.period > lastPeriod && (!label.isBareNumber || label.period - lastPeriod <= MAX_BARE_NUMBER_STEP);
}

/** Converts `labels` to slots, up to the label at which numbers and times start again: the grid ends there. */
function listSlots(labels) {
  const slots = [];
  let lastTimedSlot = null;
  let lastPeriod = null;
  for (const label of labels) {
    const start = label.times.length > 0 ? resolveStart(label.times[0], lastTimedSlot) : null;
    const slot = {
      top: label.top,
      bottom: label.bottom,
      period: label.period,
      start,
      end: findEndTime(start, label.times),
    };
    const previous = slots.at(-1);
    if (previous?.period === slot.period && previous.start === start && previous.bottom + 1 === slot.top) {
      previous.bottom = slot.bottom;
      continue;
    }

    const isLater = start !== null && lastTimedSlot !== null && start > lastTimedSlot.start;
    if (slot.period === null && lastPeriod === null && previous && !isLater) break;
    if (slot.period !== null && lastPeriod !== null && !isNextNumber(label, lastPeriod)) {
      if (!isLater) break;
      slot.period = Math.max(slot.period, lastPeriod + 1);
    }
    slots.push(slot);
    if (start !== null) lastTimedSlot = slot;
    lastPeriod = slot.period ?? lastPeriod;
  }
  return slots;
}

/**
 * Returns the labelled row ranges below a header as slots, `{ top, bottom, period, start, end }`. `start` and `end`
 * are null where the label has no such time, and `period` is null for an unnumbered slot among numbered ones.
 */
export function findSlots(rows, labelColumns) {
  const slots = listSlots(joinTimeRows(listLabels(rows, labelColumns)));
  const isNumbered = slots.some((slot) => slot.period !== null);
  return isNumbered ? slots : slots.map((slot, index) => ({ ...slot, period: index + 1 }));
}
