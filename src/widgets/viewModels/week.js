import { formatWeekRange, joinParts } from '../../i18n/formatters';
import { createWeekUrl } from '../../navigation/links';
import { addDays, DAYS_PER_WEEK, getDayOfMonth, getLocalDate } from '../../timetable/dates';
import { countClasses } from '../../timetable/sessions';
import { isDateInWeek } from '../../timetable/weeks';
import { buildMessageViewModel } from './message';
import { buildExamSummary, describeNextExam } from './nextExam';
import { truncateText } from './truncateText';

/** Returns the first week that is not over on `date`, or null. A week with no Sunday session is over on Sunday. */
export function findDisplayedWeek(weeks, date) {
  const hasSessionOnDate = (week) => week.sessions.some((session) => session.date === date);
  return weeks.find((week) => date < week.endDate || (date === week.endDate && hasSessionOnDate(week))) ?? null;
}

/** A narrow column has room for one label: the day when `isToday`, else the weekday. */
function buildDayHeader({ formatDate }, { date, isNarrow, left, right }, isToday) {
  return {
    weekday: isNarrow && isToday ? undefined : formatDate(date, 'weekdayShort'),
    day: isNarrow && !isToday ? undefined : String(getDayOfMonth(date)),
    isToday,
    left,
    right,
  };
}

function describeSessions({ timetable, getText, formatDate }, week) {
  const exams = timetable.exams.filter((exam) => isDateInWeek(week, exam.date));
  return joinParts([
    getText('widgets.classCount', { count: countClasses(week.sessions) }),
    ...exams.map((exam) => `${formatDate(exam.date, 'weekday')} ${truncateText(exam.title)}`),
  ]);
}

/**
 * When `isRedrawnDaily` is false, the result omits everything that is true for one day only: today's mark, the
 * countdown and the "Next week" title.
 */
export function buildWeekViewModel(context, instant, { isRedrawnDaily }) {
  const { settings, weeks, getText, getSnapshot, getWeekGrid } = context;
  const today = getLocalDate(instant);
  const week = findDisplayedWeek(weeks, today);
  if (!week) return buildMessageViewModel(context, 'termOver');

  const nextExam = isRedrawnDaily ? getSnapshot(today).nextExam : null;
  const isNextWeek = isRedrawnDaily && isDateInWeek(week, addDays(today, DAYS_PER_WEEK));
  const title = isNextWeek ? getText('widgets.week.next') : getText('week.title', { weekNumber: week.weekNumber });
  const dateRange = formatWeekRange(week, context);
  const emptyLabel = week.sessions.length === 0 ? getText('week.empty') : undefined;
  const { columns, periods, cells, styles } = getWeekGrid(week);
  const days = columns.map((column) => buildDayHeader(context, column, isRedrawnDaily && column.date === today));

  return {
    title,
    dateRange,
    exam: nextExam ? buildExamSummary(nextExam) : undefined,
    grid: { days, periods, cells, styles },
    emptyLabel,
    url: createWeekUrl(week.startDate),
    textSize: settings.textSize,
    accessibilityLabel: joinParts([
      title,
      dateRange,
      emptyLabel ?? describeSessions(context, week),
      nextExam && describeNextExam(context, nextExam),
    ]),
  };
}
