// In the importer a time of day is a number of minutes since midnight, until `formatTimeRange` converts it.
import { createTime } from '../timetable/dates';
import { memoizeByKey } from '../timetable/memoizeByKey';

export const MINUTES_PER_HOUR = 60;
export const HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR;
const LAST_MINUTE = 24 * MINUTES_PER_HOUR - 1;
const MAX_DURATION_MINUTES = 10 * MINUTES_PER_HOUR;

const TIME_PREFIX = String.raw`(?:(오전|오후|am|pm) ?)?`;
const HOURS = String.raw`(2[0-4]|[01]?\d)`;
const MINUTES = String.raw`(?: ?: ?([0-5]\d)(?::\d\d)?(?!\d)|시 ?([0-5]?\d)분|시(?![가-힣])|(?= ?[ap]m\b))`;
const TIME_SUFFIX = String.raw`(?: ?([ap])\.?m\b\.?)?`;
/** Matches 9:00, 09:00:00, 9시, 9시 30분, 오후 1:30, 1:30 PM and 9am, under the `i` flag. */
export const TIME_SOURCE = TIME_PREFIX + HOURS + MINUTES + TIME_SUFFIX;
const TIME = new RegExp(TIME_SOURCE, 'gi');
const AFTERNOON_MARKER = /^(?:오후|p)/i;

/** Returns the times in `text`, in order, and the text that remains without them. */
export function extractTimes(text) {
  const times = [];
  const remainder = text.replace(TIME, (_, prefix, hours, minutes, koreanMinutes, suffix) => {
    const time = Number(hours) * MINUTES_PER_HOUR + Number(minutes ?? koreanMinutes ?? 0);
    const needsOffset = time < HALF_DAY_MINUTES && AFTERNOON_MARKER.test(prefix ?? suffix ?? '');
    times.push(needsOffset ? time + HALF_DAY_MINUTES : time);
    return ' ';
  });
  return { times, remainder };
}

/** Returns the last of several `times` as a 24-hour time after `start`, or null when it cannot be one. */
export function findEndTime(start, times) {
  if (times.length < 2) return null;
  const end = times[times.length - 1];
  if (end > start) return end;
  const afternoonDuration = end + HALF_DAY_MINUTES - start;
  return afternoonDuration > 0 && afternoonDuration <= MAX_DURATION_MINUTES ? end + HALF_DAY_MINUTES : null;
}

const formatMinutes = memoizeByKey((minutes) =>
  createTime(Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR),
);

/** Returns `{ startTime, endTime }` as 'HH:mm', clamped to one day. Requires start < end. */
export function formatTimeRange(start, end) {
  return {
    startTime: formatMinutes(Math.min(start, LAST_MINUTE - 1)),
    endTime: formatMinutes(Math.min(end, LAST_MINUTE)),
  };
}
