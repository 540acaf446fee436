import { useEffect, useState } from 'react';
import { useData } from '../context/DataContext';
import { logError } from '../context/logError';
import { useServices } from '../context/ServicesContext';
import { ImportError } from '../importer/ImportError';
import { readWorkbook } from '../importer/readWorkbook';

async function loadWorkbook(fileStore, file, importId) {
  let sourcePath = null;
  try {
    sourcePath = await fileStore.copyIntoSandbox(file, importId);
    return { sourcePath, sheets: readWorkbook(await fileStore.readBytes(sourcePath)) };
  } catch (error) {
    if (error instanceof ImportError) return { sourcePath, refusalCode: error.code };
    logError('loadWorkbook', error);
    return { sourcePath, refusalCode: 'fileUnavailable' };
  }
}

/**
 * Copies `file` into the sandbox and reads it. Returns null while reading, then `{ sourcePath, sheets }` or
 * `{ refusalCode }`. On unmount the copy is deleted, unless it has become the source of the active timetable.
 */
export function useWorkbook(file, importId) {
  const { fileStore } = useServices();
  const { discardFileCopy } = useData();
  const [workbook, setWorkbook] = useState(null);

  useEffect(() => {
    const workbookPromise = loadWorkbook(fileStore, file, importId);
    workbookPromise.then(setWorkbook);
    return () => {
      workbookPromise.then(({ sourcePath }) => sourcePath && discardFileCopy(sourcePath));
    };
  }, [fileStore, file, importId, discardFileCopy]);

  return workbook;
}
