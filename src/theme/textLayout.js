// Breaks lines from the approximate glyph widths of Pretendard SemiBold. Android's own line breaking splits Korean
// between any two syllables, and its widgets can neither measure nor hyphenate text.
import { hyphenateText } from '../i18n/hyphenateText';

/** The ascent plus the descent of Pretendard, in ems. */
export const LINE_HEIGHT_EMS = 1.2;

const SOFT_HYPHEN = '\u00AD';
const MIN_HYPHENATED_WORD_LENGTH = 5;
const LATIN_WORD_PATTERN = /[A-Za-z]{4,}/g;
// Text at a font size from fitFontSize must fit despite floating-point error.
const WIDTH_TOLERANCE = 0.01;
const HANGUL_EMS = 0.87;
const FALLBACK_EMS = 1;
const CHARACTERS_BY_EMS = [
  [0.25, " 'ijl"],
  [0.29, 'I.:;·,!'],
  [0.38, '/ftr()[]'],
  [0.48, '-–1'],
  [0.55, 'JLacksvxyz'],
  [0.58, 'EFenou7'],
  [0.6, 'bdghpq2'],
  [0.65, 'BKPRSTZ0345689&+~'],
  [0.73, 'ACDGHNOQUVXY'],
  [0.87, 'Mmw…'],
];
const EMS_BY_CHARACTER = new Map(
  CHARACTERS_BY_EMS.flatMap(([ems, characters]) => [...characters].map((character) => [character, ems])),
);

function getCharacterEms(character) {
  if ('가' <= character && character <= '힣') return HANGUL_EMS;
  return EMS_BY_CHARACTER.get(character) ?? FALLBACK_EMS;
}

export function estimateTextWidth(text, fontSize) {
  return [...text].reduce((ems, character) => ems + getCharacterEms(character), 0) * fontSize;
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits on one line of `width`. */
export function fitFontSize(text, maxFontSize, width) {
  return Math.min(maxFontSize, width / estimateTextWidth(text, 1));
}

function splitSyllables(word) {
  return hyphenateText(word, MIN_HYPHENATED_WORD_LENGTH).split(SOFT_HYPHEN);
}

/** Returns the largest font size, up to `maxFontSize`, at which `wrapText` breaks no Latin word inside a syllable. */
export function fitFontSizeToSyllables(text, maxFontSize, width) {
  const longWords = (text.match(LATIN_WORD_PATTERN) ?? []).filter(
    (word) => estimateTextWidth(word, maxFontSize) > width,
  );
  const fontSizes = longWords
    .flatMap(splitSyllables)
    .map((syllable) => fitFontSize(`${syllable}-`, maxFontSize, width));
  return Math.min(maxFontSize, ...fontSizes);
}

/** Returns the longest concatenation of leading `parts` that `fitsLine` accepts, or ''. */
function findFittingPrefix(parts, fitsLine) {
  let prefix = '';
  for (const part of parts) {
    if (!fitsLine(prefix + part)) break;
    prefix += part;
  }
  return prefix;
}

/** Returns the first `line` of `text` and the `rest`. Breaks between words, else syllables, else characters. */
function breakLine(text, fitsLine) {
  const splitAfter = (prefix, suffix = '') => ({ line: prefix + suffix, rest: text.slice(prefix.length).trimStart() });

  const words = text.split(/(?=[ (])|(?<=[-/,·])/);
  const wordPrefix = findFittingPrefix(words, fitsLine);
  if (wordPrefix) return splitAfter(wordPrefix.trimEnd());

  const syllables = splitSyllables(words[0]);
  const syllablePrefix = findFittingPrefix(syllables, (prefix) => fitsLine(`${prefix}-`));
  if (syllablePrefix) return splitAfter(syllablePrefix, '-');

  // Most Korean compounds end in a word of two syllables, so the last two characters stay together.
  const characters = [...words[0]];
  return splitAfter(findFittingPrefix(characters.slice(0, -2), fitsLine) || characters[0]);
}

/** Returns at most `maxLines` lines. The last one holds all remaining text, for the TextView to ellipsize. */
export function wrapText(text, { fontSize, width, maxLines }) {
  const fitsLine = (line) => estimateTextWidth(line, fontSize) <= width + WIDTH_TOLERANCE;
  const lines = [];
  let remainingText = text.replaceAll(SOFT_HYPHEN, '');
  while (remainingText && lines.length < maxLines - 1) {
    const { line, rest } = breakLine(remainingText, fitsLine);
    lines.push(line);
    remainingText = rest;
  }
  return remainingText ? [...lines, remainingText] : lines;
}
