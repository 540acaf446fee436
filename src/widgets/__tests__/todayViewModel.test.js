import { createWidgetData } from '../../../test/widgets/widgetData';
import { createWidgetContext } from '../viewModels/context';
import { buildTodayViewModel } from '../viewModels/today';

const MONDAY = '2026-03-09';

/** At text size m, this list height holds four rows, or three rows and a footer. */
const OPTIONS = { listHeight: 117, marksRunning: true };

function buildViewModel(sessions, time, settings) {
  const context = createWidgetContext(createWidgetData(sessions, { settings }));
  return buildTodayViewModel(context, new Date(`${MONDAY}T${time}`), OPTIONS);
}

function createMondaySessions(sessionCount, examPeriods = []) {
  return Array.from({ length: sessionCount }, (_, index) => index + 1).map((period) => ({
    date: MONDAY,
    periodStart: period,
    title: `Period ${period}`,
    professor: 'Kim',
    kind: examPeriods.includes(period) ? 'exam' : 'lecture',
  }));
}

const listTitles = (viewModel) => viewModel.rows.map((row) => row.title);

test.each([
  ['09:49', ['Period 1', 'Period 2']],
  ['09:50', ['Period 2']],
])('at %s lists the unfinished sessions %j', (time, expectedTitles) => {
  expect(listTitles(buildViewModel(createMondaySessions(2), time))).toEqual(expectedTitles);
});

test.each([
  ['08:59', ['Kim', 'Kim']],
  ['09:00', ['Now', 'Kim']],
])('at %s the notes are %j', (time, expectedNotes) => {
  expect(buildViewModel(createMondaySessions(2), time).rows.map((row) => row.note)).toEqual(expectedNotes);
});

test('omits the professor everywhere when showProfessor is off', () => {
  const viewModel = buildViewModel(createMondaySessions(2), '08:00', { showProfessor: false });

  expect(JSON.stringify(viewModel)).not.toContain('Kim');
});

test('counts the finished classes of the day, and no exam', () => {
  expect(buildViewModel(createMondaySessions(4, [4]), '11:30').status).toBe('3 classes');
});

test.each([
  [4, undefined],
  [5, '+2 more · until 14:50'],
])('the footer of %d sessions is %s', (sessionCount, expectedFooter) => {
  expect(buildViewModel(createMondaySessions(sessionCount), '08:00').footer).toBe(expectedFooter);
});

test('the footer names the latest end time when a parallel session outlasts the last one', () => {
  const sessions = [{ date: MONDAY, periodEnd: 8 }, ...createMondaySessions(4)];

  expect(buildViewModel(sessions, '08:00').footer).toBe('+2 more · until 17:50');
});

test('gives a row to an exam at the end of a day that does not fit', () => {
  expect(listTitles(buildViewModel(createMondaySessions(9, [9]), '08:00'))).toEqual([
    'Period 1',
    'Period 2',
    'Period 9',
  ]);
});

test('the footer counts the exams that exceed the rows', () => {
  expect(buildViewModel(createMondaySessions(6, [2, 3, 4, 5, 6]), '08:00').footer).toBe('+3 more · incl. 2 exams');
});

test('skips a holiday when it lists the next class day', () => {
  const sessions = [{ date: MONDAY }, { date: '2026-03-10', kind: 'other' }, { date: '2026-03-11' }];

  expect(buildViewModel(sessions, '20:00').heading).toBe('Wednesday 3/11');
});

test('marks no session of a later day as running', () => {
  expect(buildViewModel([{ date: '2026-03-10', professor: 'Kim' }], '09:10').rows[0].note).toBe('Kim');
});

test('opens the week of the listed day', () => {
  expect(buildViewModel([{ date: MONDAY }, { date: '2026-03-17' }], '20:00').url).toBe('blockbell://week/2026-03-17');
});

test('reports the term as over when the last session ends', () => {
  expect(buildViewModel([{ date: MONDAY }], '09:50').message).toBe('The term is over.');
});

test('the accessibility label reads the day, the rows and the next exam', () => {
  const sessions = [...createMondaySessions(1), { date: '2026-03-13', title: 'Midterm', kind: 'exam' }];

  expect(buildViewModel(sessions, '08:00').accessibilityLabel).toBe(
    'Monday, 1 class, 09:00 Period 1 Kim, Midterm, in 4 days',
  );
});

test.each(['09:30', '23:00'])('at %s lists an exam with default times, with no time and no "Now" mark', (time) => {
  const { rows } = buildViewModel([{ date: MONDAY, kind: 'exam', title: 'Renal exam', hasDefaultTimes: true }], time);

  expect(rows).toEqual([{ time: '--:--', title: 'Renal exam', style: expect.any(Object) }]);
});
