import { hyphenateText } from '../../i18n/hyphenateText';
import { FONT_SIZES, GRID_UNITS } from '../theme';

const MIN_GRID_WIDTH = 266;
const CELL_INSET = 6;
const AVERAGE_LETTER_EMS = 0.56;
const EXAM_TITLE_MIN_WORD_LENGTH = 13;

function hyphenateCell(cell, textSize) {
  const textWidth = ((cell.right - cell.left) / GRID_UNITS) * MIN_GRID_WIDTH - CELL_INSET;
  const lettersPerLine = Math.floor(textWidth / (FONT_SIZES[textSize].cell * AVERAGE_LETTER_EMS));
  return { ...cell, title: hyphenateText(cell.title, Math.max(lettersPerLine, 1) + 1) };
}

/** Adds soft hyphens to the words that can be wider than their line, which SwiftUI otherwise breaks at any letter. */
export function hyphenateViewModel(viewModel) {
  const { exam, grid, textSize } = viewModel;
  return {
    ...viewModel,
    exam: exam && { ...exam, title: hyphenateText(exam.title, EXAM_TITLE_MIN_WORD_LENGTH) },
    grid: grid && { ...grid, cells: grid.cells.map((cell) => hyphenateCell(cell, textSize)) },
  };
}
