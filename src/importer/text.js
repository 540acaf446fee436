// Words of ASCII and precomposed Hangul with one space or line break between them, as in most cells.
const NORMALIZED_TEXT = /^[!-~가-힣]+(?:[ \n][!-~가-힣]+)*$/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
// NFKC would turn these into a Hangul vowel and a Hangul letter, where people mean a middle dot and a space.
const HANGUL_MIDDLE_DOT = 'ㆍ';
const HANGUL_FILLER = '\u3164';
// NFKC would join a circled number and a following time into one number.
const CIRCLED_NUMBER_BEFORE_DIGIT = /[①-⑳](?=\d)/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S \n]/g;
const LINE_BREAK = /[\r\n]/;
const SPACE_BETWEEN_SYLLABLES = / (?=[가-힣](?![가-힣]))(?<=(?<![가-힣])[가-힣] )/g;
const SPECIAL_CHARACTERS = /[.*+?^${}()|[\]\\]/g;

/** Returns `text` in NFKC, with single spaces, LF line breaks, trimmed lines and no empty line. */
export function normalizeText(text) {
  if (NORMALIZED_TEXT.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll(HANGUL_MIDDLE_DOT, '·')
    .replaceAll(HANGUL_FILLER, ' ')
    .replace(CIRCLED_NUMBER_BEFORE_DIGIT, '$& ')
    .normalize('NFKC')
    .trim()
    .replace(IRREGULAR_WHITESPACE, (whitespace) => (LINE_BREAK.test(whitespace) ? '\n' : ' '));
}

/** Removes each space between two words of one syllable: the letter spacing in '중 간 고 사'. */
export function joinSpacedSyllables(text) {
  return text.replace(SPACE_BETWEEN_SYLLABLES, '');
}

function escapeText(text) {
  return text.replace(SPECIAL_CHARACTERS, '\\$&');
}

/**
 * Returns the source of a regular expression that matches any of `keywords`, longest first. A space in a keyword is
 * optional. The lookahead lets an interpreting engine, as in Hermes, reject a position without trying each keyword.
 */
export function createAlternation(keywords) {
  const initials = [...new Set(keywords.map((keyword) => escapeText(keyword[0])))];
  const sources = [...keywords]
    .sort((left, right) => right.length - left.length)
    .map((keyword) => escapeText(keyword).replaceAll(' ', ' ?'));
  return `(?:(?=[${initials.join('')}])(?:${sources.join('|')}))`;
}
