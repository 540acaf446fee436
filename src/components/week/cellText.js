import { fitFontSize, fitFontSizeToSyllables, wrapText } from '../../theme/textLayout';

export const CELL_PADDING = { top: 5, bottom: 1, left: 4, right: 2 };

const LINE_HEIGHT_RATIO = 1.24;
const MIN_LINE_COUNT = 3;
const MIN_FONT_SIZE = 7.5;
// A line holds at least a Korean name of three syllables.
const MIN_LINE_EMS = 3.3;

function getLineHeight(fontSize) {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** Returns the height at which a cell shows two title lines and the professor. */
export function getMinCellHeight(fontSize) {
  return CELL_PADDING.top + MIN_LINE_COUNT * getLineHeight(fontSize) + CELL_PADDING.bottom;
}

/**
 * Returns `{ titleLines, titleFontSize, professorFontSize, lineHeight }` for a cell of `width` × `height`.
 * Only whole lines are used, and `professor`, unless it is null, keeps one. A narrow cell reduces `fontSize`.
 */
export function layoutCellText({ title, professor }, { width, height, fontSize }) {
  const textWidth = width - CELL_PADDING.left - CELL_PADDING.right;
  const maxFontSize = Math.min(fontSize, textWidth / MIN_LINE_EMS);
  const titleFontSize = Math.max(MIN_FONT_SIZE, fitFontSizeToSyllables(title, maxFontSize, textWidth));
  const lineHeight = getLineHeight(titleFontSize);
  const lineCount = Math.floor((height - CELL_PADDING.top - CELL_PADDING.bottom) / lineHeight);
  const maxLines = professor ? lineCount - 1 : lineCount;

  return {
    titleLines: wrapText(title, { fontSize: titleFontSize, width: textWidth, maxLines }),
    titleFontSize,
    professorFontSize: professor && Math.max(MIN_FONT_SIZE, fitFontSize(professor, titleFontSize - 1, textWidth)),
    lineHeight,
  };
}
