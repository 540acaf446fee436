import { expect } from '@playwright/test';
import { test } from './fixtures';

test.use({ viewport: { width: 1280, height: 920 } });

async function importSharedSample(page) {
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Choose file' }).waitFor();
  await page.getByRole('button', { name: 'Share a file to the app' }).click();
  await phone.getByRole('button', { name: '18 weeks in English' }).click();
  await phone.getByRole('button', { name: 'Use this schedule' }).click();
}

test('the three widgets show the import prompt without a timetable', async ({ app }) => {
  await expect(app.page.getByLabel('Import your timetable in the app.')).toHaveCount(3);
});

test('a tap on the Countdown widget opens Exams after a shared file is imported', async ({ app }) => {
  await importSharedSample(app.page);

  await app.page
    .getByRole('region', { name: 'Android widgets' })
    .getByLabel(/Pharmacology exam/)
    .first()
    .click();

  await expect(app.page.frameLocator('iframe').getByRole('tab', { name: 'Exams' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
