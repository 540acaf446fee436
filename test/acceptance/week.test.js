import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createServices,
  failServiceMethod,
  launchWithCells,
  performEvent,
  pressButton,
  setClock,
  swipeWeeks,
} from './appDriver';

const RAW_TEXT = 'Thorax  dissection lab\n(Dr. Han)\nRoom B104';
const CELLS = [
  { date: '2026-03-02', text: 'Orientation' },
  { date: '2026-03-09', periodStart: 5, periodEnd: 7, text: RAW_TEXT },
  { date: '2026-03-13', text: 'Pharmacology exam' },
  { date: '2026-03-23', text: 'Renal physiology' },
];
const AD = { title: 'Anatomy atlas', body: 'Student discount' };

describe('the displayed week', () => {
  test.each([
    ['2026-01-05T09:00', 'Week 1 · 3/2–3/8'],
    ['2026-03-15T23:00', 'Week 2 · 3/9–3/15'],
    ['2026-07-01T09:00', 'Week 4 · 3/23–3/29'],
  ])('at %s is %s', async (now, expectedLabel) => {
    setClock(now);

    await launchWithCells(CELLS);

    expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
  });

  test.each([
    ['2026-01-05T09:00', /^The term starts on Mar 2, 2026/],
    ['2026-07-01T09:00', /^The term ended on/],
  ])('at %s has the notice %s', async (now, expectedNotice) => {
    setClock(now);

    await launchWithCells(CELLS);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('changes on a swipe', async () => {
    await launchWithCells(CELLS);

    await swipeWeeks(-1);

    expect(screen.getByRole('heading', { name: 'Week 1 · 3/2–3/8' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Orientation/ })).toBeOnTheScreen();
  });

  test('says so when it is empty', async () => {
    await launchWithCells(CELLS);

    await swipeWeeks(1);

    expect(screen.getByText('No classes this week')).toBeOnTheScreen();
  });

  test('changes on a tap in the week strip', async () => {
    await launchWithCells(CELLS);

    await pressButton('Week 4');

    expect(screen.getByRole('button', { name: /Renal physiology/ })).toBeOnTheScreen();
  });

  test('returns to the current one with "This week"', async () => {
    await launchWithCells(CELLS);
    await pressButton('Week 4');

    await pressButton('This week');

    expect(screen.getByRole('button', { name: 'Week 2, has an exam' })).toBeSelected();
    expect(screen.queryByRole('button', { name: 'This week' })).toBeNull();
  });

  test('follows today when the app returns to the foreground in a later week', async () => {
    const services = await launchWithCells(CELLS);

    setClock('2026-03-23T08:00');
    await performEvent(services.appState.enterForeground);

    expect(screen.getByRole('heading', { name: 'Monday, March 23' })).toBeSelected();
  });
});

describe('the countdown chip', () => {
  test.each([
    ['2026-03-09T10:20', 'D-4'],
    ['2026-03-13T22:00', 'D-day'],
  ])('at %s shows %s', async (now, expectedCountdown) => {
    setClock(now);

    await launchWithCells(CELLS);

    expect(screen.getByRole('button', { name: `Pharmacology exam ${expectedCountdown}` })).toBeOnTheScreen();
  });

  test('is hidden after the last exam', async () => {
    setClock('2026-03-14T00:00');

    await launchWithCells(CELLS);

    expect(screen.queryByText(/^D-/)).toBeNull();
  });

  test('changes at midnight while the app is open', async () => {
    setClock('2026-03-09T23:59');
    await launchWithCells(CELLS);

    await advanceClock(60_000);

    expect(screen.getByText('D-3')).toBeOnTheScreen();
  });

  test('opens Exams', async () => {
    await launchWithCells(CELLS);

    await pressButton('Pharmacology exam D-4');

    expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
  });
});

describe('Session Detail', () => {
  test('shows the date, periods, times, professor and exact cell text', async () => {
    await launchWithCells(CELLS);

    await pressButton('Monday, March 9, Periods 5–7, Thorax dissection lab, Dr. Han, Practical');

    expect(screen.getByText('Monday, March 9')).toBeOnTheScreen();
    expect(screen.getByText('Periods 5–7')).toBeOnTheScreen();
    expect(screen.getByText('14:00–16:50')).toBeOnTheScreen();
    expect(screen.getAllByText('Dr. Han')).toHaveLength(2);
    expect(screen.getByText(RAW_TEXT, { normalizer: (text) => text })).toHaveProp('selectable', true);
  });

  test('has no color shortcut for a session without a professor', async () => {
    await launchWithCells(CELLS);

    await pressButton(/Pharmacology exam, Exam$/);

    expect(screen.getByText('Original cell text')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Color this professor' })).toBeNull();
  });

  test('closes on a tap outside it', async () => {
    await launchWithCells(CELLS);
    await pressButton(/Thorax/);

    await pressButton('Close');

    expect(screen.queryByText('Original cell text')).toBeNull();
  });

  test.each(['Histology', 'Pathology'])('opens for the parallel session %s', async (title) => {
    await launchWithCells([
      { date: '2026-03-09', text: 'Histology' },
      { date: '2026-03-09', laneIndex: 1, text: 'Pathology' },
    ]);

    await pressButton(`Monday, March 9, Period 1, ${title}, Lecture`);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('the ad card', () => {
  test('shows a loaded ad', async () => {
    const services = createServices();
    jest.spyOn(services.adSlot, 'loadAd').mockResolvedValue(AD);

    await launchWithCells(CELLS, services);

    expect(screen.getByText('Anatomy atlas')).toBeOnTheScreen();
  });

  test('stays collapsed when the load fails', async () => {
    const services = createServices();
    failServiceMethod(services.adSlot, 'loadAd');

    await launchWithCells(CELLS, services);

    expect(screen.getByRole('button', { name: /Thorax/ })).toBeOnTheScreen();
    expect(screen.queryByText('Ad')).toBeNull();
  });

  test('neither delays the grid nor appears when the load is slow', async () => {
    const services = createServices();
    jest
      .spyOn(services.adSlot, 'loadAd')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 10_000, AD)));
    await launchWithCells(CELLS, services);
    expect(screen.getByRole('button', { name: /Thorax/ })).toBeOnTheScreen();

    await advanceClock(10_000);

    expect(screen.queryByText('Anatomy atlas')).toBeNull();
  });
});
