import { screen } from '@testing-library/react-native';
import {
  createServices,
  failServiceMethod,
  importCells,
  launchApp,
  launchWithCells,
  listReminderTimes,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
} from './appDriver';

const CELLS = [{ date: '2026-03-13', text: 'Pharmacology exam' }];
const UNREADABLE_TITLE = 'Your timetable could not be opened.';

test('opens the stored timetable after a relaunch', async () => {
  await relaunchApp(await launchWithCells(CELLS));

  expect(screen.getByRole('button', { name: 'Pharmacology exam D-4' })).toBeOnTheScreen();
});

test('keeps the splash screen and renders no Welcome while stored data loads', async () => {
  const services = createServices();
  jest.spyOn(services.keyValueStore, 'getItem').mockReturnValue(new Promise(() => {}));
  const hideSplashScreen = jest.spyOn(services.splashScreen, 'hide');

  await launchApp(services);

  expect(hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Choose file' })).toBeNull();
});

test('hides the splash screen after stored data is loaded', async () => {
  const services = createServices();
  const hideSplashScreen = jest.spyOn(services.splashScreen, 'hide');

  await launchApp(services);

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('keeps stored data, reminders and widgets when a read fails', async () => {
  const services = await launchWithCells(CELLS);
  const storedValues = services.keyValueStore.getAllValues();
  failServiceMethod(services.keyValueStore, 'getItem');

  await relaunchApp(services);

  expect(screen.getByText(UNREADABLE_TITLE)).toBeOnTheScreen();
  expect(services.keyValueStore.getAllValues()).toEqual(storedValues);
  expect(await listReminderTimes(services)).toEqual(['2026-03-12 20:00']);
  expect(services.widgetStore.getSnapshot().nextExam.daysLeft).toBe(4);
});

test('opens the timetable when the retry of a failed read succeeds', async () => {
  const services = await launchWithCells(CELLS);
  const getItem = failServiceMethod(services.keyValueStore, 'getItem');
  await relaunchApp(services);

  getItem.mockRestore();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Pharmacology exam D-4' })).toBeOnTheScreen();
});

test.each(['timetable', 'professorColors'])(
  'a re-import recovers from a corrupt %s value and keeps the settings',
  async (name) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const services = await launchWithCells(CELLS);
    await openTab('Settings');
    await pressControl('radio', 'Large');
    await services.keyValueStore.setItem(`blockbell:v1:${name}`, '{"truncated');
    await relaunchApp(services);

    await importCells(services, CELLS);
    await relaunchApp(services);

    await openTab('Settings');
    expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  },
);

test('recovers from a render error with "Try again"', async () => {
  const services = await launchWithCells(CELLS);
  const logConsoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderPager = jest.spyOn(services, 'Pager').mockImplementation(() => {
    throw new Error('Pager failed to render');
  });
  await relaunchApp(services);
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen();

  renderPager.mockRestore();
  logConsoleError.mockRestore();
  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
});
