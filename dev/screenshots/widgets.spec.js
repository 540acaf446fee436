const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { captureSheet } = require('../widgets/captureSheet');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots/widgets');

const APPEARANCES = [
  { sizeName: 'typical', textSize: 'm', scheme: 'light' },
  { sizeName: 'typical', textSize: 'm', scheme: 'dark' },
  { sizeName: 'smallest', textSize: 's', scheme: 'light' },
  { sizeName: 'smallest', textSize: 'm', scheme: 'dark' },
  { sizeName: 'smallest', textSize: 'l', scheme: 'light' },
  { sizeName: 'largest', textSize: 's', scheme: 'light' },
  { sizeName: 'largest', textSize: 'l', scheme: 'dark' },
];

const APPEARANCES_BY_PLATFORM = {
  android: APPEARANCES,
  ios: [...APPEARANCES, { sizeName: 'typical', textSize: 'm', scheme: 'tinted' }],
};

const VARIANTS = Object.entries(APPEARANCES_BY_PLATFORM).flatMap(([platform, appearances]) =>
  ['en', 'ko'].flatMap((language) => appearances.map((appearance) => ({ platform, language, ...appearance }))),
);

/** Runs in a child process, because the layouts need the app's Babel preset and Playwright applies its own. */
function buildStateSheet(variant) {
  const nodeArguments = ['--require', './dev/widgets/registerStandIns.js', 'dev/widgets/printStateSheet.js'];
  return execFileSync(process.execPath, [...nodeArguments, JSON.stringify(variant)], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

test.use({ viewport: { width: 2200, height: 1400 }, deviceScaleFactor: 1, isMobile: false });

for (const variant of VARIANTS) {
  const sheetName = Object.values(variant).join('-');

  test(`no widget state has clipped or overlapping text in ${sheetName}`, async ({ page }) => {
    const defects = await captureSheet(page, buildStateSheet(variant), path.join(OUTPUT_DIRECTORY, `${sheetName}.png`));

    expect(defects).toEqual([]);
  });
}
