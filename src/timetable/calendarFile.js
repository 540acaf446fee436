// Writes iCalendar text as specified in RFC 5545.
import { addDays } from './dates';
import { findExamSession } from './exams';

export const CALENDAR_FILE_NAME = 'exams.ics';

const MAX_LINE_OCTETS = 75;
const RESERVED_CHARACTER_PATTERN = /[\\;,]/g;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;
const CONTROL_CHARACTER_PATTERN = /\p{Cc}/gu;
const DATE_TIME_SEPARATOR_PATTERN = /[-:]/g;

function escapeText(text) {
  return text
    .replace(RESERVED_CHARACTER_PATTERN, '\\$&')
    .replace(LINE_BREAK_PATTERN, '\\n')
    .replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** Splits `line` between code points. The space that starts a continuation line counts toward its length. */
function foldLine(line) {
  const encoder = new TextEncoder();
  let foldedLine = '';
  let octetCount = 0;
  for (const character of line) {
    const characterOctets = encoder.encode(character).length;
    if (octetCount + characterOctets > MAX_LINE_OCTETS) {
      foldedLine += '\r\n ';
      octetCount = 1;
    }
    foldedLine += character;
    octetCount += characterOctets;
  }
  return foldedLine;
}

function removeSeparators(isoText) {
  return isoText.replace(DATE_TIME_SEPARATOR_PATTERN, '');
}

/** Times have no zone, so a calendar shows the time printed in the timetable. An all-day DTEND is exclusive. */
function buildTimeLines({ date, startTime }, endTime) {
  if (startTime === null) {
    return [`DTSTART;VALUE=DATE:${removeSeparators(date)}`, `DTEND;VALUE=DATE:${removeSeparators(addDays(date, 1))}`];
  }
  return [
    `DTSTART:${removeSeparators(`${date}T${startTime}:00`)}`,
    `DTEND:${removeSeparators(`${date}T${endTime}:00`)}`,
  ];
}

export function buildCalendarFile({ importRecord, sessions, exams }, now) {
  const eventLines = exams.flatMap((exam) => [
    'BEGIN:VEVENT',
    `UID:${exam.id}@local`,
    `DTSTAMP:${removeSeparators(now.toISOString().slice(0, 19))}Z`,
    `SEQUENCE:${importRecord.revision}`,
    ...buildTimeLines(exam, findExamSession(sessions, exam).endTime),
    `SUMMARY:${escapeText(exam.title)}`,
    'END:VEVENT',
  ]);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Blockbell//Exams//EN', ...eventLines, 'END:VCALENDAR'];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
