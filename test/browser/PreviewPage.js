import { createTranslator } from '../../src/i18n/createTranslator';

/** A Monday. The sample terms put it in week 7. */
export const TODAY = '2026-03-09';

/** Drives the browser preview by accessibility role and label. Each `key` is a translation key. */
export class PreviewPage {
  constructor(page, language = 'en') {
    this.page = page;
    this.language = language;
    this.getText = createTranslator(language).getText;
  }

  async openApp(options = {}) {
    const query = new URLSearchParams({ date: TODAY, time: '10:20', language: this.language, ad: 'off', ...options });
    await this.page.goto(`/?${query}`);
  }

  async pressButton(key, values) {
    await this.page
      .getByRole('button', { name: this.getText(key, values) })
      .last()
      .click();
  }

  async openTab(routeName) {
    await this.page.getByRole('tab', { name: this.getText(`tabs.${routeName}`) }).click();
  }

  /** Chooses a file in the open file dialog, through "Browse…". */
  async browseFile(name, bytes) {
    await this.page
      .getByLabel('Browse…')
      .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
  }

  async reviewFile(name, bytes) {
    await this.pressButton('welcome.chooseFile');
    await this.browseFile(name, bytes);
  }

  async reviewRevision(name, bytes) {
    await this.openTab('Settings');
    await this.pressButton('settings.reimport');
    await this.browseFile(name, bytes);
  }

  async importFile(name, bytes) {
    await this.reviewFile(name, bytes);
    await this.pressButton('review.confirm');
    await this.page
      .getByRole('heading', { name: this.getText('review.title'), includeHidden: true })
      .waitFor({ state: 'detached' });
  }

  async dragPointer(start, end) {
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(end.x, end.y, { steps: 10 });
    await this.page.mouse.up();
  }

  async swipeToNextWeek() {
    await this.dragPointer({ x: 300, y: 400 }, { x: 80, y: 400 });
  }

  /** Presses the first cell of the displayed week whose label contains `text`. */
  async openSession(text) {
    await this.page.getByTestId('week-grid').getByRole('button', { name: text }).first().click();
  }

  /** Makes a service method reject, or with `outcome` 'pending' never settle. */
  async stubServiceMethod(serviceName, methodName, outcome = 'rejected') {
    await this.page.evaluate(
      (stub) => {
        window.previewServices[stub.serviceName][stub.methodName] = () =>
          stub.outcome === 'pending'
            ? new Promise(() => {})
            : Promise.reject(new Error(`${stub.methodName} is stubbed`));
      },
      { serviceName, methodName, outcome },
    );
  }
}
