import { CONTINUATION_WORDS } from '../keywords';
import { extractTimes, TIME_SOURCE } from '../times';
import { findProfessor } from './findProfessor';
import { isRoomOrNote } from './lineRoles';

const TIME_RANGE = `${TIME_SOURCE}(?: ?[-~∼〜–—] ?(?:${TIME_SOURCE})?)?`;
const LEADING_TIME_RANGE = new RegExp(String.raw`^(?:[([] ?${TIME_RANGE} ?[)\]]|${TIME_RANGE})\s?`, 'i');
const LEADING_TAG = /^(?:\([^()]*\)|\[[^[\]]*\]) ?/;
const SEPARATORS = '/,:_–—-';

function parseFirstLine(text) {
  return { text, professor: findProfessor(text, { canBeWholeLine: false }) };
}

/** Returns `{ text, professor }` for a line after the first, or null for a room or a note. */
export function parseLaterLine(text) {
  return isRoomOrNote(text) ? null : { text, professor: findProfessor(text, { canBeWholeLine: true }) };
}

/** A name that starts the cell, or that continues the phrase in `textBefore`, is part of the title. */
function canPrecedeProfessor(textBefore) {
  return textBefore !== '' && !CONTINUATION_WORDS.includes(textBefore.slice(textBefore.lastIndexOf(' ') + 1));
}

/** Joins the lines of `text` that are not rooms or notes, and splits the result at its last professor. */
function splitAtProfessor(text, parseLine) {
  let joinedText = '';
  let professor = null;
  for (const lineText of text.split('\n')) {
    const line = joinedText ? parseLine(lineText) : parseFirstLine(lineText);
    if (!line) continue;
    const offset = joinedText.length;
    joinedText += `${line.text} `;
    if (!line.professor) continue;
    const heading = joinedText.slice(0, offset + line.professor.start).trimEnd();
    if (!canPrecedeProfessor(heading)) continue;
    professor = { name: line.professor.name, heading, end: offset + line.professor.end };
  }
  if (!professor) return { heading: joinedText.trimEnd(), name: null, textAfter: '' };
  return { heading: professor.heading, name: professor.name, textAfter: joinedText.slice(professor.end).trim() };
}

function createTitle(heading) {
  const title = heading.replace(LEADING_TAG, '');
  return (SEPARATORS.includes(title.slice(-1)) ? title.slice(0, -1).trimEnd() : title) || heading;
}

/**
 * Splits the normalized, non-empty text of a cell into `{ title, professor, leadingTimes, kindText }`.
 * `kindText` is the cell on one line, without its professor, rooms and notes.
 * `parseLine` is `parseLaterLine` or a memoized version of it.
 */
export function splitCellText(text, parseLine = parseLaterLine) {
  const timeText = LEADING_TIME_RANGE.exec(text)?.[0] ?? '';
  const { heading, name, textAfter } = splitAtProfessor(text.slice(timeText.length) || text, parseLine);
  return {
    title: createTitle(heading),
    professor: name,
    leadingTimes: timeText ? extractTimes(timeText).times : [],
    kindText: textAfter ? `${heading} ${textAfter}` : heading,
  };
}
