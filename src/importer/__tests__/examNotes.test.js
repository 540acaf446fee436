import { GRID } from '../../../test/importer/gridRows';
import { createSheet, parseRows, TODAY } from '../../../test/importer/sheets';
import { parseSheets } from '../parseSheets';

test.each(['※ 생리학 재시험: 3월 21일(토) 10:00', '4/20~4/24 중간고사'])('lists the dated note %j', (text) => {
  expect(parseRows([...GRID, [], [text]]).examNotes).toEqual([text]);
});

test('lists an exam in a remarks row under a date', () => {
  expect(parseRows([...GRID, ['비고', '', '생리학 시험']]).examNotes).toEqual(['생리학 시험']);
});

test('lists an exam from a sheet with no grid, with the date in its row', () => {
  const examSheet = createSheet(
    [
      ['날짜', '과목'],
      ['2026-04-20', '생리학 중간고사'],
    ],
    { name: '시험 일정' },
  );

  expect(parseSheets([createSheet(GRID), examSheet], { today: TODAY }).examNotes).toEqual([
    '2026-04-20 생리학 중간고사',
  ]);
});

test.each([['범례', '빨강: 시험'], ['※ 시험 장소는 추후 공지'], ['※ 3/21 체육대회']])(
  'ignores the row that starts with %j',
  (...row) => {
    expect(parseRows([...GRID, [], row]).examNotes).toEqual([]);
  },
);
