import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSheets } from '../../src/importer/parseSheets';
import { readWorkbook } from '../../src/importer/readWorkbook';
import {
  createColumnHyperlinkFile,
  createColumnMergeFile,
  createEmptyFile,
  createHancomFile,
  createLongCellFile,
  createManySheetsFile,
  createTruncatedFile,
  createUnderstatedZipBomb,
  createZipBomb,
} from './badFiles';
import { describeSessions, matchImportError, TODAY } from './sheets';

function importBytes(bytes) {
  return parseSheets(readWorkbook(bytes), { today: TODAY });
}

function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
}

test.each([
  ['an empty file', 'notSpreadsheet', createEmptyFile],
  ['a truncated file', 'notSpreadsheet', createTruncatedFile],
  ['an archive that inflates to 600 MB', 'fileTooLarge', createZipBomb],
  ['an archive that understates its size', 'notSpreadsheet', createUnderstatedZipBomb],
  ['an encrypted workbook', 'passwordProtected', () => readFixture('password-protected.xlsx')],
])('refuses %s as %s', (_, code, createFile) => {
  expect(() => importBytes(createFile())).toThrow(matchImportError(code));
});

test.each([
  ['a hyperlink over a whole column', createColumnHyperlinkFile, '03-10 1-1 해부학 시험'],
  ['a merge over a whole column', createColumnMergeFile, '03-10 1-2 해부학 시험'],
  ["Hancom Office's styles and rich text", createHancomFile, '03-10 1-1 해부학 시험'],
])('reads a file with %s', (_, createFile, exam) => {
  expect(describeSessions(importBytes(createFile()))).toEqual(['03-09 1-1 생리학', exam]);
});

test('creates no cell for a hyperlink', () => {
  expect(readWorkbook(createColumnHyperlinkFile())[0].cells).toHaveLength(7);
});

test.each(['(', '(가)', '가\n', '시험 해설 ', '1:'])('reads a cell of 30,000 characters that repeats %j', (pattern) => {
  expect(importBytes(createLongCellFile(pattern)).sessions[0].rawText).toHaveLength(30000);
});

test('reads the first 40 weeks of 200 weekly sheets', () => {
  expect(importBytes(createManySheetsFile())).toMatchObject({ weekCount: 40, termEnd: '2026-12-08' });
});

test.each(['formula-dates.xlsx', 'korean-built-in-date-format-31.xlsx'])('reads the dates of %s', (fileName) => {
  expect(importBytes(readFixture(fileName))).toMatchObject({ termStart: '2026-03-09', termEnd: '2026-03-13' });
});
