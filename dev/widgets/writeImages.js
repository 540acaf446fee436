// Writes the Android gallery previews and the README image. See docs/widgets.md for the command.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { COLORS } from '../../src/theme/tokens';
import { findChromium } from '../findChromium';
import { captureSheet } from './captureSheet';
import { buildFigure, serializeSheet } from './sheets';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const CLASS_DAY_TIME = '2025-03-10T09:30';
const BASE_VARIANT = { scheme: 'light', sizeName: 'typical', textSize: 'm' };

/** Android has one preview image for all languages, and most users read Korean. */
function buildGallerySheet(widgetName) {
  const variant = { ...BASE_VARIANT, platform: 'android', language: 'ko' };
  return serializeSheet(buildFigure(variant, { widgetName, localTime: CLASS_DAY_TIME }), 'ko');
}

function buildReadmeSheet() {
  const english = { ...BASE_VARIANT, platform: 'ios', language: 'en' };
  const korean = { ...english, language: 'ko', scheme: 'dark' };
  const buildWidget = (variant, widgetName, localTime = CLASS_DAY_TIME) =>
    buildFigure(variant, { widgetName, localTime });
  const countdowns = [
    buildWidget(english, 'CountdownWidget'),
    buildWidget(korean, 'CountdownWidget', '2025-03-14T08:00'),
  ];
  const row = [
    buildWidget(english, 'WeekWidget'),
    [countdowns, buildWidget(english, 'TodayWidget')],
    buildWidget(korean, 'WeekWidget'),
  ];
  return serializeSheet([row], 'en', { padding: '28px', borderRadius: '24px', background: COLORS.light.surfaceInset });
}

async function writeImages() {
  const sheetsByPath = {
    'assets/widgets/countdown.png': buildGallerySheet('CountdownWidget'),
    'assets/widgets/today.png': buildGallerySheet('TodayWidget'),
    'assets/widgets/week.png': buildGallerySheet('WeekWidget'),
    'docs/images/widgets.png': buildReadmeSheet(),
  };
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [imagePath, sheetJson] of Object.entries(sheetsByPath)) {
      await captureSheet(await browser.newPage(), sheetJson, path.join(PROJECT_DIRECTORY, imagePath));
      console.log(`Wrote ${imagePath}`);
    }
  } finally {
    await browser.close();
  }
}

writeImages();
