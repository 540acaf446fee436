import { isUpcoming } from '../timetable/countdown';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekStart } from '../timetable/dates';
import { joinConsecutiveExams } from '../timetable/joinConsecutiveExams';
import { memoizeByKey } from '../timetable/memoizeByKey';
import { isExam } from '../timetable/sessions';
import { MAX_WEEK_COUNT } from './limits';
import { formatTimeRange } from './times';

function compareSessions(left, right) {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return left.periodStart - right.periodStart;
}

/** Returns one entry for each period of each week. Where grids share a week, the first one gives the times. */
function listWeekPeriods(grids, getWeekIndex) {
  const entriesByKey = new Map();
  for (const { days, periods } of grids) {
    for (const weekIndex of new Set(days.map((day) => getWeekIndex(day.date)))) {
      for (const { period, start, end } of periods) {
        const key = `${weekIndex} ${period}`;
        if (!entriesByKey.has(key)) entriesByKey.set(key, { weekIndex, period, ...formatTimeRange(start, end) });
      }
    }
  }
  return [...entriesByKey.values()].sort(
    (left, right) => left.weekIndex - right.weekIndex || left.period - right.period,
  );
}

/** Of a term over MAX_WEEK_COUNT weeks, drops the weeks before `currentWeekIndex` first and then the last weeks. */
function chooseWeeks(fileWeekCount, currentWeekIndex) {
  const weekCount = Math.min(fileWeekCount, MAX_WEEK_COUNT);
  const firstWeekIndex = Math.max(0, Math.min(currentWeekIndex, fileWeekCount - weekCount));
  return { weekCount, firstWeekIndex, lastWeekIndex: firstWeekIndex + weekCount - 1 };
}

/**
 * Arranges `sessions` in weeks. Returns `{ timetable, isTruncated, droppedExamCount }`, where `timetable` is
 * `{ termStart, termEnd, firstWeekIndex, weekCount, periods, sessions }`.
 */
export function buildTimetable(grids, sessions, today) {
  const dates = grids.flatMap((grid) => grid.days.map((day) => day.date)).sort();
  const firstMonday = getWeekStart(dates[0]);
  const getWeekIndex = memoizeByKey((date) => Math.floor(countDaysBetween(firstMonday, date) / DAYS_PER_WEEK));
  const fileWeekCount = getWeekIndex(dates.at(-1)) + 1;
  const { weekCount, firstWeekIndex, lastWeekIndex } = chooseWeeks(fileWeekCount, getWeekIndex(today));
  const isKept = ({ weekIndex }) => firstWeekIndex <= weekIndex && weekIndex <= lastWeekIndex;

  /** An omitted week has no printed date, so its Monday represents it. */
  function listWeekDates(weekIndex) {
    const weekDates = dates.filter((date) => getWeekIndex(date) === weekIndex);
    return weekDates.length > 0 ? weekDates : [addDays(firstMonday, weekIndex * DAYS_PER_WEEK)];
  }

  const filePeriods = listWeekPeriods(grids, getWeekIndex);
  const indexedSessions = sessions.map((session) => ({ ...session, weekIndex: getWeekIndex(session.date) }));
  const fileSessions = joinConsecutiveExams(indexedSessions.sort(compareSessions), filePeriods);
  const droppedExams = fileSessions.filter(
    (session) => isExam(session) && !isKept(session) && isUpcoming(session, today),
  );
  const timetable = {
    termStart: listWeekDates(firstWeekIndex)[0],
    termEnd: listWeekDates(lastWeekIndex).at(-1),
    firstWeekIndex,
    weekCount,
    periods: filePeriods.filter(isKept),
    sessions: fileSessions.filter(isKept),
  };
  return { timetable, isTruncated: weekCount < fileWeekCount, droppedExamCount: droppedExams.length };
}
