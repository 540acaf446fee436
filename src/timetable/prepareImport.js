import { isUpcoming } from './countdown';
import { getLocalDate } from './dates';
import { listExamChanges, matchExams } from './examChanges';
import { applyExamOverrides } from './examOverrides';
import { isExam } from './sessions';

function createImportRecord(parsedTerm, source, currentTimetable, now) {
  return {
    id: source.importId,
    fileName: source.fileName,
    importedAt: now.toISOString(),
    termStart: parsedTerm.termStart,
    termEnd: parsedTerm.termEnd,
    firstWeekIndex: parsedTerm.firstWeekIndex,
    weekCount: parsedTerm.weekCount,
    warnings: parsedTerm.warnings.map((warning) => warning.code),
    sourcePath: source.sourcePath,
    sheetName: parsedTerm.sheetName,
    revision: currentTimetable ? currentTimetable.importRecord.revision + 1 : 0,
    active: true,
  };
}

/** Returns the upcoming sessions that the file names as exams and an exam override gives another kind. */
function listSwitchedOffExams(fileSessions, overriddenSessions, today) {
  const fileExamIds = new Set(fileSessions.filter(isExam).map((session) => session.id));
  return overriddenSessions.filter(
    (session) => fileExamIds.has(session.id) && !isExam(session) && isUpcoming(session, today),
  );
}

/**
 * Turns `parsedTerm`, the result of `parseSheets`, into the `timetable` to store, and lists its `examChanges` against
 * `currentTimetable` (null on a first import). `source` is `{ importId, fileName, sourcePath }`.
 */
export function prepareImport(parsedTerm, { source, currentTimetable, examOverrides, now }) {
  const { importId } = source;
  const today = getLocalDate(now);
  const sessions = parsedTerm.sessions.map((session, index) => ({ id: `${importId}-${index}`, importId, ...session }));
  const periods = parsedTerm.periods.map((period) => ({ importId, ...period }));
  const overriddenTerm = applyExamOverrides({ sessions, periods, exams: [] }, examOverrides);
  const pairs = matchExams(currentTimetable?.exams ?? [], overriddenTerm.exams, today);

  const timetable = {
    importRecord: createImportRecord(parsedTerm, source, currentTimetable, now),
    sessions,
    // A matched exam keeps its id, which is its calendar UID.
    exams: pairs
      .filter((pair) => pair.newExam)
      .map(({ oldExam, newExam }) => ({ ...newExam, id: (oldExam ?? newExam).id })),
    periods,
  };
  return {
    timetable,
    examChanges: currentTimetable ? listExamChanges(pairs, today) : null,
    switchedOffExams: listSwitchedOffExams(sessions, overriddenTerm.sessions, today),
  };
}
