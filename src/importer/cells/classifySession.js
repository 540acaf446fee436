import {
  ASSESSED_ACTIVITIES,
  CLINICAL_SKILL_FORMATS,
  CONJUNCTION_WORDS,
  CONJUNCTIONS,
  EXAM_TERMS,
  EXAM_TOPICS,
  EXAM_WORDS,
  EXCLUDED_PHRASES,
  NO_CLASS_TERMS,
  NO_CLASS_WORDS,
  PBL_TERMS,
  PRACTICAL_TERMS,
  PROCEDURE_QUALIFIERS,
  REVIEW_TERMS,
  TEST_QUALIFIERS,
} from '../keywords';
import { createAlternation, joinSpacedSyllables } from '../text';

const WORD_END = '(?![a-z가-힣])';
const NUMBER_SUFFIX = String.raw`(?:[ #-]?(?:\d{1,2}[차회]?|[ivx]{1,4}))?(?: ?\([^()]*\))?`;

const EXCLUDED_PHRASE = new RegExp(createAlternation(EXCLUDED_PHRASES), 'g');
const CLINICAL_EXAM = `${createAlternation(PROCEDURE_QUALIFIERS)}[ -](?:exam|test)`;
const CLINICAL_TEST = `${createAlternation(TEST_QUALIFIERS)}[ -]test`;
const CLINICAL_PROCEDURE = new RegExp(`(?<![a-z&'])(?:${CLINICAL_EXAM}|${CLINICAL_TEST})`, 'g');
const KOREAN_EXAM_TERM = String.raw`${createAlternation(EXAM_TERMS)}|\d ?차 ?평가|재시(?![가-힣])`;
const ENGLISH_EXAM_TERM = `(?<![a-z])${createAlternation(EXAM_WORDS)}(?![a-z])`;
const EXAM_TERM = new RegExp(`${KOREAN_EXAM_TERM}|${ENGLISH_EXAM_TERM}`);
const EXAM_AS_TOPIC = new RegExp(`(?:${EXAM_TERM.source})(?:의| ?${createAlternation(EXAM_TOPICS)})${WORD_END}`, 'g');
const REVIEW_TERM = new RegExp(`${createAlternation(REVIEW_TERMS)}(?! ?(?:포함|없음))`);
const CONJUNCTION_WORD = `(?<![a-z가-힣])${createAlternation(CONJUNCTION_WORDS)}${WORD_END}`;
// Before a digit, a conjunction joins exam numbers, as in 'Exam 1 & 2 review'.
const CONJUNCTION = new RegExp(String.raw`(?:${createAlternation(CONJUNCTIONS)}|${CONJUNCTION_WORD})(?! ?\d)`);
const PARENTHESIZED_TEXT = /\([^()]*\)/g;
const REVIEW_OBJECT_START = /^(?: session)? ?(?:[:(-]|(?:of|for|on|before)\b)/;
const FINAL_ASSESSMENT = new RegExp(`평가${NUMBER_SUFFIX}$`);
const ACTIVITY_ASSESSMENT = new RegExp(
  `${createAlternation(ASSESSED_ACTIVITIES)}${NUMBER_SUFFIX} ?${FINAL_ASSESSMENT.source}`,
);
const CLINICAL_SKILL_FORMAT = new RegExp(createAlternation(CLINICAL_SKILL_FORMATS));
const ASSESSMENT_WITH_REVIEW = new RegExp(`평가${NUMBER_SUFFIX} ?(?:및|and|&|[+]) ?${REVIEW_TERM.source}`);

const NO_CLASS = new RegExp(`${createAlternation(NO_CLASS_TERMS)}|${createAlternation(NO_CLASS_WORDS)}${WORD_END}`);
const PRACTICAL = new RegExp(createAlternation(PRACTICAL_TERMS));
const FINAL_LAB = new RegExp(String.raw`\blab${NUMBER_SUFFIX}$`, 'i');
const PBL = new RegExp(createAlternation(PBL_TERMS));

// Every pattern above needs one of these. Most cells have none, so one scan replaces all the others.
const ANY_KEYWORD = new RegExp(
  createAlternation(
    ['평가', '재시', 'lab', EXAM_TERMS, EXAM_WORDS, NO_CLASS_TERMS, NO_CLASS_WORDS, PRACTICAL_TERMS, PBL_TERMS].flat(),
  ),
);

/** True when `text` has an exam term that is not the object of a review term. */
function hasExamTerm(text) {
  const segments = text.split(REVIEW_TERM);
  return segments.some((segment, index) => {
    const pieces = segment.split(EXAM_TERM);
    if (pieces.length === 1 || (index > 0 && REVIEW_OBJECT_START.test(segment))) return false;
    const precedesReviewTerm = index < segments.length - 1;
    return !precedesReviewTerm || CONJUNCTION.test(pieces.at(-1).replace(PARENTHESIZED_TEXT, ''));
  });
}

/** 평가 also means the evaluation of a patient, so it names an exam only in these contexts. */
function hasAssessmentTerm(text) {
  const isSkillAssessment = FINAL_ASSESSMENT.test(text) && CLINICAL_SKILL_FORMAT.test(text);
  return isSkillAssessment || ACTIVITY_ASSESSMENT.test(text) || ASSESSMENT_WITH_REVIEW.test(text);
}

/** Returns `text` in lowercase and without excluded phrases, or null when it has no keyword. */
function prepareText(text) {
  const lowercaseText = joinSpacedSyllables(text.toLowerCase());
  return ANY_KEYWORD.test(lowercaseText) ? lowercaseText.replace(EXCLUDED_PHRASE, '_') : null;
}

function isExam(preparedText) {
  if (preparedText === null) return false;
  const text = preparedText.replace(CLINICAL_PROCEDURE, '_').replace(EXAM_AS_TOPIC, '_');
  return hasExamTerm(text) || hasAssessmentTerm(text);
}

function findNonExamKind(preparedText, title) {
  if (preparedText === null) return 'lecture';
  if (NO_CLASS.test(preparedText)) return 'other';
  if (PRACTICAL.test(preparedText) || FINAL_LAB.test(title)) return 'practical';
  return PBL.test(preparedText) ? 'pbl' : 'lecture';
}

/** `text` is normalized and on one line. */
export function isExamText(text) {
  return isExam(prepareText(text));
}

/** Returns 'other', 'practical', 'pbl' or 'lecture' for a result of `splitCellText`. */
export function classifyNonExam({ title, kindText }) {
  return findNonExamKind(prepareText(kindText), title);
}

/** Returns the kind for a result of `splitCellText`. */
export function classifySession({ title, kindText }) {
  const preparedText = prepareText(kindText);
  return isExam(preparedText) ? 'exam' : findNonExamKind(preparedText, title);
}
