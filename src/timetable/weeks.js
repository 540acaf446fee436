import { addDays, DAYS_PER_WEEK, getWeekStart } from './dates';
import { groupItems } from './groupItems';

/** Returns every Monday-to-Sunday week of the term in order, empty weeks included. */
export function listWeeks({ importRecord, sessions, periods }) {
  const { termStart, firstWeekIndex, weekCount } = importRecord;
  const firstMonday = getWeekStart(termStart);
  const sessionsByWeekIndex = groupItems(sessions, (session) => session.weekIndex);
  const periodsByWeekIndex = groupItems(periods, (period) => period.weekIndex);

  return Array.from({ length: weekCount }, (_, offset) => {
    const weekIndex = firstWeekIndex + offset;
    const startDate = addDays(firstMonday, offset * DAYS_PER_WEEK);
    return {
      weekNumber: weekIndex + 1,
      startDate,
      endDate: addDays(startDate, DAYS_PER_WEEK - 1),
      sessions: sessionsByWeekIndex.get(weekIndex) ?? [],
      periods: periodsByWeekIndex.get(weekIndex) ?? [],
    };
  });
}

export function isDateInWeek(week, date) {
  return week.startDate <= date && date <= week.endDate;
}

/** Returns the week that contains `date`, or the first or last week when `date` is outside the term. */
export function findNearestWeek(weeks, date) {
  return weeks.find((week) => date <= week.endDate) ?? weeks[weeks.length - 1];
}
