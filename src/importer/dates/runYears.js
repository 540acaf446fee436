// Compares the possible start years of a run (see `listDateRuns`). A span is `{ start, end }`, two inclusive dates.
import { addDays, countDaysBetween, createDate, getWeekdayIndex, getYear, SATURDAY_INDEX } from '../../timetable/dates';
import { findMaximum } from '../findMaximum';

// Files list their weeks in order, so a gap before a span counts more than a gap after it.
const BACKWARD_GAP_WEIGHT = 3;

/** Returns March 1 for February 29 of a common year. */
export function createCalendarDate(year, { month, day }) {
  return month === 2 && day === 29 ? addDays(createDate(year, 2, 28), 1) : createDate(year, month, day);
}

export function getEntryDate(entry, startYear) {
  return createCalendarDate(startYear + entry.yearOffset, entry);
}

export function getRunSpan({ entries }, startYear) {
  return { start: getEntryDate(entries[0], startYear), end: getEntryDate(entries.at(-1), startYear) };
}

/** Returns the smallest span that contains `span` and, unless it is null, `otherSpan`. */
export function joinSpans(span, otherSpan) {
  if (!otherSpan) return span;
  return {
    start: span.start < otherSpan.start ? span.start : otherSpan.start,
    end: span.end > otherSpan.end ? span.end : otherSpan.end,
  };
}

/** Returns the number of days that `run` shares with `span`, or the negative weighted gap between them. */
export function measureProximity(run, startYear, span) {
  const { start, end } = getRunSpan(run, startYear);
  const overlap = countDaysBetween(start > span.start ? start : span.start, end < span.end ? end : span.end);
  return end < span.start ? overlap * BACKWARD_GAP_WEIGHT : overlap;
}

export function findNearestYear(run, span) {
  const years = [getYear(span.start), getYear(span.end), getYear(span.end) + 1, getYear(span.start) - 1];
  return findMaximum(years, (year) => measureProximity(run, year, span));
}

export function hasWeekendDate(run, startYear) {
  return run.entries.some((entry) => getWeekdayIndex(getEntryDate(entry, startYear)) >= SATURDAY_INDEX);
}

/** True when `run` prints weekdays and most of them are right for `startYear`. */
export function matchesWeekdays(run, startYear) {
  const entries = run.entries.filter((entry) => entry.weekdayIndex !== null);
  const matches = entries.filter((entry) => getWeekdayIndex(getEntryDate(entry, startYear)) === entry.weekdayIndex);
  return matches.length > entries.length / 2;
}
