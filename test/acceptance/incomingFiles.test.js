import { screen } from '@testing-library/react-native';
import { createGridSheet } from '../factories/gridSheet';
import { writeWorkbook } from '../factories/workbook';
import { closeApp, createFile, launchApp, launchWithCells, performEvent, pressButton, reviewCells } from './appDriver';

const OLD_CELLS = [{ date: '2026-03-13', text: 'Pharmacology exam' }];
const NEW_CELLS = [{ date: '2026-03-11', text: 'Renal exam' }];

function shareFile(services, name) {
  return performEvent(() => services.shareIntake.shareFile(createFile(services, NEW_CELLS, name)));
}

function createFileAtUrl(services, url) {
  services.fileStore.addExternalFile(null, writeWorkbook([createGridSheet(NEW_CELLS)]), url);
  return url;
}

describe.each([
  ['without a timetable', () => launchApp()],
  ['with a timetable', () => launchWithCells(OLD_CELLS)],
])('%s, Import Review opens', (_name, prepareApp) => {
  test('for a file shared to the running app', async () => {
    await shareFile(await prepareApp(), 'shared.xlsx');

    expect(screen.getByRole('heading', { name: 'Import Review' })).toBeOnTheScreen();
    expect(screen.getByText('shared.xlsx')).toBeOnTheScreen();
  });

  test('for a file shared on a cold start', async () => {
    const services = await prepareApp();
    closeApp();

    await shareFile(services, 'shared.xlsx');
    await launchApp(services);

    expect(screen.getByLabelText('1 exam')).toBeOnTheScreen();
  });

  test('for a file opened in the running app', async () => {
    const services = await prepareApp();

    await performEvent(() => services.linking.openUrl(createFileAtUrl(services, 'content://downloads/42')));

    expect(screen.getByLabelText('1 exam')).toBeOnTheScreen();
  });

  test('for a file opened on a cold start', async () => {
    const services = await prepareApp();
    closeApp();
    jest
      .spyOn(services.linking, 'getInitialUrl')
      .mockResolvedValue(createFileAtUrl(services, 'file:///Inbox/term.xlsx'));

    await launchApp(services);

    expect(screen.getByText('term.xlsx')).toBeOnTheScreen();
  });
});

test.each([
  ['시간표 #2.xlsx', '시간표 #2.xlsx'],
  ['시간표.xlsx'.normalize('NFD'), '시간표.xlsx'],
  [null, 'Shared file'],
])('displays the file name %p as %p', async (name, expectedText) => {
  await shareFile(await launchApp(), name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('replaces nothing without confirmation', async () => {
  await shareFile(await launchWithCells(OLD_CELLS), 'shared.xlsx');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Pharmacology exam D-4' })).toBeOnTheScreen();
});

test('a file that arrives while Import Review is open takes the place of the file under review', async () => {
  const services = await launchApp();
  await reviewCells(services, OLD_CELLS);

  await shareFile(services, 'shared.xlsx');
  await pressButton('Use this schedule');

  expect(screen.getByRole('button', { name: 'Renal exam D-2' })).toBeOnTheScreen();
  expect(services.fileStore.listSandboxPaths()).toEqual(['imports/uuid-2']);
});

test('a shared file closes an open sheet', async () => {
  const services = await launchWithCells(OLD_CELLS);
  await pressButton(/Pharmacology exam, Exam$/);

  await shareFile(services, 'shared.xlsx');

  expect(screen.queryByText('Original cell text', { includeHiddenElements: true })).toBeNull();
});

test('a file that cannot be opened gets its own message', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = await launchApp();

  await performEvent(() => services.linking.openUrl('content://downloads/revoked'));

  expect(screen.getByText('This file could not be opened.')).toBeOnTheScreen();
});
