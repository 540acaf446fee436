import { createTimetable } from '../../../test/factories/timetable';
import { parseCalendarEvents } from '../../../test/parseCalendarEvents';
import { buildCalendarFile } from '../calendarFile';

const NOW = new Date('2026-03-09T01:20:30.456Z');
const LONG_TITLE = '순환기학 총괄평가 🫀 '.repeat(12).trim();

function createExamTimetable(title) {
  return createTimetable([{ date: '2026-03-31', periodEnd: 3, kind: 'exam', title }]);
}

/** Encodes and decodes the text as a file does, which would corrupt a surrogate pair that folding split. */
function writeCalendarText(title) {
  return Buffer.from(buildCalendarFile(createExamTimetable(title), NOW)).toString();
}

test.each([LONG_TITLE, 'Heart, lung; kidney', 'A\\B\\nC', 'First line\nSecond line', 'Exam\nEND:VEVENT\nBEGIN:VEVENT'])(
  'the title %j and its times survive a round trip',
  (title) => {
    expect(parseCalendarEvents(writeCalendarText(title))).toMatchObject([
      { title, start: '2026-03-31T09:00:00', end: '2026-03-31T11:50:00' },
    ]);
  },
);

test('folds every line to at most 75 octets', () => {
  const lineLengths = writeCalendarText(LONG_TITLE)
    .split('\r\n')
    .map((line) => Buffer.byteLength(line));

  expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
});

test('writes DTSTAMP in UTC', () => {
  expect(writeCalendarText('Exam')).toContain('\r\nDTSTAMP:20260309T012030Z\r\n');
});

test('writes an exam with no start time as an all-day event with an exclusive end', () => {
  const timetable = createExamTimetable('Exam');
  timetable.exams[0].startTime = null;

  expect(parseCalendarEvents(buildCalendarFile(timetable, NOW))).toMatchObject([
    { start: '2026-03-31', end: '2026-04-01' },
  ]);
});
