// An exam override is the user's choice on the Exam switch: `{ date, rawText, kind, isTextUnique }`.
import { listExams } from './exams';
import { joinConsecutiveExams } from './joinConsecutiveExams';

function isTextUnique(sessions, rawText) {
  return sessions.filter((session) => session.rawText === rawText).length === 1;
}

/**
 * An override follows its cell to another date only when rawText is unique both in the file where the choice was made
 * and in `sessions`. Otherwise it could switch off a different exam that has the same text.
 */
function isOverrideOf(override, session, sessions) {
  if (override.rawText !== session.rawText) return false;
  return override.date === session.date || (override.isTextUnique && isTextUnique(sessions, session.rawText));
}

/** Returns a copy of `overrides` that gives `session`, one of the stored `sessions`, the given `kind`. */
export function replaceExamOverride(overrides, sessions, session, kind) {
  const { date, rawText } = session;
  const otherOverrides = overrides.filter((override) => !isOverrideOf(override, session, sessions));
  return [...otherOverrides, { date, rawText, kind, isTextUnique: isTextUnique(sessions, rawText) }];
}

/** Returns the timetable that the screens, reminders, widgets and calendar file use. */
export function applyExamOverrides(storedTimetable, overrides) {
  const overriddenSessions = storedTimetable.sessions.map((session) => {
    const override = overrides.find((candidate) => isOverrideOf(candidate, session, storedTimetable.sessions));
    return override ? { ...session, kind: override.kind } : session;
  });
  const sessions = joinConsecutiveExams(overriddenSessions, storedTimetable.periods);
  return { ...storedTimetable, sessions, exams: listExams(sessions, storedTimetable.exams) };
}
