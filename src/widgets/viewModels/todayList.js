import { isExam } from '../../timetable/sessions';
import { FONT_SIZES, TODAY_LIST } from '../theme';

const MIN_ROW_PADDING = 10;
const CAPTION_LEADING = 3;

/** Returns the part of `listHeight` that `captionCount` headings and footers leave for rows, each with its gap. */
export function getRowAreaHeight(listHeight, textSize, captionCount) {
  const captionHeight = FONT_SIZES[textSize].caption + CAPTION_LEADING + TODAY_LIST.rowGap;
  return listHeight + TODAY_LIST.rowGap - captionCount * captionHeight;
}

function getRowCapacity(listHeight, textSize, captionCount) {
  const minRowHeight = FONT_SIZES[textSize].row + MIN_ROW_PADDING + TODAY_LIST.rowGap;
  return Math.max(1, Math.floor(getRowAreaHeight(listHeight, textSize, captionCount) / minRowHeight));
}

/** Divides `sessions` into those that fit in `listHeight` and the rest, keeping their order. Exams get rows first. */
export function partitionSessions(sessions, { listHeight, textSize, hasHeading }) {
  const headingCount = hasHeading ? 1 : 0;
  const needsFooter = sessions.length > getRowCapacity(listHeight, textSize, headingCount);
  if (!needsFooter) return { visibleSessions: sessions, hiddenSessions: [] };

  const sessionsByPriority = [...sessions.filter(isExam), ...sessions.filter((session) => !isExam(session))];
  const selectedSessions = sessionsByPriority.slice(0, getRowCapacity(listHeight, textSize, headingCount + 1));
  return {
    visibleSessions: sessions.filter((session) => selectedSessions.includes(session)),
    hiddenSessions: sessions.filter((session) => !selectedSessions.includes(session)),
  };
}
