const CLASS_KINDS = ['lecture', 'practical', 'pbl'];

/** Exams, holidays and self-study are sessions but not classes. */
export function countClasses(sessions) {
  return sessions.filter((session) => CLASS_KINDS.includes(session.kind)).length;
}

/** Returns the element of `sessions` that now holds the cell of `session`, which the Exam switch may have joined. */
export function findCurrentSession(sessions, { date, rawText, periodStart }) {
  return sessions.find(
    (session) => session.date === date && session.rawText === rawText && session.periodEnd >= periodStart,
  );
}
