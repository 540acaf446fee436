const SPREADSHEET_EXTENSION_PATTERN = /\.xlsx?$/i;

/** The haansoft types are those that a phone with Hancom Office reports for Excel files. */
export const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/haansoftxlsx',
  'application/haansoftxls',
];

/** Messaging apps and download managers often report a spreadsheet as a generic binary file. */
export const ACCEPTED_MIME_TYPES = [...SPREADSHEET_MIME_TYPES, 'application/octet-stream'];

export function hasSpreadsheetExtension(fileName) {
  return SPREADSHEET_EXTENSION_PATTERN.test(fileName ?? '');
}
