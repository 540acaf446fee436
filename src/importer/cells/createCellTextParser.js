import { memoizeByKey } from '../../timetable/memoizeByKey';
import { classifySession } from './classifySession';
import { parseLaterLine, splitCellText } from './splitCellText';

/**
 * Returns a function from the normalized, non-empty text of a cell to `{ title, professor, kind, leadingTimes }`.
 * Cells and their lines repeat throughout a term, so the function parses each distinct one once.
 */
export function createCellTextParser() {
  const parseLine = memoizeByKey(parseLaterLine);
  return memoizeByKey((text) => {
    const parts = splitCellText(text, parseLine);
    const { title, professor, leadingTimes } = parts;
    return { title, professor, kind: classifySession(parts), leadingTimes };
  });
}
