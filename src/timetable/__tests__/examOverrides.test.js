import { createTimetable } from '../../../test/factories/timetable';
import { applyExamOverrides, replaceExamOverride } from '../examOverrides';

function createExamTimetable(dates) {
  return createTimetable(dates.map((date) => ({ date, title: '형성평가', kind: 'exam' })));
}

/** Switches off the first exam of `oldDates`, re-imports `newDates`, and returns the dates that are still exams. */
function listExamDatesAfterReimport(oldDates, newDates) {
  const { sessions } = createExamTimetable(oldDates);
  const overrides = replaceExamOverride([], sessions, sessions[0], 'lecture');
  return applyExamOverrides(createExamTimetable(newDates), overrides).exams.map((exam) => exam.date);
}

test('applies only to its own date when the text repeats', () => {
  expect(listExamDatesAfterReimport(['2026-03-13', '2026-03-20'], ['2026-03-13', '2026-03-20'])).toEqual([
    '2026-03-20',
  ]);
});

test('follows a moved cell whose text is unique', () => {
  expect(listExamDatesAfterReimport(['2026-03-13'], ['2026-03-20'])).toEqual([]);
});

test('follows a text that fills several cells of one date', () => {
  expect(listExamDatesAfterReimport(['2026-03-13', '2026-03-13'], ['2026-03-20', '2026-03-20'])).toEqual([]);
});

test('applies to a cell whose text changed only in white space', () => {
  const override = { date: '2026-03-13', rawText: '형성 평가\n', kind: 'lecture', isTextUnique: false };

  expect(applyExamOverrides(createExamTimetable(['2026-03-13']), [override]).exams).toEqual([]);
});

test('does not move to the other exam with the same text when its own cell is removed', () => {
  expect(listExamDatesAfterReimport(['2026-03-13', '2026-03-20'], ['2026-03-20'])).toEqual(['2026-03-20']);
});

test('does not follow a cell whose text repeats in the new file', () => {
  expect(listExamDatesAfterReimport(['2026-03-13'], ['2026-03-20', '2026-03-27'])).toEqual([
    '2026-03-20',
    '2026-03-27',
  ]);
});

test('a new choice for a moved cell replaces the override that followed it', () => {
  const { sessions } = createExamTimetable(['2026-03-20']);
  const oldOverride = { date: '2026-03-13', rawText: '형성평가', kind: 'lecture', isTextUnique: true };

  expect(replaceExamOverride([oldOverride], sessions, sessions[0], 'exam')).toEqual([
    { date: '2026-03-20', rawText: '형성평가', kind: 'exam', isTextUnique: true },
  ]);
});
