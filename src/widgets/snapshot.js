import { countDaysLeft, findNextExam } from '../timetable/countdown';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStart } from '../timetable/dates';
import { findPartitionIndex } from '../timetable/findPartitionIndex';

/** Returns the sessions from `startDate` to `endDate`, both inclusive. `sessions` is sorted by date. */
export function sliceSessions(sessions, startDate, endDate) {
  return sessions.slice(
    findPartitionIndex(sessions, (session) => session.date < startDate),
    findPartitionIndex(sessions, (session) => session.date <= endDate),
  );
}

/** Returns the sessions of the local day and of the Monday-to-Sunday week of `instant`, and the next exam. */
export function buildWidgetSnapshot({ sessions, exams }, instant) {
  const date = getLocalDate(instant);
  const weekStart = getWeekStart(date);
  const exam = findNextExam(exams, date);
  return {
    generatedAt: instant.toISOString(),
    today: sliceSessions(sessions, date, date),
    week: sliceSessions(sessions, weekStart, addDays(weekStart, DAYS_PER_WEEK - 1)),
    nextExam: exam && { title: exam.title, date: exam.date, daysLeft: countDaysLeft(exam, date) },
  };
}
