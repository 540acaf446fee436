import { screen } from '@testing-library/react-native';
import { parseCalendarEvents } from '../parseCalendarEvents';
import {
  failServiceMethod,
  importCells,
  launchWithCells,
  listReminderTimes,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  reviewCells,
} from './appDriver';

const OSCE = { date: '2026-03-12', text: 'OSCE' };
const FALSE_EXAM = { date: '2026-03-12', text: 'Mock exam lab' };

async function toggleExamSwitch(cellName) {
  await pressButton(cellName);
  await pressControl('switch', 'Exam');
  await pressButton('Close');
}

async function launchWithOsceAsExam() {
  const services = await launchWithCells([OSCE]);
  await toggleExamSwitch(/OSCE, Lecture$/);
  return services;
}

describe('turning the Exam switch on', () => {
  test('updates the grid and the countdown', async () => {
    await launchWithOsceAsExam();

    expect(screen.getByRole('button', { name: /OSCE, Exam$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'OSCE D-3' })).toBeOnTheScreen();
  });

  test('schedules a reminder', async () => {
    expect(await listReminderTimes(await launchWithOsceAsExam())).toEqual(['2026-03-11 20:00']);
  });

  test('updates the widgets', async () => {
    const services = await launchWithOsceAsExam();

    expect(services.widgetStore.getSnapshot().nextExam).toMatchObject({ title: 'OSCE', daysLeft: 3 });
  });

  test('adds the exam to the list and the export', async () => {
    const services = await launchWithOsceAsExam();

    await openTab('Exams');
    await pressButton('Export to calendar');

    expect(screen.getByRole('button', { name: /^OSCE, .* D-3$/ })).toBeOnTheScreen();
    expect(parseCalendarEvents(services.fileStore.readTextFile('exams.ics'))).toMatchObject([{ title: 'OSCE' }]);
  });

  test('survives a relaunch', async () => {
    await relaunchApp(await launchWithOsceAsExam());

    expect(screen.getByRole('button', { name: 'OSCE D-3' })).toBeOnTheScreen();
  });

  test('survives a re-import that moves the cell', async () => {
    await importCells(await launchWithOsceAsExam(), [{ ...OSCE, date: '2026-03-13' }]);

    expect(screen.getByRole('button', { name: 'OSCE D-4' })).toBeOnTheScreen();
  });

  test('joins the same text in consecutive periods into one exam', async () => {
    await launchWithCells([OSCE, { ...OSCE, periodStart: 2 }]);

    await toggleExamSwitch(/Period 2, OSCE/);

    expect(screen.getByRole('button', { name: /OSCE, Exam$/ })).toHaveAccessibleName(/Periods 1–2/);
  });
});

describe('turning the Exam switch off', () => {
  test('gives the cell the kind that the rest of its text indicates', async () => {
    await launchWithCells([FALSE_EXAM]);

    await toggleExamSwitch(/Mock exam lab, Exam$/);

    expect(screen.getByRole('button', { name: /Mock exam lab, Practical$/ })).toBeOnTheScreen();
  });

  test('is named in Import Review when a revision moves the cell', async () => {
    const services = await launchWithCells([FALSE_EXAM]);
    await toggleExamSwitch(/Mock exam lab, Exam$/);

    await reviewCells(services, [{ ...FALSE_EXAM, date: '2026-03-26' }]);

    expect(screen.getByText('Exam stays turned off for these cells')).toBeOnTheScreen();
    expect(screen.getByText(/^Mock exam lab · Thu 3\/26/)).toBeOnTheScreen();
  });

  test('cancels the reminder', async () => {
    const services = await launchWithCells([FALSE_EXAM]);

    await toggleExamSwitch(/Mock exam lab, Exam$/);

    expect(await listReminderTimes(services)).toEqual([]);
  });
});

test('a failed write shows an error and leaves the Exam switch unchanged', async () => {
  const services = await launchWithCells([OSCE]);
  failServiceMethod(services.keyValueStore, 'setItem');
  await pressButton(/OSCE/);

  await pressControl('switch', 'Exam');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('switch', { name: 'Exam' })).not.toBeChecked();
});
