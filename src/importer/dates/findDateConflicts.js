import { countDaysBetween, DAYS_PER_WEEK, getWeekdayIndex } from '../../timetable/dates';

function contradictsWeekday({ date, weekdayIndex }) {
  return weekdayIndex !== null && weekdayIndex !== getWeekdayIndex(date);
}

/** True when days[index] is not after the date to its left, or is over a week away from each of its neighbors. */
function contradictsNeighbors(days, index) {
  const { date } = days[index];
  if (days[index - 1]?.date >= date) return true;
  const neighbors = [days[index - 1], days[index + 1]].filter(Boolean);
  return neighbors.length > 0 && neighbors.every((day) => Math.abs(countDaysBetween(day.date, date)) > DAYS_PER_WEEK);
}

function joinCellTexts(day) {
  return day.cells.map((cell) => cell.text).join('\n');
}

/** True when two grids fill the same periods of one date differently, as after copying a week without its dates. */
function contradictsEarlierGrid(current, earlier) {
  const sharesPeriod = current.periods.some(({ period }) => earlier.periods.some((other) => other.period === period));
  return sharesPeriod && joinCellTexts(current.day) !== joinCellTexts(earlier.day);
}

/** Returns the date cells that contradict their printed weekday, their neighbors or an earlier grid. */
export function findDateConflicts(grids) {
  const firstUseByDate = new Map();
  const conflicts = [];
  for (const { days, periods } of grids) {
    days.forEach((day, index) => {
      if (contradictsWeekday(day) || contradictsNeighbors(days, index)) conflicts.push(day.dateCell);
      if (day.cells.length === 0) return;
      const firstUse = firstUseByDate.get(day.date);
      if (!firstUse) firstUseByDate.set(day.date, { day, periods });
      else if (contradictsEarlierGrid({ day, periods }, firstUse)) conflicts.push(day.dateCell);
    });
  }
  return conflicts;
}
