import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../src/timetable/dates';
import { createGridSheet } from '../../test/factories/gridSheet';
import { writeWorkbook } from '../../test/factories/workbook';
import { createTermCells, CURRENT_WEEK_NUMBER, SAMPLE_EXAMS } from './sampleTerm';
import VOCABULARY from './vocabulary.json';

// Moves the histology exam, removes the ethics test and adds an immunology exam.
const REVISED_EXAMS = [
  ...SAMPLE_EXAMS.filter(({ subject }) => subject !== 'histology' && subject !== 'ethics'),
  { subject: 'histology', weekNumber: 9, weekday: 3, periodStart: 5, periodEnd: 6 },
  { subject: 'immunology', weekNumber: 15, weekday: 4, periodStart: 1, periodEnd: 2 },
];

function getSampleTermStart(today) {
  return addDays(getWeekStart(today), -(CURRENT_WEEK_NUMBER - 1) * DAYS_PER_WEEK);
}

export function createTermBytes(language, today) {
  const cells = createTermCells({ language, firstMonday: getSampleTermStart(today) });
  return writeWorkbook([createGridSheet(cells)]);
}

/** A revision of the term, with a sheet for each of two year groups. */
export function createRevisionBytes(language, today) {
  const firstMonday = getSampleTermStart(today);
  const [firstSheetName, secondSheetName] = VOCABULARY[language].sheetNames;
  return writeWorkbook([
    createGridSheet(createTermCells({ language, firstMonday, exams: REVISED_EXAMS }), firstSheetName),
    createGridSheet(createTermCells({ language, firstMonday, weekCount: 16 }), secondSheetName),
  ]);
}

export function createSeatingPlanBytes() {
  const rows = [
    ['Row', 'Left', 'Right'],
    ['A', 'Minji', 'Joon'],
    ['B', 'Sora', 'Hyun'],
  ];
  return writeWorkbook([{ name: 'Seats', rows }]);
}

export const SAMPLE_FILES = [
  { name: 'timetable.xlsx', description: '18 weeks in English', createBytes: (today) => createTermBytes('en', today) },
  {
    name: '본과 1학년 시간표.xlsx',
    description: '18 weeks in Korean',
    createBytes: (today) => createTermBytes('ko', today),
  },
  {
    name: 'timetable-v2.xlsx',
    description: 'A revision with changed exams and two sheets',
    createBytes: (today) => createRevisionBytes('en', today),
  },
  { name: 'seating-plan.xlsx', description: 'Not a timetable', createBytes: createSeatingPlanBytes },
];
