const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('../../dev/findChromium');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PORT = 8092;

module.exports = defineConfig({
  testMatch: '*.spec.js',
  outputDir: path.join(PROJECT_ROOT, 'output/playwright'),
  reporter: 'list',
  fullyParallel: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    // On a busy machine, a sliding control can move between mousedown and mouseup.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: PROJECT_ROOT,
    env: { BROWSER: 'none', CI: '1' },
    port: PORT,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
