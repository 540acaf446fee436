import { DAYS_PER_WEEK } from '../../timetable/dates';
import { countDaysForward, shiftMonthDay } from './monthDays';

// Fewer consecutive dates do not show that a header holds one week.
const MIN_CONSECUTIVE_DATE_COUNT = 3;

/** Corrects a date whose neighbors leave room for exactly one day, which it is not. */
function correctInnerDate(readings, index) {
  const [previous, reading, next] = readings.slice(index - 1, index + 2);
  const isMistyped = countDaysForward(previous, next) === 2 && countDaysForward(previous, reading) !== 1;
  return isMistyped ? shiftMonthDay(previous, 1) : null;
}

/** Corrects the month of a week's first or last date, when its day continues the other dates. */
function correctOuterMonth(readings, index) {
  const otherReadings = index === 0 ? readings.slice(1) : readings.slice(0, -1);
  if (otherReadings.length < MIN_CONSECUTIVE_DATE_COUNT || readings.length > DAYS_PER_WEEK) return null;
  if (!otherReadings.every((reading, offset) => countDaysForward(otherReadings[0], reading) === offset)) return null;

  const expected = shiftMonthDay(otherReadings[0], index === 0 ? -1 : index);
  return expected.day === readings[index].day && expected.month !== readings[index].month ? expected : null;
}

/** Returns the `{ month, day }` that a mistyped readings[index] stands for, else null. `readings` is one header. */
export function findDateCorrection(readings, index) {
  const isOuterDate = index === 0 || index === readings.length - 1;
  return isOuterDate ? correctOuterMonth(readings, index) : correctInnerDate(readings, index);
}
