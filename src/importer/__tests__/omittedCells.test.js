import {
  FIRST_LABEL,
  FIRST_ROW,
  GRID,
  HEADER,
  MONDAY,
  NEXT_HEADER,
  SECOND_LABEL,
  SECOND_ROW,
  THIRD_LABEL,
  TUESDAY,
} from '../../../test/importer/gridRows';
import { createSheet, parseRows, TODAY } from '../../../test/importer/sheets';
import { parseSheets } from '../parseSheets';

describe('text that is not imported', () => {
  test.each(['점심', '점 심 시 간', 'LUNCH', '점심 (12:00-13:00)', '-', '~', '*', '0', ' \n'])(
    'treats %j as blank',
    (text) => {
      const timetable = parseRows([HEADER, [FIRST_LABEL, '생리학', text]]);

      expect(timetable).toMatchObject({ sessions: [{ title: '생리학' }], warnings: [] });
    },
  );

  test.each(['점심', 'Dinner 18:00-19:00', '12:00-13:00', ''])('warns of text in a row labelled %j', (label) => {
    const { warnings } = parseRows([HEADER, SECOND_ROW, [label, '학생회 모임'], [THIRD_LABEL]]);

    expect(warnings).toEqual([{ code: 'cellsWithoutPeriod', count: 1, addresses: ['B3'] }]);
  });

  test.each([
    ['above the first period', [HEADER, ['', '기말고사'], FIRST_ROW], 'B2'],
    ['directly below the last period', [HEADER, FIRST_ROW, ['야간', '기말고사']], 'B3'],
    ['that gives an exam and its time in a row of remarks', [HEADER, FIRST_ROW, ['비고', '', '재시험 18:00']], 'C3'],
    ['after a date', [['', MONDAY, '3/10(화) 기말고사'], FIRST_ROW], 'C1'],
  ])('warns of text %s', (_, rows, address) => {
    expect(parseRows(rows).warnings).toEqual([{ code: 'cellsWithoutPeriod', count: 1, addresses: [address] }]);
  });

  test('counts text under no date and names the first three addresses', () => {
    const { warnings } = parseRows([
      HEADER,
      [FIRST_LABEL, '생리학', '', '가', '나'],
      [SECOND_LABEL, '', '', '다', '라'],
    ]);

    expect(warnings).toEqual([{ code: 'cellsWithoutDate', count: 4, addresses: ['D2', 'E2', 'D3'] }]);
  });

  test.each([
    ['after', [...GRID, ['교시', '월', '화'], [FIRST_LABEL, '기말고사']], 'B5'],
    ['before', [['교시', '월', '화'], [FIRST_LABEL, '기말고사'], ...GRID], 'B2'],
  ])('warns of a week with no dates %s a grid', (_, rows, address) => {
    expect(parseRows(rows).warnings).toEqual([{ code: 'cellsWithoutDate', count: 1, addresses: [address] }]);
  });

  test('does not date the periods below an unreadable header by the header above', () => {
    const { warnings } = parseRows([...GRID, ['', '3-16'], [THIRD_LABEL, '기말고사']]);

    expect(warnings).toEqual([{ code: 'cellsWithoutDate', count: 1, addresses: ['B5'] }]);
  });

  test.each(['5주차', '4월'])('warns of a sheet named %s whose dates are unreadable', (name) => {
    const sheets = [createSheet(GRID), createSheet([['교시', '6(월)', '7(화)'], FIRST_ROW], { name })];

    expect(parseSheets(sheets, { today: TODAY }).warnings).toMatchObject([{ code: 'cellsWithoutDate', count: 1 }]);
  });

  test('warns of a week with no period labels', () => {
    const { warnings } = parseRows([...GRID, [], NEXT_HEADER, ['', '기말고사']]);

    expect(warnings).toEqual([{ code: 'cellsWithoutPeriod', count: 1, addresses: ['B6'] }]);
  });

  test('warns of text that is merged over its date', () => {
    const { warnings } = parseRows([[...HEADER, '기말고사'], FIRST_ROW], { merges: ['D1:D2'] });

    expect(warnings).toEqual([{ code: 'cellsWithoutDate', count: 1, addresses: ['D1'] }]);
  });

  test("gives addresses of a transposed grid in the file's orientation", () => {
    const { warnings } = parseRows([['', FIRST_LABEL], [MONDAY, '생리학'], [TUESDAY], ['미정', '기말고사']]);

    expect(warnings[0].addresses).toEqual(['B4']);
  });

  test('names a column after Z with two letters', () => {
    const { warnings } = parseRows([HEADER, [...FIRST_ROW, ...Array(25).fill(''), '기말고사']]);

    expect(warnings[0].addresses).toEqual(['AB2']);
  });
});
