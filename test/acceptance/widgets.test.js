import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  createServices,
  failServiceMethod,
  launchApp,
  launchWithCells,
  listReminderTimes,
  openTab,
  performEvent,
  pressButton,
  pressControl,
  relaunchApp,
  setClock,
  swipeWeeks,
} from './appDriver';

const CELLS = [
  { date: '2026-03-09', text: 'Anatomy\n(Dr. Kim)' },
  { date: '2026-03-20', text: 'Pharmacology exam' },
];

function openUrlWarm(services, url) {
  return performEvent(() => services.linking.openUrl(url));
}

function openUrlCold(services, url) {
  jest.spyOn(services.linking, 'getInitialUrl').mockResolvedValue(url);
  return relaunchApp(services);
}

describe('the widgets refresh', () => {
  test('after an import', async () => {
    const { widgetStore } = await launchWithCells(CELLS);

    expect(widgetStore.getSnapshot()).toMatchObject({ today: [{ title: 'Anatomy' }], nextExam: { daysLeft: 11 } });
  });

  test('after a settings change', async () => {
    const { widgetStore } = await launchWithCells(CELLS);
    await openTab('Settings');

    await pressControl('radio', 'Large');

    expect(widgetStore.getWidgetData().settings.textSize).toBe('l');
  });

  test('after a color change', async () => {
    const { widgetStore } = await launchWithCells(CELLS);
    await pressButton(/Anatomy/);
    await pressButton('Color this professor');

    await pressControl('radio', 'Blue');

    expect(widgetStore.getWidgetData().professorColors).toEqual([{ professor: 'Dr. Kim', colorHex: '#2F6FD0' }]);
  });

  test('on a return to the foreground', async () => {
    const services = await launchWithCells(CELLS);
    const publishWidgets = jest.spyOn(services.widgetStore, 'publish');

    await performEvent(services.appState.enterForeground);

    expect(publishWidgets).toHaveBeenCalledTimes(1);
  });

  test('at midnight', async () => {
    setClock('2026-03-09T23:59');
    const { widgetStore } = await launchWithCells(CELLS);

    await advanceClock(60_000);

    expect(widgetStore.getSnapshot().nextExam.daysLeft).toBe(10);
  });
});

test('a widget failure is logged and breaks neither the import nor the reminders', async () => {
  const services = createServices();
  failServiceMethod(services.widgetStore, 'publish');

  await launchWithCells(CELLS, services);

  expect(console.warn).toHaveBeenCalledWith('updateWidgets failed', new Error('publish failed'));
  expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
  expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
});

describe.each([
  ['warm', openUrlWarm],
  ['cold', openUrlCold],
])('a widget tap on a %s start', (_name, openUrl) => {
  test('opens Exams', async () => {
    await openUrl(await launchWithCells(CELLS), 'blockbell://exams');

    expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
  });

  test('opens the week of its date', async () => {
    await openUrl(await launchWithCells(CELLS), 'blockbell://week/2026-03-16');

    expect(screen.getByRole('heading', { name: 'Week 2 · 3/16–3/22' })).toBeOnTheScreen();
  });

  test('opens Welcome when there is no timetable', async () => {
    await openUrl(await launchApp(), 'blockbell://exams');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});

test('a week link that Android replays in a later week opens the current week', async () => {
  const services = await launchWithCells(CELLS);
  setClock('2026-03-17T09:00');

  await openUrlCold(services, 'blockbell://week/2026-03-09');

  expect(screen.getByRole('heading', { name: 'Week 2 · 3/16–3/22' })).toBeOnTheScreen();
});

test('a repeated tap on the same widget returns to its week', async () => {
  const services = await launchWithCells(CELLS);
  await openUrlWarm(services, 'blockbell://week/2026-03-09');
  await swipeWeeks(1);

  await openUrlWarm(services, 'blockbell://week/2026-03-09');

  expect(screen.getByRole('heading', { name: 'Week 1 · 3/9–3/15' })).toBeOnTheScreen();
});

test('a widget tap closes a screen that covers the tabs', async () => {
  const services = await launchWithCells(CELLS);
  await openTab('Settings');
  await pressButton(/^About/);

  await openUrlWarm(services, 'blockbell://week');

  expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
  expect(screen.queryByText('Font licenses', { includeHiddenElements: true })).toBeNull();
});
