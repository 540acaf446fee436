import { NOTE_LABELS, PROFESSOR_LABELS, ROOM_ENDINGS, ROOM_WORDS } from '../keywords';
import { createAlternation } from '../text';
import { isExamText } from './classifySession';
import { isKoreanName } from './koreanNames';
import { hasLatinHonorific, isLatinName } from './latinNames';

const MAX_ROOM_LENGTH = 30;

export const PROFESSOR_LABEL = new RegExp(`^${createAlternation(PROFESSOR_LABELS)} ?: ?`, 'i');
export const NAME_SEPARATOR = /[,/·&;]| and | 및 /;
const ENCLOSING_PARENTHESES = /^\(([^()]*)\)$/;
const FIRST_WORD = /[\w가-힣]+/;
const NOTE_LABEL = new RegExp(`^(?:※|${createAlternation(NOTE_LABELS)} ?:)`, 'i');
const KOREAN_ROOM = new RegExp(String.raw`(?:\d ?(?:호실?|층)|${createAlternation(ROOM_ENDINGS)})[ a-z\d-]*$`, 'i');
const ENGLISH_ROOM = new RegExp(String.raw`\b${createAlternation(ROOM_WORDS)}\b\.? ?[a-z]?[\d-]*[a-z]?$`, 'i');

function isNameList(text) {
  return text
    .split(NAME_SEPARATOR)
    .map((part) => part.trim())
    .some((part) => part === '?' || part.split(' ').every(isKoreanName) || isLatinName(part, { isStrict: true }));
}

/** True for a `label: names` line, or a line with a label such as '준비물:' that does not announce an exam. */
function isNote(text) {
  const labelMatch = NOTE_LABEL.exec(text);
  if (labelMatch) return !isExamText(text.slice(labelMatch[0].length));
  const colonIndex = text.indexOf(':');
  if (colonIndex === -1 || PROFESSOR_LABEL.test(text)) return false;
  const isInParentheses = text.lastIndexOf('(', colonIndex) > text.lastIndexOf(')', colonIndex);
  return !isInParentheses && isNameList(text.slice(colonIndex + 1));
}

export function isRoom(text) {
  if (text.length > MAX_ROOM_LENGTH || !(KOREAN_ROOM.test(text) || ENGLISH_ROOM.test(text))) return false;
  const startsWithName = hasLatinHonorific(text) || isKoreanName(FIRST_WORD.exec(text)[0]);
  return !startsWithName && !isExamText(text);
}

export function isRoomOrNote(line) {
  const text = ENCLOSING_PARENTHESES.exec(line)?.[1].trim() ?? line;
  return isNote(text) || isRoom(text);
}
