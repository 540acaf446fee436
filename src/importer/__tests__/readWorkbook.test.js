import { strToU8, zipSync } from 'fflate';
import { CFB } from 'xlsx';
import { createDateCell, editPart, writeWorkbook } from '../../../test/factories/workbook';
import { matchImportError } from '../../../test/importer/sheets';
import { readWorkbook } from '../readWorkbook';

function readCellText(cell, options) {
  return readWorkbook(writeWorkbook([{ rows: [[cell]] }], options))[0].cells[0].text;
}

function createCompoundFile(streamName) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamName, strToU8('HWP Document File'));
  return new Uint8Array(CFB.write(container, { type: 'array' }));
}

describe.each(['xlsx', 'xls'])('an .%s file', (bookType) => {
  test('gives its sheets with their cells, merges and visibility', () => {
    const sheets = [
      { name: '시간표', rows: [[1, '생리학\n(한가람)']], merges: ['B1:C2'] },
      { name: '초안', rows: [], isHidden: true },
    ];

    expect(readWorkbook(writeWorkbook(sheets, { bookType }))).toEqual([
      {
        name: '시간표',
        isHidden: false,
        cells: [
          { row: 0, column: 0, text: '1' },
          { row: 0, column: 1, text: '생리학\n(한가람)' },
        ],
        merges: [{ top: 0, left: 1, bottom: 1, right: 2 }],
      },
      { name: '초안', isHidden: true, cells: [], merges: [] },
    ]);
  });

  test.each([
    ['m/d', false],
    ['m/d', true],
    ['General', false],
    ['General', true],
    ['m"월" d"일"', false],
    ['m/d\\(aaa\\)', false],
    ['[$-412]yyyy"년" m"월" d"일" dddd', false],
  ])('gives the day of a date cell in the format %s, with date1904 %s', (format, date1904) => {
    expect(readCellText(createDateCell('2026-03-08', { format, date1904 }), { bookType, date1904 })).toBe('2026-03-08');
  });

  test.each([false, true])('rounds a time cell to its minute, with date1904 %s', (date1904) => {
    expect(readCellText({ t: 'n', v: 0.374999, z: 'h:mm' }, { bookType, date1904 })).toBe('09:00');
  });

  test('gives a number as it is displayed', () => {
    expect(readCellText({ t: 'n', v: 3.1, z: '0.00' }, { bookType })).toBe('3.10');
  });
});

test.each([
  ['a PDF document', strToU8('%PDF-1.4')],
  ['a web page', strToU8('<html><table><tr><td>3/9</td></tr></table></html>')],
  ['an image', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ['an HWP document', createCompoundFile('FileHeader')],
  ['an HWPX document', zipSync({ 'Contents/section0.xml': strToU8('<sec/>') })],
])('refuses %s', (_, bytes) => {
  expect(() => readWorkbook(bytes)).toThrow(matchImportError('notSpreadsheet'));
});

test.each([
  ['is cut off', (xml) => xml.slice(0, xml.indexOf('</sheetData>'))],
  ['refers to a missing string', (xml) => xml.replace('<v>1</v>', '<v>99</v>')],
])('refuses a workbook whose second sheet %s', (_, editXml) => {
  const bytes = editPart(writeWorkbook([{ rows: [['가']] }, { rows: [['나']] }]), 'xl/worksheets/sheet2.xml', editXml);

  expect(() => readWorkbook(bytes)).toThrow(matchImportError('notSpreadsheet'));
});

test('refuses a file over 5 MB', () => {
  expect(() => readWorkbook(new Uint8Array(5 * 1024 * 1024 + 1))).toThrow(matchImportError('fileTooLarge'));
});
