import { isExamText } from '../cells/classifySession';
import { AXIS_CAPTIONS, DAY_PARTS, DETAIL_CAPTIONS, NOTE_LABELS } from '../keywords';
import { createAlternation } from '../text';
import { extractTimes } from '../times';
import { parseWeekday } from './parseDateText';

const WEEK_NUMBER = String.raw`(?:제? ?\d\d? ?주차?|week ?\d\d?)`;
const AXIS_CAPTION = new RegExp(
  `^(?:${WEEK_NUMBER}|${createAlternation([...AXIS_CAPTIONS, ...DETAIL_CAPTIONS, ...DAY_PARTS])})$`,
);
const WEEK_OR_MONTH_NUMBER = new RegExp(String.raw`${WEEK_NUMBER}|\d월`);
const DETAIL_CAPTION = new RegExp(`^${createAlternation(DETAIL_CAPTIONS)}$`);
const NOTE_OR_TITLE_START = new RegExp(
  String.raw`^(?:[※*■□▶●○◆★☆•]|20\d\d|[[(<]?(?:${WEEK_NUMBER}|${createAlternation(NOTE_LABELS)})(?![a-z가-힣]))`,
);

/** True for a cell that only names a meal, or holds the 0 that a formula gives for an empty cell. */
export function isBlankCell({ label, text }) {
  return label !== null && (label.isMeal || text === '0');
}

/** True for text that describes an axis of the grid: a date, a weekday, a period, a week number or a caption. */
export function isAxisCell({ date, label, searchText }) {
  return (
    date?.hasNote === false || label !== null || parseWeekday(searchText) !== null || AXIS_CAPTION.test(searchText)
  );
}

export function isDetailCaption(cell) {
  return DETAIL_CAPTION.test(cell.searchText);
}

export function isNoteOrTitle(cell) {
  return NOTE_OR_TITLE_START.test(cell.searchText);
}

/** An exam term with a time of day is a session, not a legend entry. A footnote starts with ※. */
export function isTimedExam({ searchText }) {
  return !searchText.startsWith('※') && isExamText(searchText) && extractTimes(searchText).times.length > 0;
}

export function hasWeekOrMonthNumber(searchText) {
  return WEEK_OR_MONTH_NUMBER.test(searchText);
}
