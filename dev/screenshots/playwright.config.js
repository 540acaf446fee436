const { defineConfig } = require('@playwright/test');
const browserTestConfig = require('../../test/browser/playwright.config');

module.exports = defineConfig({ ...browserTestConfig, testDir: __dirname, timeout: 600_000 });
