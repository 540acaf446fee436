import { classifySession } from './classifySession';
import { splitCellText } from './splitCellText';

/** Returns `{ title, professor, kind, leadingTimes }` for the normalized, non-empty text of a cell. */
export function parseCellText(text) {
  const parts = splitCellText(text);
  return {
    title: parts.title,
    professor: parts.professor,
    kind: classifySession(parts),
    leadingTimes: parts.leadingTimes,
  };
}
