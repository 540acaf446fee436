import { describeSessions, matchImportError, parseRows } from '../../../test/importer/sheets';

const MONDAY = '2026-03-09';
const TUESDAY = '2026-03-10';
const NEXT_MONDAY = '2026-03-16';
const NEXT_TUESDAY = '2026-03-17';
const HEADER = ['교시', MONDAY, TUESDAY];
const NEXT_HEADER = ['교시', NEXT_MONDAY, NEXT_TUESDAY];
const FIRST = '1교시 09:00-09:50';
const SECOND = '2교시 10:00-10:50';
const THIRD = '3교시 13:00-13:50';
const FIRST_ROW = [FIRST, '생리학'];
const SECOND_ROW = [SECOND, '', '해부학'];
const GRID = [HEADER, FIRST_ROW, SECOND_ROW];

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
    ['period labels repeated on the right', [HEADER, [...FIRST_ROW, '', FIRST], [...SECOND_ROW, SECOND]]],
    ['a date range in the corner', [['3/9~3/13', MONDAY, TUESDAY], FIRST_ROW, SECOND_ROW]],
    ['a week number in the corner', [[3, MONDAY, TUESDAY], FIRST_ROW, SECOND_ROW]],
    ['the header repeated between periods', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
  ])('reads a grid with %s, without a warning', (_, rows) => {
    const timetable = parseRows(rows);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-10 2-2 해부학']);
    expect(timetable.warnings).toEqual([]);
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
    ['stacked', [HEADER, FIRST_ROW, NEXT_HEADER, [FIRST, '해부학']]],
    ['stacked in reverse order', [NEXT_HEADER, [FIRST, '해부학'], HEADER, FIRST_ROW]],
    ['stacked, the last with a single date', [HEADER, FIRST_ROW, ['', NEXT_MONDAY], [FIRST, '해부학']]],
    [
      'side by side',
      [
        [...HEADER, ...NEXT_HEADER],
        [FIRST, '생리학', '', FIRST, '해부학'],
      ],
    ],
    [
      'side by side at different heights',
      [HEADER, [FIRST, '생리학', '', '', ...NEXT_HEADER], ['', '', '', '', FIRST, '해부학']],
    ],
    [
      'in one row of dates',
      [
        [...HEADER, NEXT_MONDAY],
        [FIRST, '생리학', '', '해부학'],
      ],
    ],
    [
      'transposed',
      [
        ['날짜', FIRST],
        [MONDAY, '생리학'],
        [NEXT_MONDAY, '해부학'],
      ],
    ],
    [
      'transposed with week and weekday columns',
      [
        ['주', '날짜', '요일', FIRST],
        [1, MONDAY, '월', '생리학'],
        [2, NEXT_MONDAY, '월', '해부학'],
      ],
    ],
    [
      'transposed with a repeated header',
      [['', FIRST], [MONDAY, '생리학'], [TUESDAY], ['', FIRST], [NEXT_MONDAY, '해부학']],
    ],
  ])('reads two weeks that are %s', (_, rows) => {
    const timetable = parseRows(rows);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-16 1-1 해부학']);
    expect(timetable.warnings).toEqual([]);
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

describe('merges', () => {
  test('reads a merge over periods and lunch as one session', () => {
    const { sessions } = parseRows([HEADER, [SECOND, '해부 실습'], ['점심'], [THIRD]], { merges: ['B2:B4'] });

    expect(sessions).toMatchObject([{ periodStart: 2, periodEnd: 3, startTime: '10:00', endTime: '13:50' }]);
  });

  test('reads a merge over days as one session for each day', () => {
    const timetable = parseRows([HEADER, [FIRST, '기말고사']], { merges: ['B2:C2'] });

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 기말고사', '03-10 1-1 기말고사']);
  });

  test('reads the columns under a merged date as parallel sessions', () => {
    const timetable = parseRows(
      [
        ['', MONDAY, '', TUESDAY],
        [FIRST, 'A조 실습', 'B조 PBL'],
      ],
      { merges: ['B1:C1'] },
    );

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 A조 실습', '03-09 1-1 B조 PBL']);
  });

  test('reads a column with a professor caption as part of the session to its left', () => {
    const rows = [
      ['', MONDAY, '', TUESDAY],
      ['', '과목', '교수'],
      [FIRST, '생리학', '한가람'],
      [SECOND, '해부학'],
    ];

    const { sessions } = parseRows(rows, { merges: ['B1:C1', 'C3:C4'] });

    expect(sessions).toMatchObject([
      { title: '생리학', professor: '한가람' },
      { title: '해부학', professor: '한가람' },
    ]);
  });

  test.each([
    [
      'merged',
      [
        [FIRST, '생리학'],
        ['', '(한가람)'],
      ],
      ['A2:A3'],
    ],
    [
      'repeated',
      [
        [FIRST, '생리학'],
        [FIRST, '(한가람)'],
      ],
      [],
    ],
    [
      'split into a number and times',
      [
        ['1교시', '생리학'],
        ['09:00-09:50', '(한가람)'],
      ],
      [],
    ],
  ])('joins the rows of a period whose label is %s', (_, rows, merges) => {
    const { sessions } = parseRows([HEADER, ...rows], { merges });

    expect(sessions).toMatchObject([{ rawText: '생리학\n(한가람)', endTime: '09:50' }]);
  });

  test('ignores text that a merge covers', () => {
    const timetable = parseRows([HEADER, FIRST_ROW, [SECOND, '기말고사']], { merges: ['B2:B3'] });

    expect(describeSessions(timetable)).toEqual(['03-09 1-2 생리학']);
  });
});

describe('repeated text', () => {
  test('keeps a class that repeats in consecutive periods as separate sessions', () => {
    const timetable = parseRows([HEADER, [FIRST, '생리학'], [SECOND, '생리학']]);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-09 2-2 생리학']);
  });

  test('joins an exam that repeats in consecutive periods', () => {
    const { sessions } = parseRows([HEADER, [FIRST, '기말고사'], [SECOND, '기말고사 '], [THIRD, '기말고사']]);

    expect(sessions).toMatchObject([{ periodStart: 1, periodEnd: 3, startTime: '09:00', endTime: '13:50' }]);
  });

  test('keeps an exam that repeats after a free period as two exams', () => {
    const timetable = parseRows([HEADER, [FIRST, '기말고사'], [SECOND], [THIRD, '기말고사']]);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 기말고사', '03-09 3-3 기말고사']);
  });
});

describe('text that is not imported', () => {
  test.each(['점심', '점 심 시 간', 'LUNCH', '점심 (12:00-13:00)', '-', '*', '0', ' \n'])(
    'treats %j as blank',
    (text) => {
      const timetable = parseRows([HEADER, [FIRST, '생리학', text]]);

      expect(timetable).toMatchObject({ sessions: [{ title: '생리학' }], warnings: [] });
    },
  );

  test.each(['점심', 'Dinner 18:00-19:00', '12:00-13:00', ''])('warns of text in a row labelled %j', (label) => {
    const { warnings } = parseRows([HEADER, SECOND_ROW, [label, '학생회 모임'], [THIRD]]);

    expect(warnings).toEqual([{ code: 'cellsWithoutPeriod', count: 1, addresses: ['B3'] }]);
  });

  test.each([
    ['above the first period', [HEADER, ['', '기말고사'], FIRST_ROW], 'B2'],
    ['directly below the last period', [HEADER, FIRST_ROW, ['야간', '기말고사']], 'B3'],
    ['after a date', [['', MONDAY, '3/10(화) 기말고사'], FIRST_ROW], 'C1'],
  ])('warns of text %s', (_, rows, address) => {
    expect(parseRows(rows).warnings).toEqual([{ code: 'cellsWithoutPeriod', count: 1, addresses: [address] }]);
  });

  test('counts text under no date and names the first three addresses', () => {
    const { warnings } = parseRows([HEADER, [FIRST, '생리학', '', '가', '나'], [SECOND, '', '', '다', '라']]);

    expect(warnings).toEqual([{ code: 'cellsWithoutDate', count: 4, addresses: ['D2', 'E2', 'D3'] }]);
  });

  test.each([
    ['after', [...GRID, ['교시', '월', '화'], [FIRST, '기말고사']], 'B5'],
    ['before', [['교시', '월', '화'], [FIRST, '기말고사'], ...GRID], 'B2'],
  ])('warns of a week with no dates %s a grid', (_, rows, address) => {
    expect(parseRows(rows).warnings).toEqual([{ code: 'cellsWithoutDate', count: 1, addresses: [address] }]);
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
    const { warnings } = parseRows([['', FIRST], [MONDAY, '생리학'], [TUESDAY], ['미정', '기말고사']]);

    expect(warnings[0].addresses).toEqual(['B4']);
  });

  test('names a column after Z with two letters', () => {
    const { warnings } = parseRows([HEADER, [...FIRST_ROW, ...Array(25).fill(''), '기말고사']]);

    expect(warnings[0].addresses).toEqual(['AB2']);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty sheet', []],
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
    expect(() => parseRows([HEADER, [FIRST], [SECOND, '-']])).toThrow(matchImportError('noSessions'));
  });
});
