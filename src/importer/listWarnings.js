import { getYear } from '../timetable/dates';
import { findDateConflicts } from './dates/findDateConflicts';
import { MAX_WARNING_ADDRESSES } from './limits';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function formatColumn(column) {
  const prefix = column < COLUMN_LETTERS.length ? '' : formatColumn(Math.floor(column / COLUMN_LETTERS.length) - 1);
  return prefix + COLUMN_LETTERS[column % COLUMN_LETTERS.length];
}

function createCellWarning(code, cells) {
  if (cells.length === 0) return null;
  const sortedCells = [...new Set(cells)].sort((left, right) => left.row - right.row || left.column - right.column);
  const addresses = sortedCells
    .slice(0, MAX_WARNING_ADDRESSES)
    .map(({ row, column }) => `${formatColumn(column)}${row + 1}`);
  return { code, count: sortedCells.length, addresses };
}

function createTruncationWarning({ timetable, isTruncated, droppedExamCount }) {
  const { termStart, termEnd } = timetable;
  return isTruncated ? { code: 'termTruncated', termStart, termEnd, droppedExamCount } : null;
}

function createYearWarning(days) {
  const assumedDates = days.filter((day) => day.isYearAssumed).map((day) => day.date);
  return assumedDates.length > 0 ? { code: 'yearAssumed', year: getYear(assumedDates.sort()[0]) } : null;
}

function createPeriodTimesWarning(grids) {
  const defaultPeriods = grids.flatMap((grid) => grid.periods.filter((period) => period.hasDefaultTimes));
  const count = new Set(defaultPeriods.map(({ period }) => period)).size;
  return count > 0 ? { code: 'periodTimesMissing', count } : null;
}

/** Returns at most one warning for each code. Those that can mean a missing or misdated exam come first. */
export function listWarnings({ grids, term, cellsWithoutDate, cellsWithoutPeriod }) {
  const days = grids.flatMap((grid) => grid.days);
  const correctedCells = days.filter((day) => day.isCorrected).map((day) => day.dateCell);
  const undatedCells = new Set(cellsWithoutDate);
  const otherOmittedCells = cellsWithoutPeriod.filter((cell) => !undatedCells.has(cell));
  return [
    createTruncationWarning(term),
    createCellWarning('dateConflict', findDateConflicts(grids)),
    createCellWarning('cellsWithoutDate', cellsWithoutDate),
    createCellWarning('cellsWithoutPeriod', otherOmittedCells),
    createCellWarning('dateCorrected', correctedCells),
    createYearWarning(days),
    createPeriodTimesWarning(grids),
  ].filter(Boolean);
}
