import { getDayOfMonth, getYear } from '../../timetable/dates';
import { inferYears } from './inferYears';
import { listDateRuns } from './listDateRuns';
import { getEntryDate } from './runYears';

/** Returns a Map from each date cell to `{ date, isCorrected, isYearAssumed }`. Omits February 29 of a common year. */
function resolveDateCells(sheets, today) {
  const runs = listDateRuns(sheets);
  const resolutions = new Map();
  inferYears(runs, sheets, today).forEach(({ startYear, isAssumed }, runIndex) => {
    for (const entry of runs[runIndex].entries) {
      const date = getEntryDate(entry, startYear);
      if (getDayOfMonth(date) !== entry.day) continue;
      const isCorrected = entry.isMistyped || (entry.year !== null && entry.year !== getYear(date));
      resolutions.set(entry.dateCell, { date, isCorrected, isYearAssumed: isAssumed });
    }
  });
  return resolutions;
}

function applyResolutions(sheet, resolutions) {
  const isResolved = (day) => resolutions.has(day.dateCell);
  const unresolvedDays = sheet.grids.flatMap((grid) => grid.days.filter((day) => !isResolved(day)));
  const grids = sheet.grids.map(({ slots, days }) => ({
    slots,
    days: days.filter(isResolved).map((day) => ({ ...day, ...resolutions.get(day.dateCell) })),
  }));
  return {
    ...sheet,
    grids: grids.filter((grid) => grid.days.length > 0),
    cellsWithoutDate: sheet.cellsWithoutDate.concat(unresolvedDays.flatMap((day) => day.cells)),
  };
}

/**
 * Returns `sheets`, the results of `findGrids`, with `date`, `isCorrected` and `isYearAssumed` added to each day.
 * At least one sheet must have a grid.
 */
export function resolveDates(sheets, today) {
  const resolutions = resolveDateCells(sheets, today);
  return sheets.map((sheet) => applyResolutions(sheet, resolutions));
}
