import { listExamChanges, matchExams } from '../examChanges';

const TODAY = '2026-03-09';

/** Compares two lists of exams that all have the same title, and returns `[type, oldDate, newDate]` for each change. */
function compareDates(oldDates, newDates) {
  const createExam = (date) => ({ title: '형성평가', date, startTime: '09:00' });
  const pairs = matchExams(oldDates.map(createExam), newDates.map(createExam), TODAY);
  return listExamChanges(pairs, TODAY).map(({ type, oldExam, newExam }) => [type, oldExam?.date, newExam?.date]);
}

test('pairs an unchanged date before it takes an exam as moved', () => {
  expect(compareDates(['2026-03-13', '2026-03-20'], ['2026-03-20', '2026-03-27'])).toEqual([
    ['moved', '2026-03-13', '2026-03-27'],
  ]);
});

test('pairs moved exams in date order', () => {
  expect(compareDates(['2026-03-13', '2026-03-20'], ['2026-03-14', '2026-03-21'])).toEqual([
    ['moved', '2026-03-13', '2026-03-14'],
    ['moved', '2026-03-20', '2026-03-21'],
  ]);
});

test('does not take a finished exam as moved to an upcoming date', () => {
  expect(compareDates(['2026-03-06'], ['2026-03-13'])).toEqual([['added', undefined, '2026-03-13']]);
});

test('reports an upcoming exam that moved to a past date as removed', () => {
  expect(compareDates(['2026-03-13'], ['2026-03-06'])).toEqual([['removed', '2026-03-13', undefined]]);
});

test('ignores changes among finished exams', () => {
  expect(compareDates(['2026-03-05'], ['2026-03-06'])).toEqual([]);
});
