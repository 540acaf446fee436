import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '../../src/timetable/dates';
import {
  closeApp,
  createServices,
  importCells,
  launchApp,
  launchWithCells,
  listReminderTimes,
  openTab,
  performEvent,
  pressButton,
  pressControl,
  relaunchApp,
  setClock,
  advanceClock,
} from './appDriver';

const EXAM = { date: '2026-03-20', text: 'Pharmacology exam' };
const LATER_EXAM = { date: '2026-03-27', text: 'Renal exam' };
const SEVENTY_EXAMS = Array.from({ length: 70 }, (_, index) => ({
  date: addDays('2026-03-11', index),
  text: 'Daily exam',
}));

async function turnTimeWheel(time) {
  await pressButton(/^Time, /);
  const nativeEvent = { timestamp: new Date(`2026-01-15T${time}`).getTime() };
  await performEvent(() => fireEvent(screen.getByLabelText('Reminder time'), 'change', { nativeEvent }));
}

async function setReminderTime(time) {
  await turnTimeWheel(time);
  await pressButton('Done');
}

describe('scheduling', () => {
  test('sets one reminder for the evening before, and moves it on a re-import', async () => {
    const services = await launchWithCells([EXAM]);
    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);

    await importCells(services, [{ ...EXAM, date: '2026-03-22' }]);

    expect(await listReminderTimes(services)).toEqual(['2026-03-21 20:00']);
  });

  test('schedules the nearest 60 of 70 exam days', async () => {
    const reminderTimes = await listReminderTimes(await launchWithCells(SEVENTY_EXAMS));

    expect(reminderTimes).toHaveLength(60);
    expect([reminderTimes[0], reminderTimes[59]]).toEqual(['2026-03-10 20:00', '2026-05-08 20:00']);
  });

  test.each([
    ['launch', relaunchApp],
    ['return to the foreground', (services) => performEvent(services.appState.enterForeground)],
  ])('tops up the queue on %s', async (_name, resumeApp) => {
    const services = await launchWithCells(SEVENTY_EXAMS);
    setClock('2026-03-20T09:00');
    services.notifier.deliverDueReminders();

    await resumeApp(services);

    expect((await listReminderTimes(services)).at(-1)).toBe('2026-05-18 20:00');
  });

  test('skips the past reminder on an import at 21:00 on the evening before an exam', async () => {
    setClock('2026-03-19T21:00');

    const services = await launchWithCells([EXAM, LATER_EXAM]);

    expect(await listReminderTimes(services)).toEqual(['2026-03-26 20:00']);
  });

  test('keeps the undelivered 20:00 reminder on a launch at 20:10', async () => {
    const services = await launchWithCells([EXAM]);
    setClock('2026-03-19T20:10');

    await relaunchApp(services);

    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
  });

  test('cancels on launch a future reminder that belongs to no exam', async () => {
    const services = await launchWithCells([EXAM]);
    await services.notifier.schedule({ id: 'exam-2026-03-17', fireAt: new Date('2026-03-16T20:00') });

    await relaunchApp(services);

    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
  });

  test('schedules the other reminders when one fails', async () => {
    const services = await launchWithCells([EXAM, LATER_EXAM]);
    await services.notifier.cancelAll();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(services.notifier, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));

    await relaunchApp(services);

    expect(await listReminderTimes(services)).toEqual(['2026-03-26 20:00']);
  });
});

describe('settings', () => {
  test('turning reminders off cancels them, and turning them on restores them', async () => {
    const services = await launchWithCells([EXAM]);
    await openTab('Settings');

    await pressControl('switch', 'Reminders');
    expect(await listReminderTimes(services)).toEqual([]);

    await pressControl('switch', 'Reminders');
    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
  });

  test('the second of two quick time changes wins while the first is still being scheduled', async () => {
    const services = await launchWithCells([EXAM]);
    await openTab('Settings');
    jest
      .spyOn(services.notifier, 'cancelAll')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 20_000)));

    await setReminderTime('19:00');
    await setReminderTime('21:30');
    await advanceClock(20_000);

    expect(await listReminderTimes(services)).toEqual(['2026-03-19 21:30']);
  });

  test('closing the time picker without Done changes nothing', async () => {
    const services = await launchWithCells([EXAM]);
    await openTab('Settings');
    await turnTimeWheel('19:00');

    await pressButton('Close');

    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
  });
});

describe('permission', () => {
  async function launchWithDeniedPermission() {
    const services = createServices();
    services.notifier.setPermissionStatus('denied');
    return launchWithCells([EXAM], services);
  }

  test('is requested on the first import only', async () => {
    const services = createServices();
    const requestPermission = jest.spyOn(services.notifier, 'requestPermission');

    await launchWithCells([EXAM], services);
    await importCells(services, [LATER_EXAM]);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('when denied leaves the countdown working', async () => {
    await launchWithDeniedPermission();

    expect(screen.getByRole('button', { name: 'Pharmacology exam D-11' })).toBeOnTheScreen();
  });

  test('when denied links to the system settings', async () => {
    const services = await launchWithDeniedPermission();
    const openSettings = jest.spyOn(services.linking, 'openSettings');
    await openTab('Settings');

    await pressControl('link', 'Notifications are off in system settings. Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('when granted later removes the notice and schedules the reminders', async () => {
    const services = await launchWithDeniedPermission();
    await services.notifier.cancelAll();
    await openTab('Settings');

    services.notifier.setPermissionStatus('granted');
    await performEvent(services.appState.enterForeground);

    expect(screen.queryByText('Notifications are off in system settings')).toBeNull();
    expect(await listReminderTimes(services)).toEqual(['2026-03-19 20:00']);
  });

  test('when never answered can be requested from Settings', async () => {
    const services = await launchWithCells([EXAM]);
    services.notifier.setPermissionStatus('undetermined');
    await relaunchApp(services);
    await openTab('Settings');

    await pressControl('link', /Allow notifications$/);

    expect(await services.notifier.getPermissionStatus()).toBe('granted');
  });
});

describe('a tap on a reminder opens Exams', () => {
  test('from a warm start', async () => {
    const services = await launchWithCells([EXAM]);

    await performEvent(services.notifier.pressReminder);

    expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
  });

  test('from a cold start', async () => {
    const services = await launchWithCells([EXAM]);
    closeApp();

    services.notifier.pressReminder();
    await launchApp(services);

    expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
  });
});
