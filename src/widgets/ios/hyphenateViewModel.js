import { hyphenateText } from '../../i18n/hyphenateText';
import { memoizeByKey } from '../../timetable/memoizeByKey';
import { FONT_SIZES, GRID_UNITS } from '../theme';

const MIN_GRID_WIDTH = 266;
const CELL_INSET = 6;
const AVERAGE_LETTER_EMS = 0.58;
const MIN_EXAM_TITLE_WIDTH = 104;
const LATIN_WORD_PATTERN = /[A-Za-z]{4,}/g;
const SHORT_FIRST_SYLLABLE_PATTERN = /^(\w{1,2})\u00AD(?=\w+\u00AD)/;

/** Omits an early soft hyphen, because SwiftUI uses any that fits, even when the word would fit on the next line. */
const hyphenateWord = memoizeByKey((word) => hyphenateText(word, 1).replace(SHORT_FIRST_SYLLABLE_PATTERN, '$1'));

function hyphenateTitle(title, width, fontSize) {
  const lettersPerLine = width / (fontSize * AVERAGE_LETTER_EMS);
  return title.replace(LATIN_WORD_PATTERN, (word) => (word.length > lettersPerLine ? hyphenateWord(word) : word));
}

function hyphenateCell(cell, textSize) {
  const textWidth = ((cell.right - cell.left) / GRID_UNITS) * MIN_GRID_WIDTH - CELL_INSET;
  const title = hyphenateTitle(cell.title, textWidth, FONT_SIZES[textSize].cell);
  return title === cell.title ? cell : { ...cell, title };
}

/** Adds soft hyphens to the words that can be wider than their line, which SwiftUI otherwise breaks at any letter. */
export function hyphenateViewModel(viewModel) {
  const { exam, grid, textSize } = viewModel;
  return {
    ...viewModel,
    exam: exam && { ...exam, title: hyphenateTitle(exam.title, MIN_EXAM_TITLE_WIDTH, FONT_SIZES[textSize].title) },
    grid: grid && { ...grid, cells: grid.cells.map((cell) => hyphenateCell(cell, textSize)) },
  };
}
