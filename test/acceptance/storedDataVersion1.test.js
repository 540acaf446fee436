// storedDataVersion1.json is what release 1.0 stores. Never edit it: every later release must open it.
import { screen, within } from '@testing-library/react-native';
import { parseCalendarEvents } from '../parseCalendarEvents';
import { createServices, launchApp, listReminderTimes, openTab, pressButton } from './appDriver';
import STORED_VALUES from './storedDataVersion1.json';

async function launchWithStoredValues() {
  const services = createServices();
  for (const [key, value] of Object.entries(STORED_VALUES)) {
    await services.keyValueStore.setItem(key, JSON.stringify(value));
  }
  return launchApp(services);
}

test('opens the sessions with their professor colors', async () => {
  await launchWithStoredValues();

  const cell = screen.getByRole('button', { name: 'Monday, March 9, Periods 1–2, 해부학 실습, 홍길동, Practical' });
  expect(within(cell).getByTestId('session-surface')).toHaveStyle({ backgroundColor: '#C5D5ED' });
});

test('schedules the exam and the exam override at the stored reminder time', async () => {
  expect(await listReminderTimes(await launchWithStoredValues())).toEqual(['2026-03-10 21:30', '2026-03-12 21:30']);
});

test('opens the display settings', async () => {
  await launchWithStoredValues();

  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Show professor names' })).not.toBeChecked();
});

test('exports the stored calendar UID and revision', async () => {
  const { fileStore } = await launchWithStoredValues();

  await openTab('Exams');
  await pressButton('Export to calendar');

  expect(parseCalendarEvents(fileStore.readTextFile('exams.ics'))[1]).toMatchObject({
    uid: '0a9e6d42-33c8-4b7f-8e21-6c5d4b3a2f10-7@local',
    sequence: 1,
  });
});
