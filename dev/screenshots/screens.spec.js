import path from 'node:path';
import { test } from '@playwright/test';
import { PreviewPage } from '../../test/browser/PreviewPage';
import { IMPORT_STATES } from './importStates';
import { SETTINGS_STATES } from './settingsStates';
import { TIMETABLE_STATES } from './timetableStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots/screens');
const LARGE_FONT_SCALE = 1.5;
const ANIMATION_MILLISECONDS = 600;

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];

async function emulatePhone(page, { width, height, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_MILLISECONDS);
}

async function capturePhones(page, fileNamePrefix) {
  for (const phone of PHONES) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${fileNamePrefix}-${phone.width}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
    }
  }
}

test.use({ deviceScaleFactor: 1.5 });

for (const [stateName, openState] of Object.entries({ ...IMPORT_STATES, ...TIMETABLE_STATES, ...SETTINGS_STATES })) {
  for (const language of ['en', 'ko']) {
    test(`captures ${stateName} in ${language}`, async ({ page }) => {
      const app = new PreviewPage(page, language);
      await app.openApp();
      await openState(app);
      // Phones have no hover state or focus ring.
      await page.mouse.move(0, 0);
      await page.addStyleTag({ content: '* { outline: none }' });

      await capturePhones(page, `${stateName}/${language}`);
      await page.evaluate((fontScale) => window.simulateFontScale(fontScale), LARGE_FONT_SCALE);
      await capturePhones(page, `${stateName}/${language}-large-text`);
    });
  }
}
