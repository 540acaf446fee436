import { Directory, Paths } from 'expo-file-system';
import { hasSpreadsheetExtension } from './spreadsheetTypes';

/** Returns the directories in which the system and the libraries leave their copy of an incoming file. */
function getTemporaryDirectories() {
  return [
    Paths.cache, // Share, on Android
    ...Object.values(Paths.appleSharedContainers), // Share, on iOS
    new Directory(Paths.document, 'Inbox'), // Open in, on iOS
    new Directory(Paths.cache, 'DocumentPicker'),
  ];
}

/** On iOS, /var is a symbolic link to /private/var, and URIs arrive in both spellings. */
function normalizeDirectoryUri(uri) {
  return uri.replace('file:///private/var/', 'file:///var/').replace(/\/$/, '');
}

/** Returns false for a `uri` that can be the user's own file, which the app must never delete. */
export function isTemporaryCopy(uri) {
  if (!uri.startsWith('file:')) return false;
  const parentUri = normalizeDirectoryUri(Paths.dirname(uri));
  return getTemporaryDirectories().some((directory) => normalizeDirectoryUri(directory.uri) === parentUri);
}

/** The directories also hold files of the system and of other libraries, so only spreadsheets are listed. */
export function listTemporaryCopies() {
  return getTemporaryDirectories()
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list())
    .filter((entry) => hasSpreadsheetExtension(entry.name));
}
