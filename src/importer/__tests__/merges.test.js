import {
  FIRST_LABEL,
  FIRST_ROW,
  HEADER,
  MONDAY,
  SECOND_LABEL,
  THIRD_LABEL,
  TUESDAY,
} from '../../../test/importer/gridRows';
import { describeSessions, parseRows } from '../../../test/importer/sheets';

describe('merges', () => {
  test('reads a merge over periods and lunch as one session', () => {
    const { sessions } = parseRows([HEADER, [SECOND_LABEL, '해부 실습'], ['점심'], [THIRD_LABEL]], {
      merges: ['B2:B4'],
    });

    expect(sessions).toMatchObject([{ periodStart: 2, periodEnd: 3, startTime: '10:00', endTime: '13:50' }]);
  });

  test('reads a merge over days as one session for each day', () => {
    const timetable = parseRows([HEADER, [FIRST_LABEL, '기말고사']], { merges: ['B2:C2'] });

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 기말고사', '03-10 1-1 기말고사']);
  });

  test('reads the columns under a merged date as parallel sessions', () => {
    const timetable = parseRows(
      [
        ['', MONDAY, '', TUESDAY],
        [FIRST_LABEL, 'A조 실습', 'B조 PBL'],
      ],
      { merges: ['B1:C1'] },
    );

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 A조 실습', '03-09 1-1 B조 PBL']);
  });

  test('reads a column with a professor caption as part of the session to its left', () => {
    const rows = [
      ['', MONDAY, '', TUESDAY],
      ['', '과목', '교수'],
      [FIRST_LABEL, '생리학', '한가람'],
      [SECOND_LABEL, '해부학'],
    ];

    const { sessions } = parseRows(rows, { merges: ['B1:C1', 'C3:C4'] });

    expect(sessions).toMatchObject([
      { title: '생리학', professor: '한가람' },
      { title: '해부학', professor: '한가람' },
    ]);
  });

  test('reads a captioned column beside an unmerged date as part of that day', () => {
    const { sessions } = parseRows([
      ['', MONDAY, '', TUESDAY],
      ['', '주제', '담당교원', '주제', '담당교원'],
      [FIRST_LABEL, '생리학', '한가람', '해부학', '서도하'],
    ]);

    expect(sessions).toMatchObject([
      { date: MONDAY, rawText: '생리학\n한가람' },
      { date: TUESDAY, rawText: '해부학\n서도하' },
    ]);
  });

  test.each([
    [
      'merged',
      [
        [FIRST_LABEL, '생리학'],
        ['', '(한가람)'],
      ],
      ['A2:A3'],
    ],
    [
      'repeated',
      [
        [FIRST_LABEL, '생리학'],
        [FIRST_LABEL, '(한가람)'],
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
    const timetable = parseRows([HEADER, FIRST_ROW, [SECOND_LABEL, '기말고사']], { merges: ['B2:B3'] });

    expect(describeSessions(timetable)).toEqual(['03-09 1-2 생리학']);
  });
});

describe('repeated text', () => {
  test('keeps a class that repeats in consecutive periods as separate sessions', () => {
    const timetable = parseRows([HEADER, [FIRST_LABEL, '생리학'], [SECOND_LABEL, '생리학']]);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 생리학', '03-09 2-2 생리학']);
  });

  test('joins an exam that repeats in consecutive periods', () => {
    const { sessions } = parseRows([
      HEADER,
      [FIRST_LABEL, '기말고사'],
      [SECOND_LABEL, '기말고사 '],
      [THIRD_LABEL, '기말고사'],
    ]);

    expect(sessions).toMatchObject([{ periodStart: 1, periodEnd: 3, startTime: '09:00', endTime: '13:50' }]);
  });

  test.each(['〃', '"', '″', '상동'])('continues an exam through the ditto mark %s', (dittoMark) => {
    const timetable = parseRows([
      HEADER,
      [FIRST_LABEL, '기말고사'],
      [SECOND_LABEL, dittoMark],
      [THIRD_LABEL, dittoMark],
    ]);

    expect(describeSessions(timetable)).toEqual(['03-09 1-3 기말고사']);
  });

  test('keeps an exam that repeats after a free period as two exams', () => {
    const timetable = parseRows([HEADER, [FIRST_LABEL, '기말고사'], [SECOND_LABEL], [THIRD_LABEL, '기말고사']]);

    expect(describeSessions(timetable)).toEqual(['03-09 1-1 기말고사', '03-09 3-3 기말고사']);
  });
});
