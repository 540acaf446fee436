const CLASS_KINDS = ['lecture', 'practical', 'pbl'];
const WHITESPACE_PATTERN = /\s/g;

export function isExam(session) {
  return session.kind === 'exam';
}

/** Two cells have the same key when their `rawText` differs only in white space or Unicode form. */
export function getTextKey({ rawText }) {
  return rawText.normalize('NFKC').replace(WHITESPACE_PATTERN, '');
}

/** Exams, holidays and self-study are sessions but not classes. */
export function countClasses(sessions) {
  return sessions.filter((session) => CLASS_KINDS.includes(session.kind)).length;
}

/** Returns the element of `sessions` that now holds the cell of `session`, which the Exam switch may have joined. */
export function findCurrentSession(sessions, session) {
  return sessions.find(
    (candidate) =>
      candidate.date === session.date &&
      candidate.periodEnd >= session.periodStart &&
      getTextKey(candidate) === getTextKey(session),
  );
}
