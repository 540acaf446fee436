import { utils } from 'xlsx';
import { parseSheets } from '../../src/importer/parseSheets';

export const TODAY = '2026-03-02';

/** Returns a sheet in the form of `readWorkbook`. `merges` holds ranges such as 'B2:B3'. */
export function createSheet(rows, { name = 'Sheet1', isHidden = false, merges = [] } = {}) {
  return {
    name,
    isHidden,
    cells: rows.flatMap((values, row) => values.map((value, column) => ({ row, column, text: String(value) }))),
    merges: merges.map(utils.decode_range).map(({ s, e }) => ({ top: s.r, left: s.c, bottom: e.r, right: e.c })),
  };
}

export function parseRows(rows, { today = TODAY, ...sheetOptions } = {}) {
  return parseSheets([createSheet(rows, sheetOptions)], { today });
}

/** Returns the session of a grid whose only cell holds `text`. */
export function parseCell(text) {
  return parseRows([
    ['', '2026-03-09', '2026-03-10'],
    ['1교시', text],
  ]).sessions[0];
}

/** Returns the rows of one grid for each list of date texts, with a class in period 1 of every date. */
export function createWeekRows(...headers) {
  return headers.flatMap((dates) => [
    ['', ...dates],
    ['1교시 09:00-09:50', ...dates.map(() => '생리학')],
  ]);
}

export function listDates({ sessions }) {
  return sessions.map((session) => session.date);
}

/** Returns each session as 'MM-DD periodStart-periodEnd title'. */
export function describeSessions({ sessions }) {
  return sessions.map(
    ({ date, periodStart, periodEnd, title }) => `${date.slice(5)} ${periodStart}-${periodEnd} ${title}`,
  );
}

/** Returns a matcher for `toThrow`. */
export function matchImportError(code) {
  return expect.objectContaining({ name: 'ImportError', code });
}
