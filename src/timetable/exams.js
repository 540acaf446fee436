import { isExam } from './sessions';

function createExam({ id, importId, date, startTime, hasDefaultTimes, title }) {
  return {
    id,
    importId,
    sessionId: id,
    date,
    // A time that the file does not state must not reach a reminder or a calendar.
    startTime: hasDefaultTimes ? null : startTime,
    title,
    // Exams on one date share a reminder.
    notificationId: `exam-${date}`,
  };
}

/** Returns an exam for each exam session. A session that has one in `storedExams` keeps it, and so its id. */
export function listExams(sessions, storedExams) {
  const storedExamBySessionId = new Map(storedExams.map((exam) => [exam.sessionId, exam]));
  return sessions.filter(isExam).map((session) => storedExamBySessionId.get(session.id) ?? createExam(session));
}

export function findExamSession(sessions, exam) {
  return sessions.find((session) => session.id === exam.sessionId);
}
