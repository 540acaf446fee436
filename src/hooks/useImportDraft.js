import { useMemo, useState } from 'react';
import { useData } from '../context/DataContext';
import { useServices } from '../context/ServicesContext';
import { ImportError } from '../importer/ImportError';
import { parseSheets } from '../importer/parseSheets';
import { isWithinSizeLimit } from '../storage/storedData';
import { getLocalDate } from '../timetable/dates';
import { prepareImport } from '../timetable/prepareImport';
import { useWorkbook } from './useWorkbook';

function buildDraft(sheets, sheetName, importOptions) {
  try {
    const parsedTerm = parseSheets(sheets, { today: getLocalDate(importOptions.now), sheetName });
    const preparedImport = prepareImport(parsedTerm, importOptions);
    if (!isWithinSizeLimit(preparedImport.timetable)) return { refusalCode: 'timetableTooLarge' };
    const { warnings, examNotes, sheetOptions } = parsedTerm;
    return { ...preparedImport, warnings, examNotes, sheetOptions };
  } catch (error) {
    if (error instanceof ImportError) return { refusalCode: error.code };
    throw error;
  }
}

/**
 * Reads `file` without changing stored data. `draft` is null while reading, then
 * `{ timetable, examChanges, switchedOffExams, warnings, examNotes, sheetOptions }` or `{ refusalCode }`.
 */
export function useImportDraft(file, fileName, importId) {
  const { clock } = useServices();
  const { timetable, examOverrides } = useData();
  // Fixed at mount, so that the draft is not compared with itself after it is saved.
  const [currentTimetable] = useState(timetable);
  const [sheetName, selectSheet] = useState(currentTimetable?.importRecord.sheetName);
  const workbook = useWorkbook(file, importId);

  const draft = useMemo(() => {
    if (!workbook?.sheets) return workbook;
    const source = { importId, fileName, sourcePath: workbook.sourcePath };
    return buildDraft(workbook.sheets, sheetName, { source, currentTimetable, examOverrides, now: clock.getNow() });
  }, [workbook, sheetName, importId, fileName, currentTimetable, examOverrides, clock]);

  return { draft, selectSheet };
}
