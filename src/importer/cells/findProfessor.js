import { CONTINUATION_WORDS } from '../keywords';
import { isExamText } from './classifySession';
import { isDepartment, parseKoreanName } from './koreanNames';
import { isLatinName } from './latinNames';
import { isRoom, NAME_SEPARATOR, PROFESSOR_LABEL } from './lineRoles';

const MAX_NAME_LIST_LENGTH = 100;

const HANGUL = /[가-힣]/;
const BRACKETED_TEXT = /\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]/g;
const FINAL_TITLED_NAME = / [가-힣]{2,4} ?교수님?$/;

/** Returns the first name of a list such as '홍길동 교수, 내과', or null. */
function parseNameList(text, needsEvidence = false) {
  if (text.length > MAX_NAME_LIST_LENGTH) return null;
  const listText = text.replace(PROFESSOR_LABEL, '');
  const isLabelled = listText !== text;
  for (const item of listText.replace(BRACKETED_TEXT, '').split(NAME_SEPARATOR)) {
    const part = item.trim();
    if (!HANGUL.test(part)) return isLatinName(part, needsEvidence && !isLabelled) && !isRoom(part) ? part : null;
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
  for (const match of [...line.matchAll(BRACKETED_TEXT)].reverse()) {
    // Latin words in brackets after a Korean term are usually its translation.
    const name = parseNameList(match[0].slice(1, -1).trim(), HANGUL.test(line.slice(0, match.index)));
    if (name) return { name, start: match.index, end: match.index + match[0].length };
  }
  return null;
}

function findBeforeHonorific(line) {
  const match = FINAL_TITLED_NAME.exec(line);
  const name = match && parseNameList(match[0]);
  return name ? { name, start: match.index, end: line.length } : null;
}

function canStartName(previousLine) {
  return (
    previousLine !== undefined && !CONTINUATION_WORDS.includes(previousLine.slice(previousLine.lastIndexOf(' ') + 1))
  );
}

/**
 * Finds the last part of `lines` that can be a person's name and is not the start of the cell.
 * Returns `{ name, textBefore, textAfter }`, or null.
 */
export function findProfessor(lines) {
  for (let index = lines.length - 1; index >= 0; index -= 1) {
    const line = lines[index];
    const match =
      findAfterDash(line) ??
      findInBrackets(line) ??
      (canStartName(lines[index - 1]) ? findInWholeLine(line) : null) ??
      findBeforeHonorific(line);
    if (!match || (index === 0 && match.start === 0)) continue;

    // An exam term beside the name, as in '(홍길동, 재시험)', still decides the kind.
    const end = isExamText(line.slice(match.start, match.end).replace(match.name, '')) ? match.start : match.end;
    return {
      name: match.name,
      textBefore: [...lines.slice(0, index), line.slice(0, match.start)].join(' ').trim(),
      textAfter: [line.slice(end), ...lines.slice(index + 1)].join(' ').trim(),
    };
  }
  return null;
}
