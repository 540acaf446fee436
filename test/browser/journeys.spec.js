import { expect } from '@playwright/test';
import { createRevisionBytes, createSeatingPlanBytes, createTermBytes } from '../../dev/samples/sampleFiles';
import { test } from './fixtures';
import { TODAY } from './PreviewPage';

function importTerm(app) {
  return app.importFile('term.xlsx', createTermBytes('en', TODAY));
}

test('imports a sample in three taps', async ({ app, page }) => {
  await app.pressButton('welcome.chooseFile');
  await page.getByRole('button', { name: '18 weeks in English' }).click();
  await app.pressButton('review.confirm');

  await expect(page.getByRole('button', { name: 'Pharmacology exam D-4' })).toBeVisible();
});

test('imports an .xlsx file, swipes to the next week and opens a class', async ({ app, page }) => {
  await importTerm(app);

  await app.swipeToNextWeek();
  await expect(page.getByRole('heading', { name: 'Week 8 · 3/16–3/22' })).toBeVisible();
  await app.openSession('Monday, March 16, Periods 1–2');

  await expect(page.getByText('09:00–10:50')).toBeVisible();
});

test('closes Session Detail on a downward drag', async ({ app, page }) => {
  await importTerm(app);
  await app.openSession('Cardiac cycle');
  const title = page.getByRole('heading', { name: 'Cardiac cycle' });
  await title.hover();
  const { y } = await title.boundingBox();

  await app.dragPointer({ x: 300, y }, { x: 300, y: y + 200 });

  await expect(title).toBeHidden();
});

test('refuses a file that is not a timetable', async ({ app, page }) => {
  await app.reviewFile('seating-plan.xlsx', createSeatingPlanBytes());

  await expect(page.getByText('This layout could not be read.')).toBeVisible();
});

test('lists the exam changes of a revision', async ({ app, page }) => {
  await importTerm(app);

  await app.reviewRevision('term-v2.xlsx', createRevisionBytes('en', TODAY));

  await expect(page.getByText(/^(Moved|Added|Removed)$/)).toHaveText(['Moved', 'Added', 'Removed']);
});

test('exports every exam to exams.ics', async ({ app, page }) => {
  await importTerm(app);
  await app.openTab('Exams');

  await app.pressButton('exams.export');

  const calendarText = await page.evaluate(() => window.previewServices.fileStore.readTextFile('exams.ics'));
  expect(calendarText.match(/BEGIN:VEVENT/g)).toHaveLength(7);
});

test("keeps a professor's color after a reload", async ({ app, page }) => {
  await importTerm(app);
  await app.openSession('Cardiac cycle');
  await app.pressButton('session.colorProfessor');
  await page.getByRole('radio', { name: 'Blue' }).click();

  await page.reload();

  const cell = page.getByRole('button', { name: 'ECG basics' }).getByTestId('session-surface');
  await expect(cell).toHaveCSS('background-color', 'rgb(197, 213, 237)');
});

test('shows a changed reminder time on the next exam', async ({ app, page }) => {
  await importTerm(app);
  await app.openTab('Settings');

  await page.getByRole('button', { name: 'Time, 20:00' }).click();
  await page.getByLabel('Reminder time').fill('21:30');
  await app.pressButton('common.done');

  await app.openTab('Exams');
  await expect(page.getByText('Reminder on Thursday at 21:30')).toBeVisible();
});

test('returns to Welcome after "Delete all data"', async ({ app, page }) => {
  await importTerm(app);
  await app.openTab('Settings');

  await app.pressButton('deleteAll.action');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }).click();

  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
});
