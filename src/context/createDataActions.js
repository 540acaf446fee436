import { classifyNonExamCell } from '../importer/classifyNonExamCell';
import { clearStoredData, DEFAULT_DATA, loadStoredData, removeCorruptValues, saveValue } from '../storage/storedData';
import { replaceExamOverride } from '../timetable/examOverrides';
import { replaceProfessorColor } from '../timetable/professors';
import { createTaskQueue } from './createTaskQueue';
import { INITIAL_STATE, reduceData } from './dataReducer';
import { logError, runAndLogError } from './logError';

/**
 * Returns the actions on stored data. They run one at a time, each on the result of the previous one.
 * An action calls `onStateChange` after its write succeeds; when the write fails, it rejects and changes nothing.
 */
export function createDataActions({ keyValueStore, fileStore }, onStateChange) {
  const enqueueTask = createTaskQueue();
  let state = INITIAL_STATE;

  function dispatchEvent(event) {
    state = reduceData(state, event);
    onStateChange(state);
  }

  async function writeValue(name, value) {
    await saveValue(keyValueStore, name, value);
    dispatchEvent({ type: 'valueSaved', name, value });
  }

  async function loadData() {
    try {
      dispatchEvent({ type: 'loaded', data: await loadStoredData(keyValueStore) });
    } catch (error) {
      logError('loadStoredData', error);
      dispatchEvent({ type: 'loadFailed' });
    }
  }

  /** Deletes a spreadsheet copy, unless it is the source of the active timetable. */
  async function discardFileCopy(sourcePath) {
    if (sourcePath === state.timetable?.importRecord.sourcePath) return;
    await runAndLogError('fileStore.deleteFile', () => fileStore.deleteFile(sourcePath));
  }

  async function replaceTimetable(timetable) {
    const replacedTimetable = state.timetable;
    await writeValue('timetable', timetable);
    if (replacedTimetable) await discardFileCopy(replacedTimetable.importRecord.sourcePath);
  }

  /** Keeps the colors, exam overrides and settings that are still readable. */
  async function recoverWithTimetable(timetable) {
    await saveValue(keyValueStore, 'timetable', timetable);
    await removeCorruptValues(keyValueStore);
    dispatchEvent({ type: 'loaded', data: await loadStoredData(keyValueStore) });
  }

  function saveTimetable(timetable) {
    return state.status === 'unreadable' ? recoverWithTimetable(timetable) : replaceTimetable(timetable);
  }

  function updateSettings(changes) {
    return writeValue('settings', { ...state.settings, ...changes });
  }

  function setProfessorColor(professor, colorHex) {
    return writeValue('professorColors', replaceProfessorColor(state.professorColors, professor, colorHex));
  }

  function setExamOverride(session, isExam) {
    const kind = isExam ? 'exam' : classifyNonExamCell(session.rawText);
    return writeValue(
      'examOverrides',
      replaceExamOverride(state.examOverrides, state.timetable.sessions, session, kind),
    );
  }

  /** Deletes the files first, so that after any failure Settings is still available for a retry. */
  async function deleteAllData() {
    await fileStore.deleteAllFiles();
    await clearStoredData(keyValueStore);
    dispatchEvent({ type: 'loaded', data: DEFAULT_DATA });
  }

  function serializeAction(action) {
    return (...args) => enqueueTask(() => action(...args));
  }

  return {
    loadData: serializeAction(loadData),
    discardFileCopy: serializeAction(discardFileCopy),
    saveTimetable: serializeAction(saveTimetable),
    updateSettings: serializeAction(updateSettings),
    setProfessorColor: serializeAction(setProfessorColor),
    setExamOverride: serializeAction(setExamOverride),
    deleteAllData: serializeAction(deleteAllData),
  };
}
