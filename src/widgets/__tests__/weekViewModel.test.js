import { createWidgetData } from '../../../test/widgets/widgetData';
import { createWidgetContext } from '../viewModels/context';
import { buildWeekViewModel } from '../viewModels/week';

const MONDAY = '2026-03-09';
const SUNDAY = '2026-03-15';
const MIDTERM = { date: '2026-03-20', title: 'Midterm', kind: 'exam' };

function buildViewModel(sessions, date, options = { isRedrawnDaily: true }) {
  return buildWeekViewModel(createWidgetContext(createWidgetData(sessions)), new Date(`${date}T08:00`), options);
}

test('shows and opens the next week on a Sunday with no session', () => {
  expect(buildViewModel([{ date: MONDAY }, MIDTERM], SUNDAY)).toMatchObject({
    title: 'Next week',
    dateRange: '3/16–3/22',
    url: 'blockbell://week/2026-03-16',
  });
});

test('stays on the current week on a Sunday with a session', () => {
  expect(buildViewModel([{ date: SUNDAY }, MIDTERM], SUNDAY)).toMatchObject({ title: 'Week 1', dateRange: '3/9–3/15' });
});

test('marks only the column of today', () => {
  const { days } = buildViewModel([{ date: MONDAY }], '2026-03-11').grid;

  expect(days.filter((day) => day.isToday)).toMatchObject([{ weekday: 'Wed', day: '11' }]);
});

test('is the same on each day of the displayed week when it is not redrawn daily', () => {
  const [sunday, friday] = [SUNDAY, '2026-03-20'].map((date) =>
    buildViewModel([{ date: MONDAY }, MIDTERM], date, { isRedrawnDaily: false }),
  );

  expect(sunday).toEqual(friday);
});

test('divides a column between parallel sessions', () => {
  const { cells } = buildViewModel([{ date: MONDAY }, { date: MONDAY }], MONDAY).grid;

  expect(cells).toMatchObject([
    { left: 0, right: 125 },
    { left: 125, right: 250 },
  ]);
});

test('leaves a gap at lunch', () => {
  const sessions = [
    { date: MONDAY, periodEnd: 4 },
    { date: MONDAY, periodStart: 5, periodEnd: 8 },
  ];

  expect(buildViewModel(sessions, MONDAY).grid.cells).toMatchObject([
    { top: 0, bottom: 491 },
    { top: 509, bottom: 1000 },
  ]);
});

test('cells of one kind and color share a style', () => {
  const sessions = ['lecture', 'pbl', 'lecture'].map((kind, index) => ({ date: MONDAY, periodStart: index + 1, kind }));

  expect(buildViewModel(sessions, MONDAY).grid.cells.map((cell) => cell.styleIndex)).toEqual([0, 1, 0]);
});

test('contains no professor name', () => {
  expect(JSON.stringify(buildViewModel([{ date: MONDAY, professor: 'Kim' }], MONDAY))).not.toContain('Kim');
});

test('the accessibility label reads the week, its exams and the countdown', () => {
  expect(buildViewModel([{ date: '2026-03-16' }, MIDTERM], '2026-03-16').accessibilityLabel).toBe(
    'Week 1, 3/16–3/22, 1 class, Friday Midterm, Midterm, in 4 days',
  );
});
