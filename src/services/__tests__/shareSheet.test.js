import { shareAsync } from 'expo-sharing';
import { shareSheet } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));

test('shares the file as text/calendar', async () => {
  await shareSheet.shareCalendarFile('file:///cache/exports/exams.ics', 'Export to calendar');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/exams.ics', {
    mimeType: 'text/calendar',
    dialogTitle: 'Export to calendar',
  });
});

test('rejects when the sheet cannot open', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

  await expect(shareSheet.shareCalendarFile('file:///missing.ics', 'Export')).rejects.toThrow('Failed to share');
});
