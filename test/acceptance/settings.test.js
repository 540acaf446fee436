import { screen } from '@testing-library/react-native';
import {
  failServiceMethod,
  launchWithCells,
  listReminderTimes,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  setClock,
} from './appDriver';

const CELLS = [
  { date: '2026-03-09', text: 'Shock\n(Dr. Kim)' },
  { date: '2026-03-13', text: 'Pharmacology exam' },
  { date: '2026-03-27', text: 'Renal exam' },
];

async function launchOnSettings() {
  const services = await launchWithCells(CELLS);
  await openTab('Settings');
  return services;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete all data');
}

test('turning professor names off hides them in the grid', async () => {
  await launchWithCells(CELLS);
  expect(screen.getByText('Dr. Kim')).toBeOnTheScreen();
  await openTab('Settings');

  await pressControl('switch', 'Show professor names');

  await openTab('Week');
  expect(screen.queryByText('Dr. Kim')).toBeNull();
});

test.each([
  ['Small', 10],
  ['Medium', 11],
  ['Large', 13],
])('text size %s gives cells a font size of %d', async (name, fontSize) => {
  await launchOnSettings();

  await pressControl('radio', name);

  await openTab('Week');
  expect(screen.getByText('Shock')).toHaveStyle({ fontSize });
});

test('a setting survives a relaunch', async () => {
  const services = await launchOnSettings();
  await pressControl('switch', 'Show professor names');

  await relaunchApp(services);

  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Show professor names' })).not.toBeChecked();
});

test('a failed write shows an error and leaves the setting unchanged', async () => {
  failServiceMethod((await launchOnSettings()).keyValueStore, 'setItem');

  await pressControl('radio', 'Large');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
});

test('About shows the version and the disclaimer', async () => {
  await launchOnSettings();

  await pressButton('About, 1.0.0');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/not made by any school or institution/)).toBeOnTheScreen();
});

describe('Contact', () => {
  test('opens the mail composer with the app version in the body', async () => {
    const composeMail = jest.spyOn((await launchOnSettings()).mailComposer, 'composeMail');

    await pressButton('Contact');

    expect(composeMail).toHaveBeenCalledWith({
      recipient: 'support@blockbell.example',
      subject: 'Blockbell feedback',
      body: '\n\nBlockbell 1.0.0',
    });
  });

  test('shows the address as selectable text when there is no mail app', async () => {
    failServiceMethod((await launchOnSettings()).mailComposer, 'composeMail');

    await pressButton('Contact');

    expect(screen.getByText('support@blockbell.example')).toHaveProp('selectable', true);
  });
});

describe('"Delete all data"', () => {
  test('returns to Welcome, clears the widgets and leaves no pending reminder', async () => {
    const services = await launchOnSettings();

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
    expect(services.widgetStore.getSnapshot()).toBeNull();
    expect(await listReminderTimes(services)).toEqual([]);
  });

  test('removes every key', async () => {
    const services = await launchWithCells(CELLS);
    await pressButton(/Shock/);
    await pressControl('switch', 'Exam');
    await pressButton('Color this professor');
    await pressControl('radio', 'Blue');
    await relaunchApp(services);
    await openTab('Settings');
    await pressControl('radio', 'Large');
    expect(Object.keys(services.keyValueStore.getAllValues())).toHaveLength(4);

    await deleteAllData();

    expect(services.keyValueStore.getAllValues()).toEqual({});
  });

  test('removes the spreadsheet copy and exams.ics', async () => {
    const services = await launchWithCells(CELLS);
    await openTab('Exams');
    await pressButton('Export to calendar');
    await openTab('Settings');

    await deleteAllData();

    expect(services.fileStore.listSandboxPaths()).toEqual([]);
  });

  test('removes a displayed reminder', async () => {
    const { notifier } = await launchOnSettings();
    setClock('2026-03-12T20:01');
    notifier.deliverDueReminders();
    expect(notifier.listDisplayed()).toHaveLength(1);

    await deleteAllData();

    expect(notifier.listDisplayed()).toEqual([]);
  });

  test('deletes nothing on Cancel', async () => {
    const services = await launchOnSettings();
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(Object.keys(services.keyValueStore.getAllValues())).toEqual(['blockbell:v1:timetable']);
  });

  test('reports a failure and stays on Settings', async () => {
    failServiceMethod((await launchOnSettings()).keyValueStore, 'multiRemove');

    await deleteAllData();

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be deleted/);
  });
});
