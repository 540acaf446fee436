import { screen } from '@testing-library/react-native';
import { writeWorkbook } from '../factories/workbook';
import { parseCalendarEvents } from '../parseCalendarEvents';
import {
  createServices,
  failServiceMethod,
  importCells,
  launchApp,
  launchWithCells,
  openTab,
  pressButton,
  reviewFile,
  setClock,
} from './appDriver';

const ANATOMY_EXAM = { date: '2026-03-06', text: 'Anatomy exam' };
const PHARMACOLOGY_EXAM = { date: '2026-03-13', periodEnd: 3, text: 'Pharmacology exam' };
const RENAL_EXAM = { date: '2026-03-23', periodStart: 5, text: 'Renal exam' };

async function launchOnExams(cells, services = createServices()) {
  await launchWithCells(cells, services);
  await openTab('Exams');
  return services;
}

async function exportEvents(services) {
  await openTab('Exams');
  await pressButton('Export to calendar');
  return parseCalendarEvents(services.fileStore.readTextFile('exams.ics'));
}

describe('the exam list', () => {
  test('shows the upcoming exams by date, each with its countdown', async () => {
    await launchOnExams([RENAL_EXAM, PHARMACOLOGY_EXAM]);

    const [firstExam, secondExam] = screen.getAllByRole('button', { name: /exam, / });
    expect(firstExam).toHaveAccessibleName('Pharmacology exam, Friday, March 13 · 09:00–11:50, D-4');
    expect(secondExam).toHaveAccessibleName('Renal exam, Monday, March 23 · 14:00–14:50, D-14');
  });

  test('shows a past exam only under the collapsed "Finished (1)"', async () => {
    await launchOnExams([ANATOMY_EXAM, PHARMACOLOGY_EXAM]);
    expect(screen.queryByText('Anatomy exam')).toBeNull();

    await pressButton('Finished (1)');

    expect(screen.getByText('Anatomy exam')).toBeOnTheScreen();
  });

  test('says when all exams are finished', async () => {
    await launchOnExams([ANATOMY_EXAM]);

    expect(screen.getByText('All exams are finished.')).toBeOnTheScreen();
  });

  test('says when the timetable has no exam, and offers no export', async () => {
    await launchOnExams([{ date: '2026-03-09', text: 'Anatomy' }]);

    expect(screen.getByText('No exams found in this timetable.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export to calendar' })).toBeNull();
  });

  test('opens Session Detail from a row', async () => {
    await launchOnExams([PHARMACOLOGY_EXAM, RENAL_EXAM]);

    await pressButton(/^Renal exam/);

    expect(screen.getByRole('heading', { name: 'Renal exam' })).toBeOnTheScreen();
  });
});

describe('the next exam card', () => {
  test.each([
    ['2026-03-02T09:00', 'Reminder on Mar 12 at 20:00'],
    ['2026-03-09T09:00', 'Reminder on Thursday at 20:00'],
    ['2026-03-12T09:00', 'Reminder today at 20:00'],
  ])('at %s shows "%s"', async (now, expectedText) => {
    setClock(now);

    await launchOnExams([PHARMACOLOGY_EXAM]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no reminder when notifications are denied', async () => {
    const services = createServices();
    services.notifier.setPermissionStatus('denied');

    await launchOnExams([PHARMACOLOGY_EXAM], services);

    expect(screen.queryByText(/^Reminder/)).toBeNull();
  });
});

describe('"Export to calendar"', () => {
  test('shares exams.ics with one event per exam', async () => {
    const services = await launchWithCells([PHARMACOLOGY_EXAM, RENAL_EXAM]);
    const shareCalendarFile = jest.spyOn(services.shareSheet, 'shareCalendarFile');

    const events = await exportEvents(services);

    expect(shareCalendarFile).toHaveBeenCalledWith('file:///cache/exams.ics', 'Export to calendar');
    expect(events).toMatchObject([
      { title: 'Pharmacology exam', start: '2026-03-13T09:00:00', end: '2026-03-13T11:50:00' },
      { title: 'Renal exam', start: '2026-03-23T14:00:00', end: '2026-03-23T14:50:00' },
    ]);
  });

  test('keeps the UID and increments SEQUENCE when a re-import moves the exam', async () => {
    const services = await launchWithCells([PHARMACOLOGY_EXAM]);
    expect(await exportEvents(services)).toMatchObject([{ uid: 'uuid-1-0@local', sequence: 0 }]);

    await importCells(services, [{ ...PHARMACOLOGY_EXAM, date: '2026-03-17' }]);

    expect(await exportEvents(services)).toMatchObject([
      { uid: 'uuid-1-0@local', sequence: 1, start: '2026-03-17T09:00:00' },
    ]);
  });

  test('writes an all-day event when the file states no period times', async () => {
    const services = await launchApp();
    const rows = [
      ['', '2026-03-12', '2026-03-13'],
      ['Period 1', '', 'Renal exam'],
    ];
    await reviewFile(services, services.fileStore.addExternalFile('school.xlsx', writeWorkbook([{ rows }])));
    await pressButton('Use this schedule');

    expect(await exportEvents(services)).toMatchObject([{ start: '2026-03-13', end: '2026-03-14' }]);
  });

  test('reports a failure', async () => {
    const services = await launchOnExams([PHARMACOLOGY_EXAM]);
    failServiceMethod(services.fileStore, 'writeTextFile');

    await pressButton('Export to calendar');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be shared/);
  });

  test('has a hint for Apple Calendar on iOS', async () => {
    await launchOnExams([PHARMACOLOGY_EXAM]);

    expect(screen.getByText(/send the file by Mail/)).toBeOnTheScreen();
  });
});
