import { isExamText } from './classifySession';
import { isDepartment, parseKoreanName } from './koreanNames';
import { isLatinName } from './latinNames';
import { isRoom, NAME_SEPARATOR, PROFESSOR_LABEL } from './lineRoles';

const MAX_NAME_LIST_LENGTH = 100;

const HANGUL = /[가-힣]/;
const BRACKETED_TEXT = /\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]/g;
const FINAL_TITLED_NAME = / [가-힣]{2,4} ?교수님?$/;

/** Returns the first name of a list such as '홍길동 교수, 내과', or null. */
function parseNameList(text, canBeTranslation = false) {
  if (text.length > MAX_NAME_LIST_LENGTH) return null;
  const listText = text.replace(PROFESSOR_LABEL, '');
  const isLabelled = listText !== text;
  const isStrict = canBeTranslation && !isLabelled;
  for (const item of listText.replace(BRACKETED_TEXT, '').split(NAME_SEPARATOR)) {
    const part = item.trim();
    if (!HANGUL.test(part)) return isLatinName(part, { isStrict }) && !isRoom(part) ? part : null;
    const name = parseKoreanName(part, isLabelled);
    if (name || !isDepartment(part)) return name;
  }
  return null;
}

function findInWholeLine(line) {
  const name = parseNameList(line);
  return name ? { name, start: 0, end: line.length } : null;
}

function findAfterDash(line) {
  const start = Math.max(line.lastIndexOf('-'), line.lastIndexOf('_'));
  const name = start === -1 ? null : parseNameList(line.slice(start + 1));
  return name && HANGUL.test(name) ? { name, start, end: line.length } : null;
}

function findInBrackets(line) {
  const texts = line.match(BRACKETED_TEXT);
  if (!texts) return null;
  const hangulIndex = line.search(HANGUL);
  let start = line.length;
  for (const text of texts.reverse()) {
    start = line.lastIndexOf(text, start - text.length);
    // Latin words in brackets after a Korean term are usually its translation.
    const canBeTranslation = hangulIndex !== -1 && hangulIndex < start;
    const name = parseNameList(text.slice(1, -1).trim(), canBeTranslation);
    if (name) return { name, start, end: start + text.length };
  }
  return null;
}

function findBeforeHonorific(line) {
  const match = FINAL_TITLED_NAME.exec(line);
  const name = match && parseNameList(match[0]);
  return name ? { name, start: match.index, end: line.length } : null;
}

/**
 * Returns the last name in `line` as `{ name, start, end }`, or null. The range includes its brackets, honorific and
 * department. `canBeWholeLine` allows a name that is the whole line.
 */
export function findProfessor(line, { canBeWholeLine }) {
  const match =
    findAfterDash(line) ??
    findInBrackets(line) ??
    (canBeWholeLine ? findInWholeLine(line) : null) ??
    findBeforeHonorific(line);
  if (!match) return null;

  // An exam term beside the name, as in '(홍길동, 재시험)', stays outside the range, so that it decides the kind.
  const hasExamTerm = isExamText(line.slice(match.start, match.end).replace(match.name, ''));
  return hasExamTerm ? { ...match, end: match.start } : match;
}
