const WHITESPACE_PATTERN = /\s/g;

function findNextPeriod(periods, { weekIndex, periodEnd }) {
  return periods.find((entry) => entry.weekIndex === weekIndex && entry.period > periodEnd)?.period;
}

/** Returns `sessions`, sorted by date and period, with the same exam text in consecutive periods as one session. */
export function joinConsecutiveExams(sessions, periods) {
  const latestExamByKey = new Map();
  return sessions.flatMap((session) => {
    if (session.kind !== 'exam') return [session];

    const key = `${session.date} ${session.rawText.normalize('NFKC').replace(WHITESPACE_PATTERN, '')}`;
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
