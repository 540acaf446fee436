import { classifyNonExam } from './cells/classifySession';
import { splitCellText } from './cells/splitCellText';
import { normalizeText } from './text';

/** Returns the kind of a cell that the user marks as not an exam: 'other', 'practical', 'pbl' or 'lecture'. */
export function classifyNonExamCell(rawText) {
  return classifyNonExam(splitCellText(normalizeText(rawText)));
}
