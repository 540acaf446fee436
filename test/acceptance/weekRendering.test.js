import { fireEvent, screen } from '@testing-library/react-native';
import { SessionCell } from '../../src/components/week/SessionCell';
import { addDays } from '../../src/timetable/dates';
import { advanceClock, launchWithCells, pressButton, setClock, swipeWeeks } from './appDriver';

// Wraps the real component to count its renders.
jest.mock('../../src/components/week/SessionCell', () => ({
  SessionCell: jest.fn(jest.requireActual('../../src/components/week/SessionCell').SessionCell),
}));

const FORTY_WEEK_CELLS = Array.from({ length: 40 }, (_, weekIndex) => ({
  date: addDays('2026-01-05', weekIndex * 7),
  text: 'Anatomy',
}));

async function launchAndResetRenderCount() {
  await launchWithCells(FORTY_WEEK_CELLS);
  SessionCell.mockClear();
}

function listRenderedDates() {
  return SessionCell.mock.calls.map(([props]) => props.session.date);
}

test('mounts three week grids for a 40-week term', async () => {
  await launchWithCells(FORTY_WEEK_CELLS);

  expect(screen.getAllByTestId('week-grid', { includeHiddenElements: true })).toHaveLength(3);
});

test('a swipe renders only the cells of the new neighbor week', async () => {
  await launchAndResetRenderCount();

  await swipeWeeks(1);

  expect(listRenderedDates()).toEqual(['2026-03-23']);
});

test('a clock tick moves the current time line and renders no cell', async () => {
  setClock('2026-03-09T08:59');
  await launchAndResetRenderCount();
  expect(screen.queryByTestId('current-time-line')).toBeNull();

  await advanceClock(60_000);

  expect(screen.getByTestId('current-time-line')).toBeOnTheScreen();
  expect(listRenderedDates()).toEqual([]);
});

test('midnight renders no cell', async () => {
  setClock('2026-03-09T23:59');
  await launchAndResetRenderCount();

  await advanceClock(60_000);

  expect(listRenderedDates()).toEqual([]);
});

test('opening Session Detail renders no cell', async () => {
  await launchAndResetRenderCount();

  await pressButton(/Anatomy/);

  expect(listRenderedDates()).toEqual([]);
});

test('covering and uncovering the screen renders no cell', async () => {
  await launchAndResetRenderCount();

  fireEvent(screen.getByTestId('pager'), 'layout', { nativeEvent: { layout: { width: 0, height: 0 } } });
  fireEvent(screen.getByTestId('pager'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  expect(listRenderedDates()).toEqual([]);
});
