// jest-expo backs expo-file-system with the in-memory native module that the library ships.
import { Directory, File, Paths } from 'expo-file-system';
import { MAX_FILE_BYTES } from '../../importer/limits';
import { fileStore } from '../fileStore';

const PICKER_COPY_URI = 'file:///mock/cache/DocumentPicker/A1.xlsx';

function createFile(uri, bytes = Uint8Array.of(80, 75)) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

function copyIntoSandbox(uri) {
  return fileStore.copyIntoSandbox({ uri, name: null }, 'import-1');
}

beforeEach(() => {
  Paths.cache.create({ intermediates: true, overwrite: true });
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ 'group.app.blockbell.timetable': new Directory('file:///var/AppGroup/') });
});

afterEach(() => jest.restoreAllMocks());

describe('copyIntoSandbox', () => {
  test('returns a relative path that is named after the import', async () => {
    createFile(PICKER_COPY_URI);

    expect(await copyIntoSandbox(PICKER_COPY_URI)).toBe('imports/import-1');
  });

  test('makes a copy that readBytes reads', async () => {
    createFile(PICKER_COPY_URI, Uint8Array.of(1, 2, 3));

    const sourcePath = await copyIntoSandbox(PICKER_COPY_URI);

    expect(await fileStore.readBytes(sourcePath)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('accepts a file of MAX_FILE_BYTES', async () => {
    createFile(PICKER_COPY_URI, new Uint8Array(MAX_FILE_BYTES));

    expect(await copyIntoSandbox(PICKER_COPY_URI)).toBe('imports/import-1');
  });

  test('rejects a larger file with fileTooLarge', async () => {
    createFile(PICKER_COPY_URI, new Uint8Array(MAX_FILE_BYTES + 1));

    await expect(copyIntoSandbox(PICKER_COPY_URI)).rejects.toMatchObject({ code: 'fileTooLarge' });
  });

  test('accepts a file whose size is unknown', async () => {
    createFile(PICKER_COPY_URI);
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(null);

    expect(await copyIntoSandbox(PICKER_COPY_URI)).toBe('imports/import-1');
  });

  test('rejects a null uri', async () => {
    await expect(copyIntoSandbox(null)).rejects.toThrow('incomingFile.uri is null');
  });

  test('rejects a file that does not exist', async () => {
    await expect(copyIntoSandbox(PICKER_COPY_URI)).rejects.toThrow('does not exist');
  });

  test.each([
    ['the picker', PICKER_COPY_URI],
    ['an Android share', 'file:///mock/cache/%ED%91%9C%20%232%20100%25.xlsx'],
    ['the iOS share extension', 'file:///private/var/AppGroup/B2.xlsx'],
    ['the iOS Inbox', 'file:///mock/document/Inbox/term.xlsx'],
  ])('deletes the temporary copy of %s', async (_origin, uri) => {
    const temporaryCopy = createFile(uri);

    await copyIntoSandbox(uri);

    expect(temporaryCopy.exists).toBe(false);
  });

  test('deletes the temporary copy of a file that it rejects', async () => {
    const temporaryCopy = createFile(PICKER_COPY_URI, new Uint8Array(MAX_FILE_BYTES + 1));

    await Promise.allSettled([copyIntoSandbox(PICKER_COPY_URI)]);

    expect(temporaryCopy.exists).toBe(false);
  });

  test.each([
    'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fterm.xlsx',
    'file:///storage/emulated/0/Download/term.xlsx',
    'file:///private/var/OtherAppGroup/term.xlsx',
    'file:///mock/cache-backup/term.xlsx',
    'file:///mock/cache/..%2Fdatabases%2Fterm.xlsx',
  ])('keeps the original file at %s', async (uri) => {
    const originalFile = createFile(uri);

    await copyIntoSandbox(uri);

    expect(originalFile.exists).toBe(true);
  });
});

describe('deleteFile', () => {
  test('deletes the copy at sourcePath', async () => {
    const copy = createFile('file:///mock/cache/imports/import-1');

    await fileStore.deleteFile('imports/import-1');

    expect(copy.exists).toBe(false);
  });

  test('resolves when the system has already purged the copy', async () => {
    await expect(fileStore.deleteFile('imports/import-1')).resolves.toBeUndefined();
  });
});

describe('writeTextFile', () => {
  test('returns a URI that ends in the file name', async () => {
    expect(await fileStore.writeTextFile('exams.ics', 'text')).toBe('file:///mock/cache/exports/exams.ics');
  });

  test('replaces the text of an earlier file', async () => {
    await fileStore.writeTextFile('exams.ics', 'a longer first text');

    const uri = await fileStore.writeTextFile('exams.ics', '해부학');

    expect(await new File(uri).text()).toBe('해부학');
  });
});

describe('deleteAllFiles', () => {
  test.each([
    'file:///mock/cache/imports/import-1',
    'file:///mock/cache/exports/exams.ics',
    'file:///mock/cache/term.xls',
    'file:///mock/document/Inbox/term.xlsx',
    'file:///var/AppGroup/B2.xlsx',
    PICKER_COPY_URI,
  ])('deletes %s', async (uri) => {
    const file = createFile(uri);

    await fileStore.deleteAllFiles();

    expect(file.exists).toBe(false);
  });

  test("keeps the system's file in the app group", async () => {
    const systemFile = createFile('file:///var/AppGroup/.com.apple.mobile_container_manager.metadata.plist');

    await fileStore.deleteAllFiles();

    expect(systemFile.exists).toBe(true);
  });
});
