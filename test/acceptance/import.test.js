import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/timetable/dates';
import { createFaultySheet } from '../factories/faultySheet';
import { createGridSheet } from '../factories/gridSheet';
import { writeWorkbook } from '../factories/workbook';
import {
  createServices,
  failServiceMethod,
  importCells,
  launchApp,
  launchWithCells,
  pressButton,
  pressControl,
  reviewCells,
  reviewFile,
  setClock,
} from './appDriver';

const ANATOMY = { date: '2026-03-09', text: 'Anatomy' };
const TWO_WEEK_CELLS = [
  ...[0, 1, 2, 3, 4, 7, 8, 9, 10, 11].flatMap((dayOffset) =>
    [1, 2, 3, 4].map((periodStart) => ({ date: addDays('2026-03-09', dayOffset), periodStart, text: 'Anatomy' })),
  ),
  { date: '2026-03-13', periodStart: 5, text: 'Pharmacology exam' },
  { date: '2026-03-20', periodStart: 5, text: 'Anatomy exam' },
];
const SEATING_SHEET = {
  name: 'Seats',
  rows: [
    ['Row', 'Name'],
    ['A', 'Minji'],
  ],
};
const YEAR_GROUP_SHEETS = [
  createGridSheet([ANATOMY], 'Year 1'),
  createGridSheet([{ date: '2026-03-09', text: 'Surgery' }], 'Year 2'),
];

function reviewSheets(services, sheets) {
  return reviewFile(services, services.fileStore.addExternalFile('school.xlsx', writeWorkbook(sheets)));
}

describe('Welcome', () => {
  test('offers "Choose file" and no Week tab on a fresh install', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
    expect(screen.queryByRole('tab', { name: 'Week' })).toBeNull();
  });

  test('is in Korean on a Korean phone', async () => {
    await launchApp(createServices('ko'));

    expect(screen.getByRole('button', { name: '엑셀 파일 선택' })).toBeOnTheScreen();
  });

  test('disables "Choose file" while the picker is open', async () => {
    const services = await launchApp();
    jest.spyOn(services.filePicker, 'pickFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Choose file');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
  });

  test('stays open when the picker is cancelled', async () => {
    await reviewFile(await launchApp(), null);

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });
});

describe('Import Review', () => {
  test('counts 2 weeks, 40 sessions and 2 exams', async () => {
    await reviewCells(await launchApp(), TWO_WEEK_CELLS);

    expect(screen.getByLabelText('2 weeks')).toBeOnTheScreen();
    expect(screen.getByLabelText('40 sessions')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 exams')).toBeOnTheScreen();
  });

  test('names the file, its date range and its exams', async () => {
    await reviewCells(await launchApp(), TWO_WEEK_CELLS);

    expect(screen.getByText('timetable.xlsx')).toBeOnTheScreen();
    expect(screen.getByText('Mar 9 – Mar 20, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Pharmacology exam')).toBeOnTheScreen();
  });

  test('opens Week on the current week after confirmation', async () => {
    setClock('2026-03-17T09:00');

    await launchWithCells(TWO_WEEK_CELLS);

    expect(screen.getByRole('heading', { name: 'Week 2 · 3/16–3/22' })).toBeOnTheScreen();
  });

  test('shows five warnings and counts the rest', async () => {
    await reviewSheets(await launchApp(), [createFaultySheet()]);

    expect(screen.getByText('1 cell without a date column')).toBeOnTheScreen();
    expect(screen.getByText('and 1 more')).toBeOnTheScreen();
  });

  test('quotes an exam that only a footnote mentions', async () => {
    const sheet = createGridSheet([ANATOMY]);

    await reviewSheets(await launchApp(), [{ ...sheet, rows: [...sheet.rows, ['※ Makeup exam on 3/21']] }]);

    expect(screen.getByText(/^※ Makeup exam on 3\/21 These get no countdown/)).toBeOnTheScreen();
  });

  test('warns about a term that has ended', async () => {
    await reviewCells(await launchApp(), [{ date: '2025-03-10', text: 'Anatomy' }]);

    expect(screen.getByText('This timetable has already ended')).toBeOnTheScreen();
  });

  test('imports the chosen sheet', async () => {
    await reviewSheets(await launchApp(), YEAR_GROUP_SHEETS);

    await pressControl('radio', 'Year 2');
    await pressButton('Use this schedule');

    expect(screen.getByRole('button', { name: /Surgery/ })).toBeOnTheScreen();
  });

  test('starts on the sheet chosen last time', async () => {
    const services = await launchApp();
    await reviewSheets(services, YEAR_GROUP_SHEETS);
    await pressControl('radio', 'Year 2');
    await pressButton('Use this schedule');

    await reviewSheets(services, YEAR_GROUP_SHEETS);

    expect(screen.getByRole('radio', { name: 'Year 2' })).toBeChecked();
  });

  test('reports a failed write and allows a retry', async () => {
    const services = await launchApp();
    const setItem = failServiceMethod(services.keyValueStore, 'setItem');
    await importCells(services, [ANATOMY]);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);

    setItem.mockRestore();
    await pressButton('Use this schedule');

    expect(screen.getByRole('tab', { name: 'Week' })).toBeSelected();
  });
});

describe('a refused file', () => {
  test('shows the error and changes no data when it has no date row', async () => {
    const services = await launchWithCells([ANATOMY]);
    const storedValues = services.keyValueStore.getAllValues();

    await reviewSheets(services, [SEATING_SHEET]);

    expect(screen.getByText('This layout could not be read.')).toBeOnTheScreen();
    expect(services.keyValueStore.getAllValues()).toEqual(storedValues);
  });

  test.each([
    [/No row of dates was found/, () => writeWorkbook([SEATING_SHEET])],
    [/not an Excel file/, () => new TextEncoder().encode('%PDF-1.7')],
    [/too large/, () => new Uint8Array(6_000_000)],
    [/no classes/, () => writeWorkbook([createGridSheet([{ ...ANATOMY, text: '' }])])],
    [
      /more text than Blockbell can store/,
      () => writeWorkbook([createGridSheet(TWO_WEEK_CELLS.map((cell) => ({ ...cell, text: '해부학 '.repeat(6000) })))]),
    ],
  ])('names the cause %s', async (expectedCause, createBytes) => {
    const services = await launchApp();

    await reviewFile(services, services.fileStore.addExternalFile('school.xlsx', createBytes()));

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  test('can be replaced with "Choose another file"', async () => {
    const services = await launchApp();
    await reviewSheets(services, [SEATING_SHEET]);

    await reviewCells(services, [ANATOMY]);

    expect(screen.getByLabelText('1 session')).toBeOnTheScreen();
  });
});

describe('the sandbox copy', () => {
  test('is deleted on Cancel', async () => {
    const services = await launchApp();
    await reviewCells(services, [ANATOMY]);

    await pressButton('Cancel');

    expect(services.fileStore.listSandboxPaths()).toEqual([]);
  });

  test('of a refused file is deleted when another file is chosen', async () => {
    const services = await launchApp();
    await reviewSheets(services, [SEATING_SHEET]);

    await reviewCells(services, [ANATOMY]);

    expect(services.fileStore.listSandboxPaths()).toEqual(['imports/uuid-2']);
  });

  test('of the previous import is deleted on a re-import', async () => {
    const services = await launchWithCells([ANATOMY]);

    await importCells(services, [ANATOMY]);

    expect(services.fileStore.listSandboxPaths()).toEqual(['imports/uuid-2']);
  });
});
