// An exam override is the user's choice on the Exam switch: `{ date, rawText, kind, isTextUnique }`.
import { listExams } from './exams';
import { groupItems } from './groupItems';
import { joinConsecutiveExams } from './joinConsecutiveExams';
import { getTextKey } from './sessions';

function hasSingleDate(sessions) {
  return sessions.every((session) => session.date === sessions[0].date);
}

/**
 * An override follows its cell to another date only when the text is on a single date both in the file where the
 * choice was made and in the current one. Otherwise it could switch off a different exam that has the same text.
 */
function listOverriddenSessions(override, sessionsByTextKey) {
  const sameTextSessions = sessionsByTextKey.get(getTextKey(override)) ?? [];
  if (override.isTextUnique && hasSingleDate(sameTextSessions)) return sameTextSessions;
  return sameTextSessions.filter((session) => session.date === override.date);
}

/** Returns a copy of `overrides` that gives `session` the given `kind`. `storedSessions` have no override applied. */
export function replaceExamOverride(overrides, storedSessions, session, kind) {
  const sessionsByTextKey = groupItems(storedSessions, getTextKey);
  const otherOverrides = overrides.filter(
    (override) => !listOverriddenSessions(override, sessionsByTextKey).some(({ id }) => id === session.id),
  );
  const isTextUnique = hasSingleDate(sessionsByTextKey.get(getTextKey(session)));
  return [...otherOverrides, { date: session.date, rawText: session.rawText, kind, isTextUnique }];
}

function overrideSessionKinds({ sessions, periods }, overrides) {
  if (overrides.length === 0) return sessions;
  const sessionsByTextKey = groupItems(sessions, getTextKey);
  const kindBySession = new Map(
    overrides.flatMap((override) =>
      listOverriddenSessions(override, sessionsByTextKey).map((session) => [session, override.kind]),
    ),
  );
  const overriddenSessions = sessions.map((session) =>
    kindBySession.has(session) ? { ...session, kind: kindBySession.get(session) } : session,
  );
  return joinConsecutiveExams(overriddenSessions, periods);
}

/** Returns the timetable that the screens, reminders, widgets and calendar file use. */
export function applyExamOverrides(storedTimetable, overrides) {
  const sessions = overrideSessionKinds(storedTimetable, overrides);
  return { ...storedTimetable, sessions, exams: listExams(sessions, storedTimetable.exams) };
}
