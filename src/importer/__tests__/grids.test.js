import {
  FIRST_LABEL,
  FIRST_ROW,
  GRID,
  HEADER,
  MONDAY,
  NEXT_HEADER,
  NEXT_MONDAY,
  NEXT_TUESDAY,
  SECOND_LABEL,
  SECOND_ROW,
  TUESDAY,
} from '../../../test/importer/gridRows';
import { describeSessions, matchImportError, parseRows } from '../../../test/importer/sheets';

describe('surroundings of a grid', () => {
  test.each([
    ['a title and blank rows', [['의학과 수업 일정'], [], ...GRID]],
    ['a date of issue', [['작성일', '2026-02-20'], ...GRID]],
    ['blank columns', GRID.map((row) => ['', '', ...row])],
    ['blank rows between its rows', GRID.flatMap((row) => [row, []])],
    ['a weekday row above the dates', [['', '월', '화'], ...GRID]],
    ['a weekday row below the dates', [HEADER, ['요일', 'Monday', 'Tuesday'], FIRST_ROW, SECOND_ROW]],
    ['a legend', [...GRID, [], ['', '빨강: 시험']]],
    ['a legend directly below it', [...GRID, ['범례', '빨강: 시험']]],
    ['a note directly below it', [...GRID, ['', '※ 시험 장소는 따로 공지']]],
    ['numbered notes', [...GRID, [], [1, '시험 장소는 따로 공지'], [2, '가운 지참']]],
    ['a list of exam dates', [...GRID, [], ['중간고사', '4/20'], ['기말고사', '6/15']]],
    ['period labels repeated on the right', [HEADER, [...FIRST_ROW, '', FIRST_LABEL], [...SECOND_ROW, SECOND_LABEL]]],
    ['a date range in the corner', [['3/9~3/13', MONDAY, TUESDAY], FIRST_ROW, SECOND_ROW]],
    ['a week number in the corner', [[3, MONDAY, TUESDAY], FIRST_ROW, SECOND_ROW]],
    ['the header repeated between periods', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
  ])('reads a grid with %s, without a warning', (_, rows) => {
    const timetable = parseRows(rows);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-10 2-2 해부학']);
    expect(timetable.warnings).toEqual([]);
  });

  test('ignores a note that is merged across the grid directly below it', () => {
    expect(parseRows([...GRID, ['시험 장소는 따로 공지합니다']], { merges: ['A4:C4'] }).warnings).toEqual([]);
  });

  test.each(['3', '3주차', '오전'])('ignores a column that holds %s for all periods', (text) => {
    const rows = [
      ['', ...HEADER],
      [text, 1, '생리학'],
      ['', 2, '', '해부학'],
    ];

    expect(describeSessions(parseRows(rows, { merges: ['A2:A3'] }))).toEqual(['03-09 1-1 생리학', '03-10 2-2 해부학']);
  });
});

describe('arrangement of grids', () => {
  test.each([
    ['stacked', [HEADER, FIRST_ROW, NEXT_HEADER, [FIRST_LABEL, '해부학']]],
    [
      'stacked with a week number beside the first time',
      [
        ['', ...HEADER],
        [3, '9:00-9:50', '생리학'],
        ['', '10:00-10:50'],
        ['', '', NEXT_MONDAY],
        [4, '9:00-9:50', '해부학'],
      ],
    ],
    ['stacked in reverse order', [NEXT_HEADER, [FIRST_LABEL, '해부학'], HEADER, FIRST_ROW]],
    ['stacked, the last with a single date', [HEADER, FIRST_ROW, ['', NEXT_MONDAY], [FIRST_LABEL, '해부학']]],
    [
      'side by side',
      [
        [...HEADER, ...NEXT_HEADER],
        [FIRST_LABEL, '생리학', '', FIRST_LABEL, '해부학'],
      ],
    ],
    [
      'side by side at different heights',
      [HEADER, [FIRST_LABEL, '생리학', '', '', ...NEXT_HEADER], ['', '', '', '', FIRST_LABEL, '해부학']],
    ],
    [
      'in one row of dates',
      [
        [...HEADER, NEXT_MONDAY],
        [FIRST_LABEL, '생리학', '', '해부학'],
      ],
    ],
    [
      'transposed',
      [
        ['날짜', FIRST_LABEL],
        [MONDAY, '생리학'],
        [NEXT_MONDAY, '해부학'],
      ],
    ],
    [
      'transposed with week and weekday columns',
      [
        ['주', '날짜', '요일', FIRST_LABEL],
        [1, MONDAY, '월', '생리학'],
        [2, NEXT_MONDAY, '월', '해부학'],
      ],
    ],
    [
      'transposed with a repeated header',
      [['', FIRST_LABEL], [MONDAY, '생리학'], [TUESDAY], ['', FIRST_LABEL], [NEXT_MONDAY, '해부학']],
    ],
  ])('reads two weeks that are %s', (_, rows) => {
    const timetable = parseRows(rows);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-16 1-1 해부학']);
    expect(timetable.warnings).toEqual([]);
  });

  test.each([
    ['3/16(월)', SECOND_LABEL],
    [NEXT_MONDAY, SECOND_LABEL],
    ['3/16(월) 종강', FIRST_LABEL],
  ])('reads a last week that holds only %s and %s', (dateText, label) => {
    const { sessions } = parseRows([...GRID, ['', dateText], [label, '기말고사']]);

    expect(sessions.at(-1)).toMatchObject({ date: NEXT_MONDAY, kind: 'exam' });
  });

  test.each([
    ['1-1', '1-2'],
    ['3/16 보강', '3/17 보강'],
  ])('reads %s and %s in a period row as sessions, not as a header', (first, second) => {
    const rows = [
      [...HEADER, '2026-03-11'],
      [1, first, second],
      [2, first, second],
      [3, '생리학'],
    ];

    expect(parseRows(rows).sessions.map((session) => session.title)).toEqual([first, first, '생리학', second, second]);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty sheet', []],
    ['bare hours as labels', [HEADER, [9, '생리학'], [10, '해부학']]],
    ['an attendance sheet', [HEADER, ...Array.from({ length: 20 }, (_, index) => [index + 1, '출석', '결석'])]],
    ['weekdays with no dates', [['교시', '월', '화'], FIRST_ROW]],
    ['weekdays below a date of issue', [['작성일', MONDAY], ['교시', '월', '화'], FIRST_ROW, SECOND_ROW]],
    [
      "weekdays below the term's first and last dates",
      [['기간', MONDAY, '2026-06-19'], ['교시', '월', '화'], FIRST_ROW],
    ],
    [
      'one session per row',
      [
        [MONDAY, 1, '09:00', '생리학'],
        [MONDAY, 2, '10:00', '해부학'],
        [TUESDAY, 1, '09:00', '약리학'],
      ],
    ],
    [
      'one session per row with each date once',
      [
        [MONDAY, '1교시', '생리학'],
        ['', '2교시', '해부학'],
        [TUESDAY, '1교시', '약리학'],
      ],
    ],
    [
      'one session per row with the period first',
      [
        ['1교시', MONDAY, '생리학'],
        ['2교시', MONDAY, '해부학'],
        ['1교시', TUESDAY, '약리학'],
      ],
    ],
    [
      'one week per row',
      [
        ['주', '시작', '종료', '과목'],
        [1, MONDAY, '2026-03-13', '생리학'],
        [2, NEXT_MONDAY, '2026-03-20', '해부학'],
      ],
    ],
    ['a month calendar', [[MONDAY, TUESDAY], ['생리학', '해부학'], [NEXT_MONDAY, NEXT_TUESDAY], ['약리학']]],
    [
      'a month calendar with week numbers',
      [
        ['', MONDAY, TUESDAY],
        [1, '생리학'],
        ['', NEXT_MONDAY, NEXT_TUESDAY],
        [2, '약리학'],
      ],
    ],
    [
      'a rotation of groups by week',
      [
        ['조', MONDAY, NEXT_MONDAY],
        [1, '내과', '외과'],
        [2, '외과', '내과'],
      ],
    ],
  ])('refuses %s', (_, rows) => {
    expect(() => parseRows(rows)).toThrow(matchImportError('noDateHeader'));
  });

  test('refuses weekdays under one merged date', () => {
    const rows = [['', MONDAY], ['교시', '월', '화'], FIRST_ROW, SECOND_ROW];

    expect(() => parseRows(rows, { merges: ['B1:C1'] })).toThrow(matchImportError('noDateHeader'));
  });

  test('refuses a grid with no sessions', () => {
    expect(() => parseRows([HEADER, [FIRST_LABEL], [SECOND_LABEL, '-']])).toThrow(matchImportError('noSessions'));
  });
});
