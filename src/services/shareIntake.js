import { useLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { hasSpreadsheetExtension } from './spreadsheetTypes';
import { isTemporaryCopy } from './temporaryCopies';

const SHARE_EXTENSION_URL_MARKER = '://dataUrl=';
const MISSING_FILE = { uri: null, name: null };

// Every other error either belongs to a VIEW intent, which `linking` reports, or is followed by an onChange event.
const MISSING_FILE_ERROR_PREFIX = 'empty uri';

/**
 * `filePath` is not URL-encoded. It is either the library's copy in the cache directory or a path in shared storage,
 * which the app has no permission to read.
 */
function selectAndroidUri({ filePath, contentUri }) {
  if (!filePath) return contentUri;
  const fileUri = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  return isTemporaryCopy(fileUri) ? fileUri : contentUri;
}

/** `payload` is JSON text on iOS and an object on Android. It has no `files` when the share is text. */
function parseSharedFiles(payload) {
  if (Platform.OS === 'ios') {
    const { files = [] } = JSON.parse(payload);
    return files.map((file) => ({ uri: file.path, name: file.fileName }));
  }
  const { files = [] } = payload;
  return files.map((file) => ({ uri: selectAndroidUri(file), name: file.fileName ?? null }));
}

function selectIncomingFile(files) {
  return files.find((file) => hasSpreadsheetExtension(file.name)) ?? files[0] ?? MISSING_FILE;
}

/**
 * Calls `onFile({ uri, name })` once per share. It uses the library's native module, because `useShareIntent` drops
 * the content URI on Android and can read one share twice on iOS.
 */
function Subscription({ onFile }) {
  const url = useLinkingURL() ?? '';

  const reportFile = useEffectEvent((incomingFile) => {
    ShareIntentModule.clearShareIntent(getShareExtensionKey());
    onFile(incomingFile);
  });

  useEffect(() => {
    const subscriptions = [
      ShareIntentModule.addListener('onChange', ({ value }) => reportFile(selectIncomingFile(parseSharedFiles(value)))),
      ShareIntentModule.addListener('onError', ({ value }) => {
        if (value.startsWith(MISSING_FILE_ERROR_PREFIX)) reportFile(MISSING_FILE);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android keeps the share that started the activity until it is requested. On iOS each share opens a unique URL.
  useEffect(() => {
    if (Platform.OS === 'ios' && !url.includes(SHARE_EXTENSION_URL_MARKER)) return;
    ShareIntentModule.getShareIntent(url).catch((error) => {
      console.warn('getShareIntent failed', error);
      reportFile(MISSING_FILE);
    });
  }, [url]);

  return null;
}

export const shareIntake = { Subscription };
