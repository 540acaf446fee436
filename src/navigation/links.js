export const EXAMS_URL = 'blockbell://exams';

/** Opens the week that contains today. */
export const WEEK_URL = 'blockbell://week';

const WEEK_URL_PATTERN = /^blockbell:\/\/week(?:\/(\d{4}-\d{2}-\d{2}))?$/;
const FILE_URL_PATTERN = /^(?:file|content):/;
const SPREADSHEET_NAME_PATTERN = /[^/:]+\.xlsx?$/i;

/** Returns the URL that opens the week that contains `date`. */
export function createWeekUrl(date) {
  return `${WEEK_URL}/${date}`;
}

/** Returns the tab that `url` opens as `{ screen, params }`, or null when `url` is not a route. */
export function parseTabUrl(url) {
  if (url === EXAMS_URL) return { screen: 'Exams' };
  const weekMatch = WEEK_URL_PATTERN.exec(url);
  return weekMatch ? { screen: 'Week', params: { date: weekMatch[1] ?? null } } : null;
}

/** A content URL often ends in an opaque id, and a sending app can leave a "%" unencoded. Both give null. */
function getSpreadsheetName(url) {
  try {
    return SPREADSHEET_NAME_PATTERN.exec(decodeURIComponent(url))?.[0] ?? null;
  } catch {
    return null;
  }
}

/** Returns `{ uri, name }` for the URL of an "Open in" action, or null for any other `url`. */
export function parseFileUrl(url) {
  return FILE_URL_PATTERN.test(url) ? { uri: url, name: getSpreadsheetName(url) } : null;
}
