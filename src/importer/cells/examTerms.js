import {
  ASSESSED_ACTIVITIES,
  ASSESSMENT_NOUNS,
  ASSESSMENT_QUALIFIERS,
  CLINICAL_SKILL_FORMATS,
  CONJUNCTION_WORDS,
  CONJUNCTIONS,
  DISCIPLINE_ENDINGS,
  ENGLISH_EXAM_WORDS,
  EXAM_TERMS,
  EXAM_TOPICS,
  KOREAN_EXAM_WORDS,
  PROCEDURE_QUALIFIERS,
  REVIEW_TERMS,
  TEST_QUALIFIERS,
} from '../keywords';
import { createAlternation } from '../text';

/** Every exam contains one of these. */
export const EXAM_KEYWORDS = [...EXAM_TERMS, ...ASSESSMENT_NOUNS, ...KOREAN_EXAM_WORDS, ...ENGLISH_EXAM_WORDS];

const WORD_END = '(?![a-z가-힣])';
export const NUMBER_SUFFIX = String.raw`(?:[ #-]?(?:\d{1,2}[차회]?|[ivx]{1,4}))?(?: ?\([^()]*\))?`;

const ASSESSMENT_QUALIFIER = String.raw`(?:${createAlternation(ASSESSMENT_QUALIFIERS)}|\d ?[차회])`;
const EXAM_TERM = new RegExp(
  [
    createAlternation(EXAM_TERMS),
    `${ASSESSMENT_QUALIFIER} ?${createAlternation(ASSESSMENT_NOUNS)}`,
    `${createAlternation(KOREAN_EXAM_WORDS)}(?=및|[^가-힣]|$)`,
    `(?<![a-z])${createAlternation(ENGLISH_EXAM_WORDS)}(?![a-z])`,
    `${createAlternation(DISCIPLINE_ENDINGS)} examination`,
  ].join('|'),
);

const CLINICAL_EXAM = `${createAlternation(PROCEDURE_QUALIFIERS)}[ -](?:exam|test)`;
const CLINICAL_TEST = `${createAlternation(TEST_QUALIFIERS)}[ -]test`;
const CLINICAL_PROCEDURE = new RegExp(`(?<![a-z&'])(?:${CLINICAL_EXAM}|${CLINICAL_TEST})`, 'g');
const EXAM_AS_TOPIC = new RegExp(
  `(?:${EXAM_TERM.source})(?:[의에]| ?${createAlternation(EXAM_TOPICS)})${WORD_END}`,
  'g',
);

const REVIEW_TERM = new RegExp(`${createAlternation(REVIEW_TERMS)}(?![ 가-힣]{0,4}(?:포함|있음|없음))`);
const REVIEW_OBJECT_START = /^(?: session)? ?(?:[:(-]|(?:of|for|on|before)\b)/;
const CONJUNCTION_WORD = `(?<![a-z가-힣])${createAlternation(CONJUNCTION_WORDS)}${WORD_END}`;
// Before a digit, a conjunction joins exam numbers, as in 'Exam 1 & 2 review'.
const CONJUNCTION = new RegExp(String.raw`(?:${createAlternation(CONJUNCTIONS)}|${CONJUNCTION_WORD})(?! ?\d)`);
const PARENTHESIZED_TEXT = /\([^()]*\)/g;

const BRACKETED_TEXT = String.raw`[([][^()[\]]*[)\]]`;
const DIGIT_OR_PUNCTUATION = '[^a-z가-힣([]';
// The 'a' and the '조' of 'A조', or the '차' of '2차'.
const GROUP_LETTER_OR_COUNTER = String.raw`[a-z](?![a-z])|(?<=[a-z\d] ?)[차회조반]`;
const FINAL_ASSESSMENT = new RegExp(
  `평가${NUMBER_SUFFIX}(?:${BRACKETED_TEXT}|${DIGIT_OR_PUNCTUATION}|${GROUP_LETTER_OR_COUNTER})*$`,
);
const ACTIVITY_ASSESSMENT = new RegExp(
  `${createAlternation(ASSESSED_ACTIVITIES)}${NUMBER_SUFFIX}[ ()-]*${FINAL_ASSESSMENT.source}`,
);
const CLINICAL_SKILL_FORMAT = new RegExp(createAlternation(CLINICAL_SKILL_FORMATS));
const ASSESSMENT_WITH_REVIEW = new RegExp(`평가${NUMBER_SUFFIX} ?(?:및|and|&|[+]) ?(?:문제 ?)?${REVIEW_TERM.source}`);

/** True when `text` has an exam term that is not the object of a review term. */
function hasExamTerm(text) {
  const segments = text.split(REVIEW_TERM);
  return segments.some((segment, index) => {
    const isObjectOfPreviousReview = index > 0 && REVIEW_OBJECT_START.test(segment);
    if (isObjectOfPreviousReview || !EXAM_TERM.test(segment)) return false;
    if (index === segments.length - 1) return true;

    const textBetweenExamAndReview = segment.split(EXAM_TERM).at(-1);
    return CONJUNCTION.test(textBetweenExamAndReview.replace(PARENTHESIZED_TEXT, ''));
  });
}

/** 평가 also means the evaluation of a patient, so it names an exam only in these contexts. */
function hasAssessmentTerm(text) {
  const isSkillAssessment = FINAL_ASSESSMENT.test(text) && CLINICAL_SKILL_FORMAT.test(text);
  return isSkillAssessment || ACTIVITY_ASSESSMENT.test(text) || ASSESSMENT_WITH_REVIEW.test(text);
}

/** `keywordText` is lowercase, on one line and without excluded phrases. */
export function describesExam(keywordText) {
  const text = keywordText.replace(CLINICAL_PROCEDURE, '_').replace(EXAM_AS_TOPIC, '_');
  return hasExamTerm(text) || hasAssessmentTerm(text);
}
