import { DAYS_PER_WEEK } from '../../timetable/dates';
import { memoizeByKey } from '../../timetable/memoizeByKey';
import { findMaximum } from '../findMaximum';
import { findDateCorrection } from './findDateCorrection';
import { countDaysForward } from './monthDays';

const FIELD_ORDERS = ['monthFirst', 'yearFirst', 'dayFirst'];
const MAX_GAP_DAYS = 21;

function listReadings(grid, fieldOrder) {
  return grid.days.map((day) => day.dateCell.date.readings[fieldOrder]);
}

function countConsecutiveDays(grid, fieldOrder) {
  return listReadings(grid, fieldOrder).filter(
    (reading, index, readings) =>
      reading && readings[index - 1] && countDaysForward(readings[index - 1], reading) === 1,
  ).length;
}

/** Reads a header in the field order that gives consecutive days. The rest of the file decides a tie. */
function chooseReadings(grid, getFileScore) {
  const fieldOrder = findMaximum(
    FIELD_ORDERS,
    (order) => countConsecutiveDays(grid, order),
    getFileScore,
    (order) => listReadings(grid, order).filter(Boolean).length,
  );
  return grid.days.map(({ dateCell }) => {
    const { readings } = dateCell.date;
    return readings[fieldOrder] ?? Object.values(readings).find(Boolean);
  });
}

function listEntries(grid, getFileScore) {
  const readings = chooseReadings(grid, getFileScore);
  return grid.days.map(({ dateCell, weekdayIndex }, index) => {
    const correction = findDateCorrection(readings, index);
    if (correction) readings[index] = { ...readings[index], ...correction };
    const { year, month, day } = readings[index];
    return { dateCell, weekdayIndex, year, month, day, isMistyped: correction !== null, yearOffset: 0 };
  });
}

/**
 * Splits the header dates of `sheets` into runs, `{ sheet, entries }`, in which each date closely follows the one
 * before, so that one start year determines them all. A run continues onto another sheet only if that holds one week.
 * An entry is `{ dateCell, weekdayIndex, year, month, day, isMistyped, yearOffset }`: `year` is the printed year or
 * null, and `yearOffset` counts the changes from December to January since the start of the run.
 */
export function listDateRuns(sheets) {
  const grids = sheets.flatMap((sheet) => sheet.grids);
  const getFileScore = memoizeByKey((order) => grids.reduce((sum, grid) => sum + countConsecutiveDays(grid, order), 0));
  const runs = [];
  let previous = null;
  for (const sheet of sheets) {
    if (sheet.dayCount > DAYS_PER_WEEK) previous = null;
    for (const entry of sheet.grids.flatMap((grid) => listEntries(grid, getFileScore))) {
      if (previous && countDaysForward(previous, entry) <= MAX_GAP_DAYS) {
        entry.yearOffset = previous.yearOffset + (previous.month === 12 && entry.month === 1 ? 1 : 0);
        runs.at(-1).entries.push(entry);
      } else {
        runs.push({ sheet, entries: [entry] });
      }
      previous = entry;
    }
  }
  return runs;
}
