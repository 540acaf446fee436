import { createWidgetData } from '../../../test/widgets/widgetData';
import { createWidgetContext } from '../viewModels/context';
import { buildCountdownViewModel } from '../viewModels/countdown';

const MIDTERM = { date: '2026-03-13', title: 'Midterm', kind: 'exam' };

function buildViewModel(sessions, localTime) {
  return buildCountdownViewModel(createWidgetContext(createWidgetData(sessions)), new Date(localTime));
}

test('stays on D-day until the end of the exam date', () => {
  expect(buildViewModel([MIDTERM], '2026-03-13T23:59').exam).toEqual({
    title: 'Midterm',
    countdown: 'D-day',
    tone: 'examDay',
  });
});

test('moves to the following exam at midnight', () => {
  const sessions = [MIDTERM, { date: '2026-03-20', title: 'Final', kind: 'exam' }];

  expect(buildViewModel(sessions, '2026-03-14T00:00').exam).toEqual({
    title: 'Final',
    countdown: 'D-6',
    tone: 'inverse',
  });
});

test('counts only the other exams of the same date', () => {
  const sessions = [
    MIDTERM,
    { ...MIDTERM, periodStart: 3 },
    { ...MIDTERM, periodStart: 5 },
    { ...MIDTERM, date: '2026-03-14' },
  ];

  expect(buildViewModel(sessions, '2026-03-13T08:00').detail).toBe('09:00 · 2 more today');
});

test('shows only the date of an exam that has no start time', () => {
  expect(buildViewModel([{ ...MIDTERM, startTime: null }], '2026-03-09T08:00').detail).toBe('Fri 3/13');
});

test('does not call the exams finished in a timetable that has none', () => {
  expect(buildViewModel([{ date: '2026-03-13' }], '2026-03-09T08:00').message).toBe('No exams in this timetable.');
});

test('opens Exams when no exam is left', () => {
  expect(buildViewModel([MIDTERM], '2026-03-14T08:00').url).toBe('blockbell://exams');
});

test.each([
  ['2026-03-12T08:00', 'Midterm, tomorrow, Fri 3/13 · 09:00'],
  ['2026-03-13T08:00', 'Midterm, today, 09:00'],
])('the accessibility label at %s is "%s"', (localTime, expectedLabel) => {
  expect(buildViewModel([MIDTERM], localTime).accessibilityLabel).toBe(expectedLabel);
});

test('truncates a long title between code points', () => {
  const sessions = [{ ...MIDTERM, title: '🫀'.repeat(100) }];

  expect(buildViewModel(sessions, '2026-03-09T08:00').exam.title).toBe(`${'🫀'.repeat(29)}…`);
});
