import {
  COMMON_SURNAMES,
  COMPOUND_SURNAMES,
  DEPARTMENT_ENDINGS,
  GIVEN_NAME_SYLLABLES,
  KOREAN_HONORIFICS,
  NON_NAME_ENDINGS,
  NON_NAME_WORDS,
  OTHER_SURNAMES,
} from '../keywords';
import { createAlternation } from '../text';

const SURNAME = `${createAlternation(COMPOUND_SURNAMES)}|[${[...COMMON_SURNAMES, ...OTHER_SURNAMES].join('')}]`;
const NAME_FORM = new RegExp(`^(${SURNAME})([가-힣]{1,3})[A-Za-z]?$`);
const SURNAME_WITH_TITLE = new RegExp(`^((?:${SURNAME}) ?교수)님?$`);
const USUAL_GIVEN_NAME = new RegExp(`^[${GIVEN_NAME_SYLLABLES.join('')}]+$`);
const HONORIFIC = new RegExp(String.raw`${createAlternation(KOREAN_HONORIFICS)}\.?(?= |$)`, 'gi');
const DEPARTMENT_OR_NON_KOREAN = new RegExp(String.raw`^[^가-힣]+[호층]?$|${createAlternation(DEPARTMENT_ENDINGS)}$`);
const OTHERS_SUFFIX = / (?:외|등)(?: ?\d+ ?[명인]?)?$/;
const WORD_SEPARATOR = /[ -]/;
const SPACED_NAME = /^[가-힣](?: [가-힣]){1,2}$/;
const NON_NAME_WORD_SET = new Set(NON_NAME_WORDS);
const NON_NAME_ENDING_SET = new Set(NON_NAME_ENDINGS);

function hasNonNameEnding(word) {
  return NON_NAME_ENDING_SET.has(word.slice(-1)) || NON_NAME_ENDING_SET.has(word.slice(-2));
}

/**
 * Many words start with a syllable that is also a surname. Any form but the usual one, a common surname and two
 * syllables, must therefore consist of syllables that given names use.
 */
export function isKoreanName(word) {
  const match = NAME_FORM.exec(word);
  if (!match || NON_NAME_WORD_SET.has(word) || hasNonNameEnding(word)) return false;
  const [, surname, givenName] = match;
  return (givenName.length === 2 && COMMON_SURNAMES.includes(surname)) || USUAL_GIVEN_NAME.test(givenName);
}

function hasNameForm(word) {
  return NAME_FORM.test(word) && !NON_NAME_WORD_SET.has(word);
}

/**
 * Returns the first name in `text`, or null unless `text` holds only names, honorifics and departments.
 * After a label such as '담당:' (`isLabelled`), or with an honorific, any word in the form of a name is one.
 */
export function parseKoreanName(text, isLabelled) {
  if (isKoreanName(text)) return text;
  const titledSurname = SURNAME_WITH_TITLE.exec(text);
  if (titledSurname) return titledSurname[1];

  const nameText = SPACED_NAME.test(text) ? text.replaceAll(' ', '') : text.replace(OTHERS_SUFFIX, '');
  const plainText = nameText.replace(HONORIFIC, '');
  const words = plainText.split(WORD_SEPARATOR).filter(Boolean);
  const name = words.find(isKoreanName);
  if (isLabelled || plainText !== nameText) return name ?? words.findLast(hasNameForm) ?? null;
  if (!name) return null;
  return words.every((word) => word === name || isKoreanName(word) || DEPARTMENT_OR_NON_KOREAN.test(word))
    ? name
    : null;
}

export function isDepartment(text) {
  return DEPARTMENT_ENDINGS.some((ending) => text.endsWith(ending));
}
