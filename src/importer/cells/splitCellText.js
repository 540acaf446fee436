import { extractTimes, TIME_SOURCE } from '../times';
import { findProfessor } from './findProfessor';
import { isRoomOrNote } from './lineRoles';

const TIME_RANGE = `${TIME_SOURCE}(?: ?[-~∼〜–—] ?(?:${TIME_SOURCE})?)?`;
const LEADING_TIME_RANGE = new RegExp(String.raw`^(?:[([] ?${TIME_RANGE} ?[)\]]|${TIME_RANGE})\s?`, 'i');
const LEADING_TAG = /^(?:\([^()]*\)|\[[^[\]]*\]) ?/;
const TRAILING_SEPARATOR = / ?[/,:_–—-]$/;

/**
 * Splits the normalized, non-empty text of a cell into `{ title, professor, leadingTimes, kindText }`.
 * `kindText` is the cell on one line, without its professor, rooms and notes.
 */
export function splitCellText(text) {
  const timeText = LEADING_TIME_RANGE.exec(text)?.[0] ?? '';
  const lines = (text.slice(timeText.length) || text)
    .split('\n')
    .filter((line, index) => index === 0 || !isRoomOrNote(line));
  const professor = findProfessor(lines);
  const heading = professor ? professor.textBefore : lines.join(' ');
  return {
    title: heading.replace(LEADING_TAG, '').replace(TRAILING_SEPARATOR, '') || heading,
    professor: professor?.name ?? null,
    leadingTimes: timeText ? extractTimes(timeText).times : [],
    kindText: professor?.textAfter ? `${heading} ${professor.textAfter}` : heading,
  };
}
