// Arithmetic on `{ month, day }` values whose year is not known yet. February 29 counts as March 1.

const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const DAYS_PER_YEAR = 365;

function getDayOfYear({ month, day }) {
  return DAYS_BEFORE_MONTH[month - 1] + day;
}

/** Returns the number of days from `start` to the next occurrence of `end`, from 0 to 364. */
export function countDaysForward(start, end) {
  return (getDayOfYear(end) - getDayOfYear(start) + DAYS_PER_YEAR) % DAYS_PER_YEAR;
}

/** `dayCount` is from -365 to 365. */
export function shiftMonthDay(monthDay, dayCount) {
  const dayOfYear = ((getDayOfYear(monthDay) - 1 + dayCount + DAYS_PER_YEAR) % DAYS_PER_YEAR) + 1;
  const monthIndex = DAYS_BEFORE_MONTH.findLastIndex((daysBeforeMonth) => daysBeforeMonth < dayOfYear);
  return { month: monthIndex + 1, day: dayOfYear - DAYS_BEFORE_MONTH[monthIndex] };
}
