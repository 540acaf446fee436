// A `date` is a 'YYYY-MM-DD' string, a `time` is an 'HH:mm' string, and an `instant` is a Date.
// Date arithmetic runs in UTC, where every day has 24 hours.

export const DAYS_PER_WEEK = 7;
export const SATURDAY_INDEX = 5;
export const MILLISECONDS_PER_MINUTE = 60 * 1000;
const MILLISECONDS_PER_DAY = 24 * 60 * MILLISECONDS_PER_MINUTE;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** `month` is 1-based. */
export function createDate(year, month, day) {
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

export function createTime(hours, minutes) {
  return `${padNumber(hours)}:${padNumber(minutes)}`;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getMinutesOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getLocalDate(instant) {
  return createDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function getLocalTime(instant) {
  return createTime(instant.getHours(), instant.getMinutes());
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function createLocalInstant(date, time = '00:00') {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** Returns an instant that only carries `time`, on a date with no daylight saving transition. */
export function createTimeOfDayInstant(time) {
  return createLocalInstant('2026-01-15', time);
}
