import { hyphenateText } from '../../i18n/hyphenateText';

export const CELL_PADDING = { top: 5, bottom: 1, left: 4, right: 2 };

const LINE_HEIGHT_RATIO = 1.24;
const MIN_LINE_COUNT = 3;
// An upper estimate of the average width of a Latin letter, relative to the font size.
const LETTER_WIDTH_RATIO = 0.62;
const HANGUL_SYLLABLE_BOUNDARY_PATTERN = /(?<=[가-힣0-9])(?=[가-힣])/g;
const WORD_JOINER = '\u2060';

export function getLineHeight(fontSize) {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** Returns the height at which a cell shows two title lines and the professor. */
export function getMinCellHeight(fontSize) {
  return CELL_PADDING.top + MIN_LINE_COUNT * getLineHeight(fontSize) + CELL_PADDING.bottom;
}

/** Returns how many whole lines of text fit in a cell of `height`. */
export function countLines(height, fontSize) {
  return Math.floor((height - CELL_PADDING.top - CELL_PADDING.bottom) / getLineHeight(fontSize));
}

/**
 * Marks where `title` may break in a cell of `width`: soft hyphens in a Latin word that may not fit on one line, and
 * word joiners inside Korean words, which Android would otherwise break at any syllable.
 */
export function addBreakHints(title, width, fontSize) {
  const lettersPerLine = Math.floor((width - CELL_PADDING.left - CELL_PADDING.right) / (fontSize * LETTER_WIDTH_RATIO));
  return hyphenateText(title, lettersPerLine + 1).replace(HANGUL_SYLLABLE_BOUNDARY_PATTERN, WORD_JOINER);
}
