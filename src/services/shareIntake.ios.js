import { useLinkingURL } from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../context/logError';
import { selectIncomingFile } from './incomingFiles';

const SHARE_EXTENSION_URL_MARKER = '://dataUrl=';

/** `payloadJson` has no `files` when the share is text. */
function parseSharedFiles(payloadJson) {
  const { files = [] } = JSON.parse(payloadJson);
  return files.map((file) => ({ uri: file.path, name: file.fileName }));
}

/** Calls `onFile({ uri, name })` once per share. Uses the native module, because `useShareIntent` can read one twice. */
function Subscription({ onFile }) {
  const url = useLinkingURL();

  const reportFiles = useEffectEvent((files) => {
    ShareIntentModule.clearShareIntent(getShareExtensionKey());
    onFile(selectIncomingFile(files));
  });

  useEffect(() => {
    const subscription = ShareIntentModule.addListener('onChange', ({ value }) => reportFiles(parseSharedFiles(value)));
    return () => subscription.remove();
  }, []);

  // The share extension opens a unique URL for each share.
  useEffect(() => {
    if (!url?.includes(SHARE_EXTENSION_URL_MARKER)) return;
    ShareIntentModule.getShareIntent(url).catch((error) => {
      logError('getShareIntent', error);
      reportFiles([]);
    });
  }, [url]);

  return null;
}

export const shareIntake = { Subscription };
