import { parseDateText } from '../grids/parseDateText';
import { createCalendarDate } from './runYears';

const MAX_TEXT_LENGTH = 300;
export const JANUARY = 1;
export const MARCH = 3;
const AUGUST = 8;

const FULL_DATE =
  /20\d\d ?[-./년] ?\d\d? ?[-./월] ?\d\d?(?!\d)|(?:\d\d?[-./ ](?:\d\d?|[a-z]{3,9})|[a-z]{3,9} \d\d?,?)[-./ ]20\d\d/;
const KOREAN_ACADEMIC_YEAR = /(?<!\d)(?:20)?(\d\d)(?: ?학년도|(?:년도? ?|[-_ ])제?[12] ?학기)/;
const FIRST_SEMESTER = /1 ?학기/;
const YEAR_RANGE = /(?<!\d)20(\d\d) ?[-/~–] ?(?:20)?(\d\d)(?!\d)/;
const CALENDAR_YEAR = /(?<![\d-]|class of |room )20(\d\d)(?!\d| ?(?:호|학번))/;

function listHintTexts(sheet) {
  const texts = sheet.otherCells.map((cell) => cell.searchText).filter((text) => text.length <= MAX_TEXT_LENGTH);
  return [...texts, sheet.searchName];
}

/** Returns the first result of `parseText` for `texts` that is not null, or null. */
function parseFirst(texts, parseText) {
  const text = texts.find(parseText);
  return text === undefined ? null : parseText(text);
}

function parseFullDate(text) {
  const match = FULL_DATE.exec(text);
  const readings = match && parseDateText(match[0])?.readings;
  const reading = readings?.monthFirst ?? readings?.dayFirst;
  return reading?.year ? createCalendarDate(reading.year, reading) : null;
}

function parseAcademicYear(text) {
  const koreanMatch = KOREAN_ACADEMIC_YEAR.exec(text);
  if (koreanMatch) {
    // A first semester can start in February.
    return { year: Number(`20${koreanMatch[1]}`), firstMonth: FIRST_SEMESTER.test(text) ? JANUARY : MARCH };
  }

  const rangeMatch = YEAR_RANGE.exec(text);
  const isConsecutive = rangeMatch && Number(rangeMatch[2]) === Number(rangeMatch[1]) + 1;
  return isConsecutive ? { year: Number(`20${rangeMatch[1]}`), firstMonth: AUGUST } : null;
}

function parseCalendarYear(text) {
  const match = CALENDAR_YEAR.exec(text);
  return match ? { year: Number(`20${match[1]}`), firstMonth: JANUARY } : null;
}

/** Returns the first date with a year in the titles, notes and names of `sheets`, or null. */
export function findFullDate(sheets) {
  return parseFirst(sheets.flatMap(listHintTexts), parseFullDate);
}

/** Returns the year that a title or the name of `sheet` states, as `{ year, firstMonth }`, or null. */
export function findTitleYear(sheet) {
  const texts = listHintTexts(sheet).map((text) => text.replace(FULL_DATE, ''));
  return parseFirst(texts, parseAcademicYear) ?? parseFirst(texts, parseCalendarYear);
}
