import {
  LATIN_HONORIFICS,
  NAME_PARTICLES,
  NON_NAME_LATIN_ENDINGS,
  NON_NAME_LATIN_WORDS,
  ROMANIZED_SURNAMES,
} from '../keywords';
import { createAlternation } from '../text';

const MAX_WORD_COUNT = 4;

const LATIN_TEXT = /^[A-Za-zÀ-ž][A-Za-zÀ-ž .'’-]+$/;
const LEADING_HONORIFIC = new RegExp(`^${createAlternation(LATIN_HONORIFICS)}[. ]+[^. ]`, 'i');
const CAPITALIZED_WORD = /^(?:[A-Z][.'’])*[A-ZÀ-Þ][a-zß-ž]/;
// Shorter uppercase text is an abbreviation.
const UPPERCASE_FULL_NAME = /^[A-Z.'’ -]+ [A-Z'’-]{5,}$/;
const INITIALS = /^(?:[A-Z]\.-?){1,3}$/;
const NON_NAME_ENDING = new RegExp(`${createAlternation(NON_NAME_LATIN_ENDINGS)}$`);
const NON_NAME_WORD_SET = new Set(NON_NAME_LATIN_WORDS);

function isNonNameWord(word) {
  return NON_NAME_WORD_SET.has(word) || NON_NAME_ENDING.test(word);
}

export function hasLatinHonorific(text) {
  return LEADING_HONORIFIC.test(text);
}

/**
 * True when `text` can be a name in Latin letters. With `isStrict`, capital letters are not enough: the name must
 * have an honorific, an initial or a Korean surname.
 */
export function isLatinName(text, { isStrict }) {
  if (!LATIN_TEXT.test(text)) return false;
  if (hasLatinHonorific(text)) return true;

  const words = text.split(' ');
  const lowercaseWords = text.toLowerCase().split(' ');
  if (words.length > MAX_WORD_COUNT || lowercaseWords.some(isNonNameWord)) return false;
  if (lowercaseWords.some((word) => ROMANIZED_SURNAMES.includes(word))) return true;

  const fullWords = words.filter((word) => !INITIALS.test(word) && !NAME_PARTICLES.includes(word));
  if (isStrict && fullWords.length === words.length) return false;
  if (UPPERCASE_FULL_NAME.test(text)) return true;
  return fullWords.length > 0 && fullWords.every((word) => CAPITALIZED_WORD.test(word));
}
