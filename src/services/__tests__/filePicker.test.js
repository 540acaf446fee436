import { getDocumentAsync } from 'expo-document-picker';
import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('returns the URI and the name of the chosen file', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/DocumentPicker/A1.xlsx', name: '시간표.xlsx', size: 9000, lastModified: 0 }],
  });

  expect(await filePicker.pickFile()).toEqual({ uri: 'file:///cache/DocumentPicker/A1.xlsx', name: '시간표.xlsx' });
});

test('returns null when the user cancels', async () => {
  expect(await filePicker.pickFile()).toBeNull();
});

test('offers Excel, Hancom Office and generic binary files', async () => {
  await filePicker.pickFile();

  expect(getDocumentAsync.mock.lastCall[0].type).toEqual([
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.ms-excel',
    'application/haansoftxlsx',
    'application/haansoftxls',
    'application/octet-stream',
  ]);
});
