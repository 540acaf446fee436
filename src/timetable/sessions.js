const CLASS_KINDS = ['lecture', 'practical', 'pbl'];

/** Exams, holidays and self-study are sessions but not classes. */
export function countClasses(sessions) {
  return sessions.filter((session) => CLASS_KINDS.includes(session.kind)).length;
}
