import { MONTH_NAMES, WEEKDAY_NAMES } from '../keywords';
import { createAlternation } from '../text';

const MAX_TEXT_LENGTH = 60;
const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const CENTURY = 2000;
const WEEKDAY_INDEX_BY_NAME = new Map(WEEKDAY_NAMES.flatMap((names, index) => names.map((name) => [name, index])));

const WEEKDAY = createAlternation(WEEKDAY_NAMES.flat());
const LEADING_WEEKDAY = new RegExp(String.raw`^[ .,/([-]*(${WEEKDAY})(?![a-z가-힣])[ .,/)\]-]*`);
const YEAR = String.raw`(?:19|2\d)\d\d`;
const SEPARATOR = ' ?[-./] ?';
const ORDINAL_DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR_MONTH_DAY = new RegExp(String.raw`^(${YEAR})(?:${SEPARATOR}|년 ?)(\d\d?)${SEPARATOR}(\d\d?)`);
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)/;
const KOREAN_DATE = new RegExp(String.raw`^(?:'?(${YEAR}|\d\d) ?년 ?)?(\d\d?) ?월 ?(\d\d?)(?: ?일(?!요일))?`);
const MONTH_NAME_DAY = new RegExp(String.raw`^([a-z]{3,9})[ ./-]*${ORDINAL_DAY}(?:[ ,/-]+(${YEAR}))?`);
const DAY_MONTH_NAME = new RegExp(String.raw`^${ORDINAL_DAY}[ ./-]*([a-z]{3,9})(?:[ .,/-]+(${YEAR}|\d\d))?`);
const NUMERIC_DATE = new RegExp(String.raw`^'?(\d\d?)${SEPARATOR}(\d\d?)(?:${SEPARATOR}(${YEAR}|\d\d?)|일$)?`);
const DATE_START = new RegExp(String.raw`^(?:[\da-z([']|${WEEKDAY})`);
const EMPTY_SUFFIX = /^(?:[ .,*)\]]*|[ t]0?0:00(?::00)?)$/;
const DAY_WITHOUT_MONTH = /^(\d\d?) ?[일(]/;
const NOTE_START = /^\.?[ ([]+[a-z가-힣]/;

/** Returns `{ year, month, day }` with a null year for an undefined `yearText`, or null for an impossible date. */
function createReading(yearText, monthText, dayText) {
  const month = Number(monthText);
  const day = Number(dayText);
  if (!(day >= 1 && day <= MAX_DAYS_BY_MONTH[month - 1]) || yearText?.length === 1) return null;
  if (yearText === undefined) return { year: null, month, day };
  return { year: Number(yearText) + (yearText.length === 2 ? CENTURY : 0), month, day };
}

function readFixedOrder(yearText, monthText, dayText) {
  const reading = createReading(yearText, monthText, dayText);
  return { monthFirst: reading, yearFirst: reading, dayFirst: reading };
}

function readAnyOrder(first, second, third) {
  return {
    monthFirst: createReading(third, first, second),
    yearFirst: createReading(first, second, third),
    dayFirst: createReading(third, second, first),
  };
}

function readMonthName(monthName, dayText, yearText) {
  return readFixedOrder(yearText, MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1, dayText);
}

const DATE_FORMATS = [
  { pattern: YEAR_MONTH_DAY, readGroups: readFixedOrder },
  { pattern: NUMERIC_DATE, readGroups: readAnyOrder },
  { pattern: KOREAN_DATE, readGroups: readFixedOrder },
  { pattern: COMPACT_DATE, readGroups: readFixedOrder },
  { pattern: MONTH_NAME_DAY, readGroups: readMonthName },
  { pattern: DAY_MONTH_NAME, readGroups: (day, monthName, year) => readMonthName(monthName, day, year) },
];

function extractLeadingWeekday(text) {
  const match = LEADING_WEEKDAY.exec(text);
  if (!match) return { weekdayIndex: null, remainder: text };
  return { weekdayIndex: WEEKDAY_INDEX_BY_NAME.get(match[1]), remainder: text.slice(match[0].length) };
}

/** Returns 0 for Monday to 6 for Sunday when `searchText` is only a weekday, else null. */
export function parseWeekday(searchText) {
  const { weekdayIndex, remainder } = extractLeadingWeekday(searchText);
  return remainder === '' ? weekdayIndex : null;
}

/**
 * Returns `{ readings, weekdayIndex, hasNote }` when `searchText` is a date, else null. `readings` holds its
 * `{ year, month, day }` for each field order (monthFirst, yearFirst, dayFirst), or null where that is no date.
 * `hasNote` is true when other words follow the date.
 */
export function parseDateText(searchText) {
  if (searchText.length > MAX_TEXT_LENGTH || !DATE_START.test(searchText)) return null;
  const prefix = extractLeadingWeekday(searchText);
  const dateText = prefix.remainder.startsWith('(') ? prefix.remainder.slice(1) : prefix.remainder;
  const format = DATE_FORMATS.find(({ pattern }) => pattern.test(dateText));
  if (!format) return null;

  const match = format.pattern.exec(dateText);
  const readings = format.readGroups(match[1], match[2], match[3]);
  if (!Object.values(readings).some(Boolean)) return null;

  const suffix = extractLeadingWeekday(dateText.slice(match[0].length));
  const hasNote = !EMPTY_SUFFIX.test(suffix.remainder);
  const noteText = suffix.weekdayIndex === null ? suffix.remainder : ` ${suffix.remainder}`;
  if (hasNote && !NOTE_START.test(noteText)) return null;
  return { readings, weekdayIndex: prefix.weekdayIndex ?? suffix.weekdayIndex, hasNote };
}

/** Like `parseDateText`, for a day such as '10일' or '10(화)' that takes its month from the date to its left. */
export function parseDayAfter(previousDate, searchText) {
  const previous = previousDate.readings.monthFirst;
  const match = DAY_WITHOUT_MONTH.exec(searchText);
  if (!match || !previous) return null;
  const month = Number(match[1]) < previous.day ? (previous.month % 12) + 1 : previous.month;
  return parseDateText(`${month}월 ${searchText}`);
}
