import { createSheet, TODAY } from '../../../test/importer/sheets';
import { addDays } from '../../timetable/dates';
import { parseSheets } from '../parseSheets';

/** Returns a sheet with a grid for each of `weekIndexes`. Its Mondays hold `title`, by default the sheet's name. */
function createTermSheet(name, weekIndexes, { title = `수업 ${name}`, isHidden } = {}) {
  const rows = weekIndexes.flatMap((weekIndex) => [
    ['', ...[0, 1, 2, 3, 4].map((weekdayIndex) => addDays('2026-03-09', weekIndex * 7 + weekdayIndex).slice(5))],
    ['1교시 09:00-09:50', title],
  ]);
  return createSheet(rows, { name, isHidden });
}

function parseChoice(sheets, preferredName) {
  const { sheetOptions, sheetName, sessions } = parseSheets(sheets, { today: TODAY, sheetName: preferredName });
  return { sheetOptions, sheetName, titles: sessions.map((session) => session.title) };
}

test('joins sheets with different dates into one term', () => {
  const choice = parseChoice([createTermSheet('1주', [0]), createSheet([['안내']]), createTermSheet('2주', [1])]);

  expect(choice).toEqual({ sheetOptions: [], sheetName: null, titles: ['수업 1주', '수업 2주'] });
});

test.each([
  ['a hidden sheet', { isHidden: true }],
  ['an empty template', { title: '' }],
])('does not offer %s', (_, options) => {
  const choice = parseChoice([createTermSheet('초안', [0], options), createTermSheet('최종', [0])]);

  expect(choice).toEqual({ sheetOptions: [], sheetName: null, titles: ['수업 최종'] });
});

test.each([
  [undefined, '1학년'],
  ['2학년', '2학년'],
  ['3학년', '1학년'],
])('given the preference %s, imports only %s of two overlapping sheets', (preferredName, sheetName) => {
  const choice = parseChoice([createTermSheet('1학년', [0]), createTermSheet('2학년', [0])], preferredName);

  expect(choice).toEqual({ sheetOptions: ['1학년', '2학년'], sheetName, titles: [`수업 ${sheetName}`] });
});

test.each([
  ['2주차', ['cellsWithoutDate', 'yearAssumed']],
  ['요일별 안내', ['yearAssumed']],
])('given a sheet named %s with periods and no dates, warns %j', (name, codes) => {
  const sheets = [
    createTermSheet('1주차', [0]),
    createSheet(
      [
        ['', '월'],
        ['1교시', '기말고사'],
      ],
      { name },
    ),
  ];

  expect(parseSheets(sheets, { today: TODAY }).warnings.map(({ code }) => code)).toEqual(codes);
});

test('adds the sheets that overlap no other to the chosen copy', () => {
  const sheets = [createTermSheet('1주', [0]), createTermSheet('2주', [1]), createTermSheet('2주 수정', [1])];

  expect(parseChoice(sheets, '2주 수정').titles).toEqual(['수업 1주', '수업 2주 수정']);
});

test('offers the weekly sheets of a year group as one alternative', () => {
  const firstYear = [createTermSheet('1학년 1주', [0]), createTermSheet('1학년 2주', [1])];
  const secondYear = [createTermSheet('2학년 1주', [0]), createTermSheet('2학년 3주', [2])];

  expect(parseChoice([...firstYear, ...secondYear])).toEqual({
    sheetOptions: ['1학년 1주', '2학년 1주'],
    sheetName: '1학년 1주',
    titles: ['수업 1학년 1주', '수업 1학년 2주'],
  });
});

test('joins consecutive months that both print the week in which they meet', () => {
  const sheets = [
    createTermSheet('3월', [0, 1, 2], { title: '생리학' }),
    createTermSheet('4월', [2, 3, 4], { title: '생리학' }),
  ];

  const { sessions } = parseSheets(sheets, { today: TODAY });

  expect(sessions.map((session) => session.weekIndex)).toEqual([0, 1, 2, 3, 4]);
});

test('gives two year-long sheets with no printed year the same year', () => {
  const weekIndexes = [...Array(50).keys()];
  const sheets = [createTermSheet('1학년', weekIndexes), createTermSheet('2학년', weekIndexes)];

  expect(parseSheets(sheets, { today: TODAY, sheetName: '2학년' }).termStart).toBe('2026-03-09');
});
