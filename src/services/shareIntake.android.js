import { ShareIntentModule } from 'expo-share-intent';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';
import { useEffect, useEffectEvent } from 'react';
import { logError } from '../context/logError';
import { selectIncomingFile } from './incomingFiles';
import { isTemporaryCopy } from './temporaryCopies';

// Every other error either belongs to a VIEW intent, which `linking` reports, or is followed by an onChange event.
const MISSING_FILE_ERROR_PREFIX = 'empty uri';

/**
 * `filePath` is not URL-encoded. It is either the library's copy in the cache directory or a path in shared storage,
 * which the app has no permission to read.
 */
function selectUri({ filePath, contentUri }) {
  if (!filePath) return contentUri;
  const fileUri = `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
  return isTemporaryCopy(fileUri) ? fileUri : contentUri;
}

/** The payload has no `files` when the share is text. */
function parseSharedFiles({ files = [] }) {
  return files.map((file) => ({ uri: selectUri(file), name: file.fileName ?? null }));
}

/** Calls `onFile({ uri, name })` once per share. Uses the native module, because `useShareIntent` drops content URIs. */
function Subscription({ onFile }) {
  const reportFiles = useEffectEvent((files) => {
    clearSharedPayloads();
    onFile(selectIncomingFile(files));
  });

  useEffect(() => {
    const subscriptions = [
      ShareIntentModule.addListener('onChange', ({ value }) => reportFiles(parseSharedFiles(value))),
      ShareIntentModule.addListener('onError', ({ value }) => {
        if (value.startsWith(MISSING_FILE_ERROR_PREFIX)) reportFiles([]);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // When Android restores the activity of an ended process, the share arrives in onNewIntent before JavaScript runs.
  // expo-share-intent loses that intent, whereas expo-sharing retains the latest one.
  useEffect(() => {
    getResolvedSharedPayloadsAsync().then(
      (payloads) => {
        if (payloads.length > 0)
          reportFiles(payloads.map(({ value, originalName }) => ({ uri: value, name: originalName })));
      },
      (error) => {
        logError('getResolvedSharedPayloadsAsync', error);
        reportFiles([]);
      },
    );
  }, []);

  return null;
}

export const shareIntake = { Subscription };
