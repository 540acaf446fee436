import { screen } from '@testing-library/react-native';
import {
  failServiceMethod,
  importCells,
  launchApp,
  launchWithCells,
  listReminderTimes,
  openTab,
  pressButton,
  pressControl,
  reviewCells,
} from './appDriver';

const PHARMACOLOGY_EXAM = { date: '2026-03-13', text: 'Pharmacology exam' };
const RENAL_EXAM = { date: '2026-03-27', text: 'Renal exam' };

describe('Import Review on a re-import', () => {
  test.each([
    ['Moved: Pharmacology exam, Fri 3/13 → Mon 3/16', [{ ...PHARMACOLOGY_EXAM, date: '2026-03-16' }]],
    ['Moved: Pharmacology exam, Fri 3/13 09:00 → Fri 3/13 14:00', [{ ...PHARMACOLOGY_EXAM, periodStart: 5 }]],
    ['Added: Renal exam, Fri 3/27', [PHARMACOLOGY_EXAM, RENAL_EXAM]],
    ['Removed: Pharmacology exam, Fri 3/13', [{ date: '2026-04-06', text: 'Anatomy' }]],
  ])('lists "%s"', async (expectedLabel, revisedCells) => {
    await reviewCells(await launchWithCells([PHARMACOLOGY_EXAM]), revisedCells);

    expect(screen.getByLabelText(/^(Moved|Added|Removed): /)).toHaveAccessibleName(expectedLabel);
  });

  test('lists only a removal when the first of two exams with the same title is removed', async () => {
    const secondExam = { ...PHARMACOLOGY_EXAM, date: '2026-03-27' };

    await reviewCells(await launchWithCells([PHARMACOLOGY_EXAM, secondExam]), [secondExam]);

    expect(screen.getByLabelText(/^(Moved|Added|Removed): /)).toHaveAccessibleName(
      'Removed: Pharmacology exam, Fri 3/13',
    );
  });

  test('counts the removed exams beside the confirm button for a file that covers only part of the term', async () => {
    await reviewCells(await launchWithCells([PHARMACOLOGY_EXAM, RENAL_EXAM]), [
      { date: '2026-03-09', text: 'Anatomy' },
    ]);

    expect(screen.getByText('2 upcoming exams will be removed.')).toBeOnTheScreen();
  });

  test('says when no exam changed', async () => {
    await reviewCells(await launchWithCells([PHARMACOLOGY_EXAM]), [PHARMACOLOGY_EXAM]);

    expect(screen.getByText('None of your upcoming exams changed.')).toBeOnTheScreen();
  });
});

test('a first import lists no exam changes', async () => {
  await reviewCells(await launchApp(), [PHARMACOLOGY_EXAM]);

  expect(screen.queryByText('Changes to your exams')).toBeNull();
});

test('a failed write leaves the old timetable, reminders and widgets in place', async () => {
  const services = await launchWithCells([PHARMACOLOGY_EXAM]);
  failServiceMethod(services.keyValueStore, 'setItem');

  await importCells(services, [RENAL_EXAM]);
  await pressButton('Cancel');
  await openTab('Week');

  expect(screen.getByRole('button', { name: 'Pharmacology exam D-4' })).toBeOnTheScreen();
  expect(await listReminderTimes(services)).toEqual(['2026-03-12 20:00']);
  expect(services.widgetStore.getSnapshot().nextExam.title).toBe('Pharmacology exam');
  expect(services.fileStore.listSandboxPaths()).toEqual(['imports/uuid-1']);
});

test('professor colors persist across a re-import', async () => {
  const services = await launchWithCells([{ date: '2026-03-09', text: 'Anatomy\n(Dr. Kim)' }]);
  await pressButton(/Anatomy/);
  await pressButton('Color this professor');
  await pressControl('radio', 'Blue');
  await pressButton('Close');
  await pressButton('Back');

  await importCells(services, [{ date: '2026-03-10', text: 'Histology\n(Dr. Kim)' }]);

  expect(screen.getByTestId('session-surface')).toHaveStyle({ backgroundColor: '#C5D5ED' });
});
