// Each state is a function that drives a freshly installed app to it.
import fs from 'node:fs';
import { MAX_FILE_BYTES } from '../../src/importer/limits';
import { TODAY } from '../../test/browser/PreviewPage';
import { createFaultySheet } from '../../test/factories/faultySheet';
import { createGridSheet } from '../../test/factories/gridSheet';
import { writeWorkbook } from '../../test/factories/workbook';
import { createRevisionBytes, createSeatingPlanBytes, createTermBytes } from '../samples/sampleFiles';
import { createTermCells } from '../samples/sampleTerm';
import { FILE_NAMES, importSample, reopenWithStoredValue, reviewSample } from './stateSetup';

function createRefusalState(fileName, createBytes) {
  return async (app) => {
    await importSample(app);
    await app.reviewRevision(fileName, createBytes());
  };
}

function createSaveState(outcome) {
  return async (app) => {
    await reviewSample(app);
    await app.stubServiceMethod('keyValueStore', 'setItem', outcome);
    await app.pressButton('review.confirm');
  };
}

function createRevisionState(createBytes) {
  return async (app) => {
    await importSample(app);
    await app.reviewRevision(FILE_NAMES[app.language], createBytes(app.language, TODAY));
  };
}

// Passes the shape check of the storage module, and then throws in the first render.
const TIMETABLE_WITHOUT_DATES = { importRecord: { weekCount: 1 }, sessions: [], exams: [], periods: [] };

export const IMPORT_STATES = {
  'start-unreadable': (app) => reopenWithStoredValue(app, 'timetable', '{'),
  'start-unexpected-error': (app) => reopenWithStoredValue(app, 'timetable', JSON.stringify(TIMETABLE_WITHOUT_DATES)),
  welcome: (app) => app.page.getByRole('heading').waitFor(),
  'welcome-picker-open': async (app) => {
    await app.stubServiceMethod('filePicker', 'pickFile', 'pending');
    await app.pressButton('welcome.chooseFile');
  },
  'review-reading': async (app) => {
    await app.stubServiceMethod('fileStore', 'readBytes', 'pending');
    await reviewSample(app);
  },
  'review-summary': reviewSample,
  'review-warnings': (app) => app.reviewFile(FILE_NAMES[app.language], writeWorkbook([createFaultySheet()])),
  'review-no-exams': (app) => {
    const cells = createTermCells({ language: app.language, firstMonday: TODAY, exams: [] });
    return app.reviewFile(FILE_NAMES[app.language], writeWorkbook([createGridSheet(cells)]));
  },
  'review-exam-note': (app) => {
    const sheet = createGridSheet(createTermCells({ language: app.language, firstMonday: TODAY }));
    const note = { en: '※ Anatomy makeup exam: 7/18 10:00', ko: '※ 해부학 재시험: 7월 18일(토) 10:00' }[app.language];
    return app.reviewFile(FILE_NAMES[app.language], writeWorkbook([{ ...sheet, rows: [...sheet.rows, [note]] }]));
  },
  'review-revision': createRevisionState(createRevisionBytes),
  'review-no-changes': createRevisionState(createTermBytes),
  'review-switched-off-exam': async (app) => {
    await importSample(app);
    await app.openSession(new RegExp(`, ${app.getText('kinds.exam')}$`));
    await app.page.getByRole('switch').click();
    await app.openApp();
    await app.reviewRevision(FILE_NAMES[app.language], createTermBytes(app.language, TODAY));
  },
  'review-saving': createSaveState('pending'),
  'review-save-failed': createSaveState('rejected'),
  'refusal-no-date-header': createRefusalState('seating-plan.xlsx', createSeatingPlanBytes),
  'refusal-no-sessions': createRefusalState('form.xlsx', () =>
    writeWorkbook([createGridSheet([{ date: TODAY, text: '' }])]),
  ),
  'refusal-not-spreadsheet': createRefusalState('timetable.pdf', () => Buffer.from('%PDF-1.7')),
  'refusal-password': createRefusalState('locked.xlsx', () =>
    fs.readFileSync(require.resolve('../../test/importer/fixtures/password-protected.xlsx')),
  ),
  'refusal-too-large': createRefusalState('all-years.xlsx', () => new Uint8Array(MAX_FILE_BYTES + 1)),
  'refusal-unavailable': async (app) => {
    await app.stubServiceMethod('fileStore', 'copyIntoSandbox');
    await reviewSample(app);
  },
};
