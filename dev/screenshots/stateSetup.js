import { SWATCHES } from '../../src/theme/tokens';
import { TODAY } from '../../test/browser/PreviewPage';
import { createGridSheet } from '../../test/factories/gridSheet';
import { writeWorkbook } from '../../test/factories/workbook';
import { createTermBytes } from '../samples/sampleFiles';
import VOCABULARY from '../samples/vocabulary.json';

export const FILE_NAMES = { en: 'spring-timetable.xlsx', ko: '2026학년도 본과 1학년 시간표.xlsx' };

export function reviewSample(app) {
  return app.reviewFile(FILE_NAMES[app.language], createTermBytes(app.language, TODAY));
}

/** Imports the sample term, and then reopens the app with `previewOptions` when they are given. */
export async function importSample(app, previewOptions) {
  await app.importFile(FILE_NAMES[app.language], createTermBytes(app.language, TODAY));
  if (previewOptions) await app.openApp(previewOptions);
  await app.page.getByRole('tablist').waitFor();
}

export function importCells(app, cells) {
  return app.importFile(FILE_NAMES[app.language], writeWorkbook([createGridSheet(cells)]));
}

/** Writes `json` under a storage key and reopens the app. AsyncStorage uses localStorage in a browser. */
export async function reopenWithStoredValue(app, name, json) {
  await app.page.evaluate((entry) => localStorage.setItem(...entry), [`blockbell:v1:${name}`, json]);
  await app.openApp();
  await app.page.getByRole('heading').first().waitFor();
}

export async function importColoredSample(app) {
  const { professors } = VOCABULARY[app.language];
  const colors = [SWATCHES.blue, SWATCHES.rose, SWATCHES.teal, SWATCHES.purple];
  const professorColors = colors.map((colorHex, index) => ({ professor: professors[index], colorHex }));
  await importSample(app);
  await reopenWithStoredValue(app, 'professorColors', JSON.stringify(professorColors));
}
