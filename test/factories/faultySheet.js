import { addDays, DAYS_PER_WEEK } from '../../src/timetable/dates';

const WEEK_COUNT = 42;

/**
 * Returns a sheet that causes six warnings in 2026: a term that is over and longer than 40 weeks, periods without
 * times, and in its last week a mistyped year, a cell without a date and a cell in the lunch row.
 */
export function createFaultySheet() {
  const regularRows = Array.from({ length: WEEK_COUNT - 1 }, (_, weekIndex) => [
    ['', ...[0, 1, 2].map((dayIndex) => addDays('2025-01-06', weekIndex * DAYS_PER_WEEK + dayIndex))],
    ['Period 1', 'Anatomy', 'Physiology', 'Histology'],
    ['Period 2', 'Ethics', 'Genetics', 'Anatomy'],
  ]).flat();
  const lastWeekRows = [
    ['', '2025-10-20', '2024-10-21', '2025-10-22', '', '2025-10-24'],
    ['Period 1', 'Anatomy exam', 'Physiology', 'Histology', 'Seminar', 'Genetics'],
    ['Lunch', 'Club fair'],
    ['Period 2', 'Ethics', 'Genetics', 'Anatomy'],
  ];
  return { name: 'Timetable', rows: [...regularRows, ...lastWeekRows] };
}
