// Drives the whole app through its screens, with fake services and fake timers. Import this before any app module.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { clock } from '../../src/services/clock';
import { TimePicker } from '../../src/services/TimePicker';
import { getLocalDate, getLocalTime } from '../../src/timetable/dates';
import { createGridSheet } from '../factories/gridSheet';
import { writeWorkbook } from '../factories/workbook';
import { createFakeServices } from '../fakes/services';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const ANIMATION_MILLISECONDS = 600;

// React Native's Jest preset reports a system text scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-09T10:20') });
});

afterEach(() => {
  jest.useRealTimers();
});

/** `localDateTime` is 'YYYY-MM-DDTHH:mm'. No timer fires, as when the app is in the background. */
export function setClock(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
}

export function advanceClock(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `event`, then the promises and the animations that follow from it. */
export async function performEvent(event) {
  await act(async () => {
    event();
  });
  await advanceClock(ANIMATION_MILLISECONDS);
  await advanceClock(ANIMATION_MILLISECONDS);
}

export function createServices(language = 'en') {
  return { ...createFakeServices({ clock, language }), TimePicker };
}

export async function launchApp(services = createServices()) {
  render(<App services={services} />);
  await performEvent(() => {});
  return services;
}

export function closeApp() {
  screen.unmount();
}

export function relaunchApp(services) {
  closeApp();
  return launchApp(services);
}

/** Presses the topmost control: a sheet's controls come after those of the screen below it. */
export function pressControl(role, name) {
  return performEvent(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export function swipeWeeks(pageOffset) {
  return performEvent(() => fireEvent(screen.getByTestId('pager'), 'swipe', pageOffset));
}

export function createFile(services, cells, name = 'timetable.xlsx') {
  return services.fileStore.addExternalFile(name, writeWorkbook([createGridSheet(cells)]));
}

/** Opens Import Review for `file` through the picker, from Welcome or from Settings. */
export async function reviewFile(services, file) {
  jest.spyOn(services.filePicker, 'pickFile').mockResolvedValueOnce(file);
  if (screen.queryByRole('tab', { name: 'Settings' })) await openTab('Settings');
  await pressButton(/^(Choose file|Choose another file|Re-import file)/);
}

export function reviewCells(services, cells) {
  return reviewFile(services, createFile(services, cells));
}

export async function importCells(services, cells) {
  await reviewCells(services, cells);
  await pressButton('Use this schedule');
}

export async function launchWithCells(cells, services = createServices()) {
  await launchApp(services);
  await importCells(services, cells);
  return services;
}

/** Makes a service method reject until `mockRestore`, and silences the warning that the app logs for it. */
export function failServiceMethod(service, methodName) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

/** Returns the pending reminders' local times as 'YYYY-MM-DD HH:mm'. */
export async function listReminderTimes({ notifier }) {
  const reminders = await notifier.listPending();
  return reminders.map(({ fireAt }) => `${getLocalDate(fireAt)} ${getLocalTime(fireAt)}`);
}
