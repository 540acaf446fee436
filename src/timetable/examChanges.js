import { isUpcoming } from './countdown';

/**
 * Pairs the exams of two imports as `{ oldExam, newExam }`, with null for a missing side. Both lists are sorted by date.
 * Titles repeat within a term, so exams that kept their date are paired before any exam is taken as moved.
 */
export function matchExams(oldExams, newExams, today) {
  const matchRules = [
    (oldExam, newExam) => oldExam.date === newExam.date && oldExam.startTime === newExam.startTime,
    (oldExam, newExam) => oldExam.date === newExam.date,
    (oldExam, newExam) => isUpcoming(oldExam, today) && isUpcoming(newExam, today),
  ];
  const unmatchedOldExams = [...oldExams];
  const pairs = newExams.map((newExam) => ({ oldExam: null, newExam }));

  for (const isMatch of matchRules) {
    for (const pair of pairs.filter(({ oldExam }) => oldExam === null)) {
      const index = unmatchedOldExams.findIndex(
        (oldExam) => oldExam.title === pair.newExam.title && isMatch(oldExam, pair.newExam),
      );
      if (index !== -1) pair.oldExam = unmatchedOldExams.splice(index, 1)[0];
    }
  }
  return [...pairs, ...unmatchedOldExams.map((oldExam) => ({ oldExam, newExam: null }))];
}

function getChangeType({ oldExam, newExam }) {
  if (!oldExam) return 'added';
  if (!newExam) return 'removed';
  return oldExam.date === newExam.date && oldExam.startTime === newExam.startTime ? null : 'moved';
}

/** Returns the pairs from `matchExams` that change an upcoming exam, each with its `type`: moved, added or removed. */
export function listExamChanges(pairs, today) {
  return pairs
    .filter(({ oldExam, newExam }) => isUpcoming(newExam ?? oldExam, today))
    .map((pair) => ({ ...pair, type: getChangeType(pair) }))
    .filter((change) => change.type !== null);
}
