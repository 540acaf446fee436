import { shareAsync } from 'expo-sharing';

export const shareSheet = {
  /** Resolves when the sheet closes, whether the user shared the file or cancelled. */
  shareCalendarFile: (uri, dialogTitle) => shareAsync(uri, { mimeType: 'text/calendar', dialogTitle }),
};
