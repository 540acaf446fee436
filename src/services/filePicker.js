import { getDocumentAsync } from 'expo-document-picker';
import { ACCEPTED_MIME_TYPES } from './spreadsheetTypes';

export const filePicker = {
  /** Resolves to `{ uri, name }`, or null when the user cancels. Rejects while the picker is already open. */
  async pickFile() {
    const result = await getDocumentAsync({ type: ACCEPTED_MIME_TYPES, copyToCacheDirectory: true });
    if (result.canceled) return null;
    const [{ uri, name }] = result.assets;
    return { uri, name };
  },
};
