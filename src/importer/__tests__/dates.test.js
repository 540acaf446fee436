import { createSheet, createWeekRows, listDates, parseRows, TODAY } from '../../../test/importer/sheets';
import { parseSheets } from '../parseSheets';

describe('text dates', () => {
  test.each([
    '3/10(화)',
    '3/10',
    '03.10 (화)',
    '3-10',
    '3. 10.(화)',
    '3/10 화',
    '화 3/10',
    '화(3/10)',
    '화요일\n3월 10일',
    '3월 10일',
    '03월10일 화요일',
    '2026년 3월 10일 (화)',
    '26년 3월 10일',
    '2026-03-10',
    '2026/3/10',
    '2026. 3. 10.',
    '20260310',
    '2026-03-10 00:00:00',
    'Tue 3/10',
    'Mar 10',
    'MAR. 10',
    'Tuesday, March 10th, 2026',
    '10-Mar',
    '10-Mar-26',
    'Tue 10 March 2026',
    '3/10/2026',
    '3/10\r\n(화)',
    '(3/10)',
    '３／１０（화）',
    ' 3 / 10\u00a0( 화 ) ',
    '3월 10일(화)'.normalize('NFD'),
  ])('reads %j', (text) => {
    expect(listDates(parseRows(createWeekRows([text])))).toEqual(['2026-03-10']);
  });

  test.each([
    ['4/6', '4/7'],
    ['6/4', '7/4'],
    ['06.04.2026', '07.04.2026'],
    ['4/6/26', '4/7/26'],
    ['6/4/26', '7/4/26'],
    ['26.04.06', '26.04.07'],
    ['4월 6일', '7일'],
    ['4/6(월)', '7(화)'],
  ])('reads %s and %s as consecutive days', (...dates) => {
    expect(listDates(parseRows(createWeekRows(dates)))).toEqual(['2026-04-06', '2026-04-07']);
  });

  test('advances the month of a day number that follows the end of a month', () => {
    expect(listDates(parseRows(createWeekRows(['3월 31일', '1일'])))).toEqual(['2026-03-31', '2026-04-01']);
  });

  test('reads a single date in the field order of the other weeks', () => {
    expect(parseRows(createWeekRows(['30/3', '31/3'], ['6/4'])).termEnd).toBe('2026-04-06');
  });

  test.each(['2/29', '2/30'])('reports the sessions under %s of 2026 as having no date', (text) => {
    const { warnings } = parseRows(createWeekRows(['2026-02-27', '2026-02-28', text]));

    expect(warnings).toEqual([{ code: 'cellsWithoutDate', count: 1, addresses: ['D2'] }]);
  });
});

describe('year inference', () => {
  test.each([
    ['작성일: 2028. 2. 20.', '3/9', '2028-03-09'],
    ['Revised February 20, 2028', '3/9', '2028-03-09'],
    ['작성일: 2027-12-20', '3/9', '2028-03-09'],
    ['2028학년도 1학기', '3/9', '2028-03-09'],
    ['2028학년도 1학기', '2/21', '2028-02-21'],
    ['2028학년도 2학기', '1/8', '2029-01-08'],
    ['2028학년도', '2/5', '2029-02-05'],
    ['28-2학기', '9/4', '2028-09-04'],
    ['Spring 2028', '1/10', '2028-01-10'],
    ['Academic year 2027-28', '3/9', '2028-03-09'],
  ])('under the title %j reads %s as %s', (title, text, date) => {
    const timetable = parseRows([[title], ...createWeekRows([text])]);

    expect(timetable).toMatchObject({ termStart: date, warnings: [] });
  });

  test('prefers a full date to a title of another year, and warns', () => {
    const { warnings } = parseRows([['2027학년도', '작성일 2028-02-20'], ...createWeekRows(['3/9'])]);

    expect(warnings).toEqual([{ code: 'yearAssumed', year: 2028 }]);
  });

  test('takes the year from the sheet name', () => {
    expect(parseRows(createWeekRows(['3/9']), { name: '2028학년도' }).termStart).toBe('2028-03-09');
  });

  test('takes the year from a sheet with no grid', () => {
    const sheets = [createSheet([['2028학년도 수업 안내']]), createSheet(createWeekRows(['3/9']))];

    expect(parseSheets(sheets, { today: TODAY }).termStart).toBe('2028-03-09');
  });

  test("takes the year from another week's header", () => {
    expect(listDates(parseRows(createWeekRows(['2028-03-09'], ['9/4'])))).toEqual(['2028-03-09', '2028-09-04']);
  });

  test.each([
    ['3/2', '2026-03-02'],
    ['1/11', '2027-01-11'],
  ])('reads %s as %s on a sheet that follows November and repeats the title 2026', (text, date) => {
    const sheets = ['11/2', text].map((header) => createSheet([['2026년 시간표'], ...createWeekRows([header])]));

    expect(listDates(parseSheets(sheets, { today: TODAY }))).toContain(date);
  });

  test('takes no year from the text of a session', () => {
    expect(
      parseRows([
        ['', '3/9'],
        ['1교시', '2019년 진료 지침'],
      ]).termStart,
    ).toBe('2026-03-09');
  });

  test.each(['Class of 2029', '2024학번 시간표', '의학관 2031호'])('takes no year from the title %j', (title) => {
    expect(parseRows([[title], ...createWeekRows(['3/9'])]).termStart).toBe('2026-03-09');
  });

  test('assumes the current year and warns when the file states none', () => {
    expect(parseRows(createWeekRows(['9/7'])).warnings).toEqual([{ code: 'yearAssumed', year: 2026 }]);
  });

  test.each([
    ['in one header', [['12/31', '1/1']], ['2026-12-31', '2027-01-01']],
    ['between weeks', [['12/28'], ['1/4']], ['2026-12-28', '2027-01-04']],
    ['over a vacation', [['12/14'], ['2/15']], ['2026-12-14', '2027-02-15']],
  ])('advances the year after December %s', (_, headers, expected) => {
    expect(listDates(parseRows(createWeekRows(...headers), { today: '2026-12-01' }))).toEqual(expected);
  });

  test('starts in the previous year when that puts today inside the term', () => {
    const timetable = parseRows(createWeekRows(['12/28'], ['1/8']), { today: '2027-01-05' });

    expect(timetable.termStart).toBe('2026-12-28');
  });

  test.each([
    ['beside the dates', createWeekRows(['3/8(월)', '3/9(화)'])],
    ['in their own row', [['', 'Mon', 'Tue'], ...createWeekRows(['3/8', '3/9'])]],
    [
      'against an unrelated full date',
      [['학칙 개정 2014-03-01'], ['2027학년도'], ...createWeekRows(['3/8(월)', '3/9(화)'])],
    ],
    ['against the title', [['2026학년도'], ...createWeekRows(['3/8(월)', '3/9(화)'])]],
  ])('uses the nearest year that fits weekdays printed %s', (_, rows) => {
    expect(parseRows(rows)).toMatchObject({ termStart: '2027-03-08', warnings: [{ code: 'yearAssumed', year: 2027 }] });
  });
});

describe('mistyped dates', () => {
  test.each([
    ['a year early', '2025-03-10'],
    ['a year late', '2027-03-10'],
    ['in another month', '2026-04-10'],
    ['a number that lost its last zero', '3.1'],
  ])('corrects a date that is %s', (_, text) => {
    const timetable = parseRows(createWeekRows(['2026-03-09', text, '2026-03-11']));

    expect(listDates(timetable)).toEqual(['2026-03-09', '2026-03-10', '2026-03-11']);
    expect(timetable.warnings).toEqual([{ code: 'dateCorrected', count: 1, addresses: ['C1'] }]);
  });

  test('corrects the year of a whole week by the adjacent weeks', () => {
    const rows = createWeekRows(['2026-03-09'], ['2025-03-16'], ['2026-03-23']);

    expect(listDates(parseRows(rows))).toEqual(['2026-03-09', '2026-03-16', '2026-03-23']);
  });

  test('corrects the year of a week by the weeks on adjacent sheets', () => {
    const sheets = ['2026-03-09', '2025-03-16', '2026-03-23'].map((date) => createSheet(createWeekRows([date])));

    expect(listDates(parseSheets(sheets, { today: TODAY }))).toEqual(['2026-03-09', '2026-03-16', '2026-03-23']);
  });

  test('corrects January dates that were typed in December, even when they are the majority', () => {
    const rows = createWeekRows(['2026-12-31', '2026-01-01', '2026-01-02']);

    expect(listDates(parseRows(rows, { today: '2026-12-20' }))).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });

  test('corrects the year of every date when the weekdays fit the current year', () => {
    const rows = [['', '월', '화'], ...createWeekRows(['2025-03-09', '2025-03-10'])];

    expect(listDates(parseRows(rows))).toEqual(['2026-03-09', '2026-03-10']);
  });

  test.each([
    ['first', ['2026-04-09', '2026-03-10', '2026-03-11', '2026-03-12']],
    ['last', ['2026-03-09', '2026-03-10', '2026-03-11', '2026-02-12']],
  ])("corrects the month of a week's %s date", (_, dates) => {
    expect(parseRows(createWeekRows(dates))).toMatchObject({
      termStart: '2026-03-09',
      termEnd: '2026-03-12',
      warnings: [{ code: 'dateCorrected', count: 1 }],
    });
  });

  test("corrects the year of every date when the title's year moves them off the weekend", () => {
    const rows = [['2026학년도 1학기'], ...createWeekRows(['2025-03-09', '2025-03-10'])];

    expect(parseRows(rows)).toMatchObject({ termStart: '2026-03-09', warnings: [{ code: 'dateCorrected' }] });
  });

  test("keeps this year's weekend date under last year's title", () => {
    const rows = [['2025학년도 1학기'], ...createWeekRows(['2026-03-13', '2026-03-14'])];

    expect(parseRows(rows)).toMatchObject({ termStart: '2026-03-13', warnings: [] });
  });

  test("keeps the dates of last year's file", () => {
    const timetable = parseRows([['', '월', '화'], ...createWeekRows(['2025-03-10', '2025-03-11'])]);

    expect(timetable).toMatchObject({ termStart: '2025-03-10', warnings: [] });
  });

  test.each([
    ['contradicts its weekday', '3/11(목)'],
    ['precedes its neighbor', '3/8'],
    ['repeats its neighbor', '3/10'],
    ['is a month from its neighbor', '4/11(수)'],
  ])('warns of a last date that %s', (_, text) => {
    const { warnings } = parseRows(createWeekRows(['2026-03-09', '2026-03-10', text]));

    expect(warnings).toEqual([{ code: 'dateConflict', count: 1, addresses: ['D1'] }]);
  });

  test('warns when two grids fill the same period of a date differently', () => {
    const { warnings } = parseRows([...createWeekRows(['2026-03-09']), ['', '2026-03-09'], ['1교시', '기말고사']]);

    expect(warnings).toEqual([{ code: 'dateConflict', count: 1, addresses: ['B3'] }]);
  });
});
