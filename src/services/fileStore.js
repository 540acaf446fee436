import { Directory, File, Paths } from 'expo-file-system';
import { ImportError } from '../importer/ImportError';
import { MAX_FILE_BYTES } from '../importer/limits';
import { isTemporaryCopy, listTemporaryCopies } from './temporaryCopies';

// Both are in the cache directory, because iOS includes the document directory in backups.
const IMPORT_DIRECTORY_NAME = 'imports';
const EXPORT_DIRECTORY_NAME = 'exports';

function ensureDirectory(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  return directory;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** A `sourcePath` is relative to the cache directory, whose absolute path changes when an iOS app is updated. */
export const fileStore = {
  /** Resolves to the `sourcePath` of the copy. Deletes a temporary copy at `uri`, also when it rejects. */
  async copyIntoSandbox({ uri }, importId) {
    if (!uri) throw new Error(`incomingFile.uri is ${uri}`);
    const incomingFile = new File(uri);
    try {
      const { size } = incomingFile;
      if (size !== null && size > MAX_FILE_BYTES) {
        throw new ImportError('fileTooLarge', `size ${size} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
      }
      await incomingFile.copy(new File(ensureDirectory(IMPORT_DIRECTORY_NAME), importId));
      return `${IMPORT_DIRECTORY_NAME}/${importId}`;
    } finally {
      if (isTemporaryCopy(uri)) deleteIfExists(incomingFile);
    }
  },

  async readBytes(sourcePath) {
    return new File(Paths.cache, sourcePath).bytes();
  },

  async deleteFile(sourcePath) {
    deleteIfExists(new File(Paths.cache, sourcePath));
  },

  /** Replaces any file with the same `fileName`, and resolves to its URI. */
  async writeTextFile(fileName, text) {
    const file = new File(ensureDirectory(EXPORT_DIRECTORY_NAME), fileName);
    file.write(text);
    return file.uri;
  },

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.cache, IMPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    listTemporaryCopies().forEach((file) => file.delete());
  },
};
