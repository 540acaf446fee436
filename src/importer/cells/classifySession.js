import { EXCLUDED_PHRASES, NO_CLASS_TERMS, NO_CLASS_WORDS, PBL_TERMS, PRACTICAL_TERMS } from '../keywords';
import { createAlternation, joinSpacedSyllables } from '../text';
import { describesExam, EXAM_KEYWORDS, NUMBER_SUFFIX } from './examTerms';

const EXCLUDED_PHRASE = new RegExp(createAlternation(EXCLUDED_PHRASES), 'g');
const NO_CLASS = new RegExp(`${createAlternation(NO_CLASS_TERMS)}|${createAlternation(NO_CLASS_WORDS)}(?![a-z가-힣])`);
const PRACTICAL = new RegExp(createAlternation(PRACTICAL_TERMS));
const FINAL_LAB = new RegExp(String.raw`\blab${NUMBER_SUFFIX}$`, 'i');
const PBL = new RegExp(createAlternation(PBL_TERMS));

// Every kind but 'lecture' needs one of these. Most cells have none, so one scan replaces all the others.
const ANY_KEYWORD = new RegExp(
  createAlternation(['lab', EXAM_KEYWORDS, NO_CLASS_TERMS, NO_CLASS_WORDS, PRACTICAL_TERMS, PBL_TERMS].flat()),
);

/** Returns `text` in lowercase and without excluded phrases, or null when it has no keyword. */
function getKeywordText(text) {
  const lowercaseText = joinSpacedSyllables(text.toLowerCase());
  return ANY_KEYWORD.test(lowercaseText) ? lowercaseText.replace(EXCLUDED_PHRASE, '_') : null;
}

function findNonExamKind(keywordText, title) {
  if (NO_CLASS.test(keywordText)) return 'other';
  if (PRACTICAL.test(keywordText) || FINAL_LAB.test(title)) return 'practical';
  return PBL.test(keywordText) ? 'pbl' : 'lecture';
}

/** `text` is normalized and on one line. */
export function isExamText(text) {
  const keywordText = getKeywordText(text);
  return keywordText !== null && describesExam(keywordText);
}

/** Returns 'other', 'practical', 'pbl' or 'lecture' for a result of `splitCellText`. */
export function classifyNonExam({ title, kindText }) {
  const keywordText = getKeywordText(kindText);
  return keywordText === null ? 'lecture' : findNonExamKind(keywordText, title);
}

/** Returns the kind for a result of `splitCellText`. */
export function classifySession({ title, kindText }) {
  const keywordText = getKeywordText(kindText);
  if (keywordText === null) return 'lecture';
  return describesExam(keywordText) ? 'exam' : findNonExamKind(keywordText, title);
}
