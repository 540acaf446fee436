import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Provides `app`, an opened preview, and fails a test on a console error or a request that leaves localhost. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const errors = [];
    const externalUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on(
      'request',
      (request) => new URL(request.url()).hostname !== 'localhost' && externalUrls.push(request.url()),
    );

    const app = new PreviewPage(page);
    await app.openApp();
    await provideFixture(app);

    expect(errors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});
