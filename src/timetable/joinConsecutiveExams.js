import { getTextKey, isExam } from './sessions';

function findNextPeriod(periods, { weekIndex, periodEnd }) {
  return periods.find((entry) => entry.weekIndex === weekIndex && entry.period > periodEnd)?.period;
}

/** Returns `sessions`, sorted by date and period, with the same exam text in consecutive periods as one session. */
export function joinConsecutiveExams(sessions, periods) {
  const latestExamByKey = new Map();
  return sessions.flatMap((session) => {
    if (!isExam(session)) return [session];

    const key = `${session.date} ${getTextKey(session)}`;
    const previousExam = latestExamByKey.get(key);
    if (previousExam && findNextPeriod(periods, previousExam) === session.periodStart) {
      previousExam.periodEnd = session.periodEnd;
      previousExam.endTime = session.endTime;
      return [];
    }
    const exam = { ...session };
    latestExamByKey.set(key, exam);
    return [exam];
  });
}
