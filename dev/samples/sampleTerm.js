// Builds the cells of an invented term. Weekdays are 0 for Monday to 6 for Sunday.
import { addDays, DAYS_PER_WEEK } from '../../src/timetable/dates';
import VOCABULARY from './vocabulary.json';

function createSlot(weekday, periodStart, periodEnd, type, laneIndex = 0) {
  return { weekday, periodStart, periodEnd, type, laneIndex };
}

const REGULAR_SLOTS = [
  createSlot(0, 1, 2, 'lectures'),
  createSlot(0, 3, 3, 'lectures'),
  createSlot(0, 4, 4, 'lectures'),
  createSlot(0, 5, 7, 'practicals'),
  createSlot(1, 1, 1, 'lectures'),
  createSlot(1, 2, 3, 'lectures'),
  createSlot(1, 4, 4, 'lectures'),
  createSlot(1, 5, 6, 'pblCases'),
  createSlot(1, 7, 8, 'selfStudy'),
  createSlot(2, 1, 2, 'lectures'),
  createSlot(2, 3, 4, 'lectures'),
  createSlot(2, 5, 8, 'practicals'),
  createSlot(3, 1, 2, 'lectures'),
  createSlot(3, 3, 3, 'lectures'),
  createSlot(3, 4, 4, 'lectures'),
  createSlot(3, 5, 6, 'pblCases'),
  createSlot(3, 7, 7, 'lectures'),
  createSlot(4, 1, 3, 'lectures'),
  createSlot(4, 5, 6, 'lectures'),
];

const EXTRA_SLOTS_BY_WEEK_NUMBER = {
  9: [createSlot(2, 5, 6, 'pblCases', 1), createSlot(2, 7, 8, 'practicals', 1)],
  11: [createSlot(5, 1, 3, 'practicals'), createSlot(6, 2, 3, 'lectures')],
  14: [createSlot(1, 9, 10, 'lectures'), createSlot(3, 10, 12, 'practicals')],
};

const BREAK_WEEK_NUMBER = 13;
const PROFESSOR_ROTATION = [0, 1, 1, 2, 0, 3, 4, 3, 0, 3, 5, 2, 0, 1, 4, 5, 0, 6, 1, 7, 8];

/** Today falls in this week of a sample file. */
export const CURRENT_WEEK_NUMBER = 7;

export const SAMPLE_EXAMS = [
  { subject: 'anatomy', weekNumber: 4, weekday: 4, periodStart: 1, periodEnd: 3 },
  { subject: 'pharmacology', weekNumber: 7, weekday: 4, periodStart: 1, periodEnd: 3 },
  { subject: 'histology', weekNumber: 9, weekday: 0, periodStart: 5, periodEnd: 6 },
  { subject: 'cardiology', weekNumber: 10, weekday: 5, periodStart: 1, periodEnd: 3 },
  { subject: 'respiratory', weekNumber: 12, weekday: 4, periodStart: 1, periodEnd: 2 },
  { subject: 'renal', weekNumber: 17, weekday: 4, periodStart: 2, periodEnd: 3 },
  { subject: 'ethics', weekNumber: 17, weekday: 4, periodStart: 5, periodEnd: 5 },
];

function isOverlapping(slot, exam) {
  return slot.weekday === exam.weekday && slot.periodStart <= exam.periodEnd && exam.periodStart <= slot.periodEnd;
}

/** Rotates the titles and the professors from week to week. */
function createSlotText(slot, slots, weekNumber, vocabulary) {
  if (slot.type === 'selfStudy') return vocabulary.selfStudy;
  const weekOffset = weekNumber - CURRENT_WEEK_NUMBER;
  const sameTypeSlots = slots.filter(({ type }) => type === slot.type);
  const titles = vocabulary[slot.type];
  const title = titles.at((sameTypeSlots.indexOf(slot) + weekOffset * sameTypeSlots.length) % titles.length);
  const professorIndex = PROFESSOR_ROTATION.at((slots.indexOf(slot) + weekOffset) % PROFESSOR_ROTATION.length);
  const text = `${title}\n(${vocabulary.professors[professorIndex]})`;
  return slot.type === 'practicals' ? `${text}\n${vocabulary.room}` : text;
}

function createWeekCells(weekNumber, exams, vocabulary) {
  const weekExams = exams.filter((exam) => exam.weekNumber === weekNumber);
  const slots = [...REGULAR_SLOTS, ...(EXTRA_SLOTS_BY_WEEK_NUMBER[weekNumber] ?? [])];
  const classCells = slots
    .filter((slot) => !weekExams.some((exam) => isOverlapping(slot, exam)))
    .map((slot) => ({ ...slot, text: createSlotText(slot, slots, weekNumber, vocabulary) }));
  return [...classCells, ...weekExams.map((exam) => ({ ...exam, text: vocabulary.exams[exam.subject] }))];
}

/** Returns the input of createGridSheet for a term that starts on `firstMonday`. */
export function createTermCells({ language, firstMonday, weekCount = 18, exams = SAMPLE_EXAMS }) {
  return Array.from({ length: weekCount }, (_, index) => index + 1)
    .filter((weekNumber) => weekNumber !== BREAK_WEEK_NUMBER)
    .flatMap((weekNumber) =>
      createWeekCells(weekNumber, exams, VOCABULARY[language]).map((cell) => ({
        ...cell,
        date: addDays(firstMonday, (weekNumber - 1) * DAYS_PER_WEEK + cell.weekday),
      })),
    );
}
