// Each state is a function that drives a freshly installed app to it.
import { TODAY } from '../../test/browser/PreviewPage';
import VOCABULARY from '../samples/vocabulary.json';
import { importCells, importColoredSample } from './stateSetup';

async function openSettings(app) {
  await importColoredSample(app);
  await app.openTab('Settings');
}

function createRowState(key) {
  return async (app) => {
    await openSettings(app);
    await app.pressButton(key);
  };
}

export const SETTINGS_STATES = {
  settings: openSettings,
  'settings-reminders-off': async (app) => {
    await openSettings(app);
    await app.page.getByRole('switch', { name: app.getText('settings.reminders') }).click();
  },
  'settings-notifications-denied': async (app) => {
    await openSettings(app);
    await app.page.evaluate(() => {
      window.previewServices.notifier.setPermissionStatus('denied');
      window.previewServices.appState.enterForeground();
    });
  },
  'settings-time-picker': createRowState('settings.reminderTime'),
  'settings-no-mail-app': async (app) => {
    await openSettings(app);
    await app.stubServiceMethod('mailComposer', 'composeMail');
    await app.pressButton('contact.title');
  },
  'settings-delete': createRowState('deleteAll.action'),
  about: createRowState('about.title'),
  'professors-list': createRowState('professorColors.title'),
  'professors-palette': async (app) => {
    await importColoredSample(app);
    await app.openSession(VOCABULARY[app.language].professors[0]);
    await app.pressButton('session.colorProfessor');
    await app.page.getByRole('radiogroup').waitFor();
  },
  'professors-none': async (app) => {
    await importCells(app, [{ date: TODAY, text: 'Anatomy' }]);
    await app.openTab('Settings');
    await app.pressButton('professorColors.title');
  },
};
