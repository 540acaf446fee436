import { parseRows } from '../../../test/importer/sheets';

const HEADER = ['', '2026-03-09', '2026-03-10'];
const NEXT_HEADER = ['', '2026-03-16', '2026-03-17'];

function createPeriodRows(labels) {
  return labels.map((label) => [label, '생리학']);
}

function describePeriods(rows, options) {
  return parseRows(rows, options).periods.map(({ period, startTime, endTime }) => `${period} ${startTime}-${endTime}`);
}

describe('period labels', () => {
  test.each([
    '2교시 13:30-14:20',
    '2교시\n(13:30~14:20)',
    '제 2 교시 13 : 30 ∼ 14 : 20',
    '2(13:30-14:20)',
    '2. 13:30-14:20',
    'Period 2 13:30–14:20',
    '2nd PERIOD 1:30-2:20 p.m.',
    'P2 1:30 PM to 2:20 PM',
    '②1:30-2:20',
    '２교시 １３：３０～１４：２０',
    '2교시 오후 1시 30분~2시 20분',
    '13:30-14:20 (2교시)',
    '2교시 1330-1420',
    '2교시 13:30-14:20 (50분)',
    '2교시 13.30-14.20',
    '2-3교시 13:30-14:20',
  ])('reads %j', (label) => {
    expect(describePeriods([HEADER, [label, '생리학']])).toEqual(['2 13:30-14:20']);
  });

  test.each([
    ['one column', ['08:30-09:20', ''], ['09:30-10:20', '']],
    ['two columns', ['08:30', '09:20'], ['09:30', '10:20']],
  ])('reads times from %s after the numbers', (_, firstTimes, secondTimes) => {
    const rows = [
      ['', '', ...HEADER],
      [0, ...firstTimes, '생리학'],
      [1, ...secondTimes],
    ];

    expect(describePeriods(rows)).toEqual(['0 08:30-09:20', '1 09:30-10:20']);
  });

  test('reads the times of a merged number from its two rows', () => {
    const rows = [
      ['', ...HEADER],
      ['1교시', '08:30', '생리학'],
      ['', '09:20'],
    ];

    expect(describePeriods(rows, { merges: ['A2:A3'] })).toEqual(['1 08:30-09:20']);
  });

  test.each([
    ['numbers time ranges in order', ['9~10시', '10~11시'], ['1 09:00-10:00', '2 10:00-11:00']],
    [
      'reads 12-hour times after the morning as afternoon',
      ['12:30-1:20', '6:30-7:20'],
      ['1 12:30-13:20', '2 18:30-19:20'],
    ],
    ['ends a period with no end time at the next start', ['09:00', '10:30'], ['1 09:00-10:30', '2 10:30-12:00']],
    [
      'renumbers a repeated number with a later time',
      ['1(09:00-09:50)', '1(13:00-13:50)'],
      ['1 09:00-09:50', '2 13:00-13:50'],
    ],
    [
      'keeps a morning time that follows a mistyped time',
      ['1교시 19:00-19:50', '2교시 10:00-10:50'],
      ['1 19:00-19:50', '2 10:00-10:50'],
    ],
    ['ignores an end time before the start time', ['1교시 10:00-09:50'], ['1 10:00-11:00']],
  ])('%s', (_, labels, expected) => {
    expect(describePeriods([HEADER, ...createPeriodRows(labels)])).toEqual(expected);
  });

  test("reads an unnumbered row with the times of another grid's period as that period", () => {
    const firstGrid = [HEADER, ['1(09:00-09:50)'], ['2(10:00-10:50)']];

    const { sessions } = parseRows([...firstGrid, NEXT_HEADER, ['09:00-09:50', '생리학'], ['2(10:00-10:50)']]);

    expect(sessions).toMatchObject([{ date: '2026-03-16', periodStart: 1 }]);
  });
});

describe('period times', () => {
  test('gives each week the times of its own grid', () => {
    const { periods } = parseRows([HEADER, ['1교시 08:30-09:20', '생리학'], NEXT_HEADER, ['1교시 09:10-10:00']]);

    expect(periods).toEqual([
      { weekIndex: 0, period: 1, startTime: '08:30', endTime: '09:20' },
      { weekIndex: 1, period: 1, startTime: '09:10', endTime: '10:00' },
    ]);
  });

  test.each([
    ['an earlier', '1교시 08:30-09:20', '1교시'],
    ['a later', '1교시', '1교시 08:30-09:20'],
  ])('borrows missing times from %s grid', (_, firstLabel, secondLabel) => {
    const rows = [HEADER, [firstLabel, '생리학'], NEXT_HEADER, [secondLabel]];

    expect(describePeriods(rows)).toEqual(['1 08:30-09:20', '1 08:30-09:20']);
  });

  test('starts at 09:00 and adds 60 minutes for each period when the file has no times', () => {
    expect(describePeriods([HEADER, ...createPeriodRows(['①', '②'])])).toEqual(['1 09:00-10:00', '2 10:00-11:00']);
  });

  test('counts each period with default times once', () => {
    const { warnings } = parseRows([HEADER, ...createPeriodRows([1, 2]), NEXT_HEADER, ...createPeriodRows([1, 2])]);

    expect(warnings).toEqual([{ code: 'periodTimesMissing', count: 2 }]);
  });

  test('keeps default times before midnight', () => {
    const rows = [HEADER, ...createPeriodRows(['15교시', '16교시'])];

    expect(describePeriods(rows)).toEqual(['15 23:00-23:59', '16 23:58-23:59']);
  });

  test.each([
    ['(13:30) 기말고사', '13:30', '13:50'],
    ['13:30\n기말고사', '13:30', '13:50'],
    ['(1:30) 기말고사', '13:30', '13:50'],
    ['오후 1시 30분 기말고사', '13:30', '13:50'],
    ['13:10~15:00 기말고사', '13:10', '15:00'],
    ['(14:00) 기말고사', '14:00', '14:50'],
  ])('reads %j in a period of 13:00-13:50 as %s-%s', (text, startTime, endTime) => {
    const { sessions } = parseRows([HEADER, ['5교시 13:00-13:50', text]]);

    expect(sessions).toMatchObject([{ title: '기말고사', startTime, endTime }]);
  });
});
