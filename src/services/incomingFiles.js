import { hasSpreadsheetExtension } from './spreadsheetTypes';

/** Import Review reports a file with no uri as one that could not be opened. */
export const UNAVAILABLE_FILE = { uri: null, name: null };

/** Returns the first spreadsheet among the `{ uri, name }` files of one share, else the first file. */
export function selectIncomingFile(files) {
  return files.find((file) => hasSpreadsheetExtension(file.name)) ?? files[0] ?? UNAVAILABLE_FILE;
}
