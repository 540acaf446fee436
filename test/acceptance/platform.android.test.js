import { fireEvent, screen } from '@testing-library/react-native';
import { openTimeDialog } from '../mocks/androidTimePicker';
import { launchWithCells, listReminderTimes, openTab, performEvent, pressButton } from './appDriver';

const CELLS = [{ date: '2026-03-13', text: 'Pharmacology exam' }];

test('a time from the system dialog moves the reminder', async () => {
  const services = await launchWithCells(CELLS);
  await openTab('Settings');
  openTimeDialog.mockResolvedValue({
    action: 'timeSetAction',
    timestamp: Date.parse('2026-01-15T21:30'),
    utcOffset: -300,
  });

  await pressButton('Time, 20:00');

  expect(await listReminderTimes(services)).toEqual(['2026-03-12 21:30']);
});

test('a dismissed time dialog changes nothing', async () => {
  const services = await launchWithCells(CELLS);
  await openTab('Settings');
  openTimeDialog.mockResolvedValue({ action: 'dismissedAction' });

  await pressButton('Time, 20:00');

  expect(await listReminderTimes(services)).toEqual(['2026-03-12 20:00']);
});

test('the back button closes a sheet and keeps its screen', async () => {
  await launchWithCells(CELLS);
  await openTab('Exams');
  await pressButton(/^Pharmacology exam/);

  await performEvent(() => fireEvent(screen.getByRole('button', { name: 'Close' }), 'requestClose'));

  expect(screen.queryByText('Original cell text')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
});

test('Exams has no hint for Apple Calendar', async () => {
  await launchWithCells(CELLS);

  await openTab('Exams');

  expect(screen.queryByText(/Apple Calendar/)).toBeNull();
});
