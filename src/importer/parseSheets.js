import { buildTimetable } from './buildTimetable';
import { chooseSheets } from './chooseSheets';
import { resolveDates } from './dates/resolveDates';
import { extractSessions } from './extractSessions';
import { findGrids } from './grids/findGrids';
import { ImportError } from './ImportError';
import { listExamNotes } from './listExamNotes';
import { listWarnings } from './listWarnings';
import { resolvePeriods } from './resolvePeriods';

function assertHasSessions(sessions, grids) {
  if (sessions.length === 0) throw new ImportError('noSessions', `no session to import in ${grids.length} grids`);
}

/**
 * Converts the result of `readWorkbook` to
 * `{ sheetOptions, sheetName, termStart, termEnd, firstWeekIndex, weekCount, warnings, examNotes, periods, sessions }`,
 * or throws an ImportError. `sheetName` selects one of `sheetOptions`; any other value selects the first.
 */
export function parseSheets(sheets, { today, sheetName }) {
  const scannedSheets = sheets.filter((sheet) => !sheet.isHidden).map(findGrids);
  const skippedSheets = scannedSheets.filter((sheet) => sheet.grids.length === 0);
  if (skippedSheets.length === scannedSheets.length) {
    throw new ImportError('noDateHeader', `no dates with period labels in ${scannedSheets.length} visible sheets`);
  }

  const choice = chooseSheets(resolveDates(scannedSheets, today), sheetName);
  const grids = resolvePeriods(choice.sheets.flatMap((sheet) => sheet.grids));
  const { sessions, cellsWithoutPeriod } = extractSessions(grids);
  assertHasSessions(sessions, grids);

  const term = buildTimetable(grids, sessions, today);
  assertHasSessions(term.timetable.sessions, grids);

  const termSheets = [...choice.sheets, ...skippedSheets];
  const examNotes = [...new Set(termSheets.flatMap(listExamNotes))];
  const warnings = listWarnings({
    grids,
    term,
    cellsWithoutDate: termSheets.flatMap((sheet) => sheet.cellsWithoutDate),
    cellsWithoutPeriod: choice.sheets.flatMap((sheet) => sheet.cellsWithoutPeriod).concat(cellsWithoutPeriod),
  });
  return { sheetOptions: choice.sheetOptions, sheetName: choice.sheetName, warnings, examNotes, ...term.timetable };
}
