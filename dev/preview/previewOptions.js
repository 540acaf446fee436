import { createLocalInstant, getLocalDate, getLocalTime } from '../../src/timetable/dates';

/** Reads the query string, for example `?date=2026-03-09&time=10:20&language=ko&ad=off`. */
export function readPreviewOptions() {
  const now = new Date();
  return {
    date: getLocalDate(now),
    time: getLocalTime(now),
    language: navigator.language.startsWith('ko') ? 'ko' : 'en',
    ad: 'on',
    ...Object.fromEntries(new URLSearchParams(window.location.search)),
  };
}

/** Returns a running clock that starts at `date` and `time`. */
export function createPreviewClock({ date, time }) {
  const offsetMilliseconds = createLocalInstant(date, time) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMilliseconds) };
}
