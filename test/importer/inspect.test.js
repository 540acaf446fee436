import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeWorkbook } from '../factories/workbook';
import { createEmptyFile, createOrdinaryFile } from './badFiles';
import { createWeekRows, listDates, TODAY } from './sheets';

const PROJECT_ROOT = path.join(__dirname, '../..');
const COMMAND_ARGUMENTS = ['--require', './dev/registerBabel.js', 'dev/inspect.js'];
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'inspect-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runInspect(bytes, { options = ['--today', TODAY], timeZone = 'UTC' } = {}) {
  const filePath = path.join(temporaryDirectory, 'timetable.xlsx');
  writeFileSync(filePath, bytes);
  return spawnSync(process.execPath, [...COMMAND_ARGUMENTS, filePath, ...options], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

test.each(['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati'])('prints the same dates in %s', (timeZone) => {
  const { stdout } = runInspect(createOrdinaryFile(), { timeZone });

  expect(listDates(JSON.parse(stdout))).toEqual(['2026-03-09', '2026-03-10']);
});

test('imports the sheet that --sheet names', () => {
  const bytes = writeWorkbook(['1학년', '2학년'].map((name) => ({ name, rows: createWeekRows(['3/9']) })));

  const { stdout } = runInspect(bytes, { options: ['--today', TODAY, '--sheet', '2학년'] });

  expect(JSON.parse(stdout).sheetName).toBe('2학년');
});

test('prints the cause of a refusal and exits with status 1', () => {
  expect(runInspect(createEmptyFile())).toMatchObject({ status: 1, stdout: '{"error":"notSpreadsheet"}\n' });
});

test('prints the usage and exits with status 2 without --today', () => {
  const result = runInspect(createOrdinaryFile(), { options: [] });

  expect(result).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
});
