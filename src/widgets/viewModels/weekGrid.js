import { buildWeekLayout } from '../../timetable/weekLayout';
import { GRID_UNITS } from '../theme';
import { truncateText } from './truncateText';

const MEAL_GAP_WEIGHT = 0.15;

/** Returns `{ start, end }` in GRID_UNITS for each track, given as `{ weight, gapWeight }` with the gap before it. */
function distributeTracks(tracks) {
  const totalWeight = tracks.reduce((sum, { weight, gapWeight }) => sum + gapWeight + weight, 0);
  const convertToUnits = (weight) => Math.round((weight / totalWeight) * GRID_UNITS);
  let endWeight = 0;
  return tracks.map(({ weight, gapWeight }) => {
    endWeight += gapWeight + weight;
    return { start: convertToUnits(endWeight - weight), end: convertToUnits(endWeight) };
  });
}

/**
 * Returns the `columns`, `periods` and `cells` of `week` with their edges in GRID_UNITS. A cell refers to an element of
 * `styles` by index, which keeps the iOS timeline small.
 */
export function buildWeekGrid(week, getStyle) {
  const { rows, columns } = buildWeekLayout(week);
  const columnTracks = distributeTracks(columns.map(({ weight }) => ({ weight, gapWeight: 0 })));
  const rowTracks = distributeTracks(
    rows.map((row) => ({ weight: 1, gapWeight: row.hasGapBefore ? MEAL_GAP_WEIGHT : 0 })),
  );
  const styles = [];

  function buildCell({ session, rowIndex, rowSpan, laneIndex, laneCount }, columnTrack) {
    const laneWidth = (columnTrack.end - columnTrack.start) / laneCount;
    const style = getStyle(session);
    if (!styles.includes(style)) styles.push(style);
    return {
      title: truncateText(session.title),
      styleIndex: styles.indexOf(style),
      left: Math.round(columnTrack.start + laneIndex * laneWidth),
      right: Math.round(columnTrack.start + (laneIndex + 1) * laneWidth),
      top: rowTracks[rowIndex].start,
      bottom: rowTracks[rowIndex + rowSpan - 1].end,
    };
  }

  return {
    columns: columns.map(({ date, weight }, index) => ({
      date,
      isNarrow: weight < 1,
      left: columnTracks[index].start,
      right: columnTracks[index].end,
    })),
    periods: rowTracks.map(({ start, end }, index) => ({ label: String(rows[index].period), top: start, bottom: end })),
    cells: columns.flatMap((column, index) => column.cells.map((cell) => buildCell(cell, columnTracks[index]))),
    styles,
  };
}
