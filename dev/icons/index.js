// Renders the PNG files in assets/icons from assets/icon.svg.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { COLORS } = require('../../src/theme/tokens');
const { findChromium } = require('../findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

// The first element of icon.svg is the background tile. The others are the bell.
const SQUARE_TILE = 'svg > :first-child { rx: 0; }';
const DARK_TILE = `svg > :first-child { fill: ${COLORS.dark.inverse}; }`;
const NO_TILE = 'svg > :first-child { display: none; }';
const WHITE_FILL = 'svg > * { fill: white; }';
// A launcher shows the central 72 dp of an adaptive icon's 108 dp.
const ADAPTIVE_SCALE = `svg { scale: ${72 / 108}; }`;
// The bell then fills 21 dp of the status bar icon's 24 dp.
const NOTIFICATION_SCALE = 'svg { scale: 1.38; translate: 0 -2%; }';

const ICONS = [
  { fileName: 'app.png', size: 1024, cssRules: [SQUARE_TILE] },
  { fileName: 'adaptive-foreground.png', size: 1024, cssRules: [NO_TILE, ADAPTIVE_SCALE] },
  { fileName: 'adaptive-monochrome.png', size: 1024, cssRules: [NO_TILE, WHITE_FILL, ADAPTIVE_SCALE] },
  { fileName: 'notification.png', size: 96, cssRules: [NO_TILE, WHITE_FILL, NOTIFICATION_SCALE] },
  { fileName: 'splash.png', size: 512, cssRules: [] },
  { fileName: 'splash-dark.png', size: 512, cssRules: [DARK_TILE] },
];

const PAGE_CSS = 'body { margin: 0; overflow: hidden; } svg { display: block; width: 100vw; height: 100vh; }';

async function renderIcons() {
  const svg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { fileName, size, cssRules } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>${[PAGE_CSS, ...cssRules].join('\n')}</style>${svg}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, 'icons', fileName), omitBackground: true });
      console.log(`Wrote assets/icons/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
