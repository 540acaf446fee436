import { getYear } from '../timetable/dates';

// The Korean honorific is appended only to a bare Korean name: not to "김교수" or "Dr. Lee".
const BARE_KOREAN_NAME_PATTERN = /^[가-힣]+(?<!교수|교수님)[A-Za-z]?$/;

/** Joins the `parts` that are present. */
export function joinParts(parts, separator = ', ') {
  return parts.filter(Boolean).join(separator);
}

export function formatWeekRange({ startDate, endDate }, { formatDate }) {
  return `${formatDate(startDate, 'numeric')}–${formatDate(endDate, 'numeric')}`;
}

export function formatProfessor(name, { getText }) {
  return BARE_KOREAN_NAME_PATTERN.test(name) ? getText('session.professorName', { name }) : name;
}

export function formatPeriods({ periodStart, periodEnd }, { getText }) {
  return getText(periodStart === periodEnd ? 'session.period' : 'session.periods', { periodStart, periodEnd });
}

export function formatSessionTimes({ startTime, endTime }) {
  return `${startTime}–${endTime}`;
}

export function formatTermRange({ termStart, termEnd }, { formatDate }) {
  const isSameYear = getYear(termStart) === getYear(termEnd);
  const startText = formatDate(termStart, isSameYear ? 'rangeStart' : 'monthDayYear');
  const endText = formatDate(termEnd, isSameYear ? 'rangeEnd' : 'monthDayYear');
  return `${startText} – ${endText}`;
}

/** Appends the time range to `dateText`, unless the exam has no known time. */
export function formatExamSchedule(exam, session, dateText, separator = ' · ') {
  return joinParts([dateText, exam.startTime && formatSessionTimes(session)], separator);
}
