import { createWeekUrl } from '../../navigation/links';
import { addDays, DAYS_PER_WEEK, getLocalDate } from '../../timetable/dates';
import { countClasses } from '../../timetable/sessions';
import { isDateInWeek } from '../../timetable/weeks';
import { buildWidgetSnapshot } from '../snapshot';
import { buildMessageViewModel } from './message';
import { buildExamSummary, describeNextExam } from './nextExam';
import { joinParts, truncateText } from './text';
import { buildWeekGrid } from './weekGrid';

/** Returns the first week that is not over on `date`, or null. A week with no Sunday session is over on Sunday. */
export function findDisplayedWeek(weeks, date) {
  const hasSessionOnDate = (week) => week.sessions.some((session) => session.date === date);
  return weeks.find((week) => date < week.endDate || (date === week.endDate && hasSessionOnDate(week))) ?? null;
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
  const { timetable, settings, weeks, getText, formatDate } = context;
  const today = getLocalDate(instant);
  const week = findDisplayedWeek(weeks, today);
  if (!week) return buildMessageViewModel(context, 'termOver');

  const nextExam = isRedrawnDaily ? buildWidgetSnapshot(timetable, instant).nextExam : null;
  const isNextWeek = isRedrawnDaily && isDateInWeek(week, addDays(today, DAYS_PER_WEEK));
  const title = isNextWeek ? getText('widgets.week.next') : getText('week.title', { weekNumber: week.weekNumber });
  const dateRange = `${formatDate(week.startDate, 'numeric')}–${formatDate(week.endDate, 'numeric')}`;
  const emptyLabel = week.sessions.length === 0 ? getText('week.empty') : undefined;

  return {
    title,
    dateRange,
    exam: nextExam ? buildExamSummary(nextExam) : undefined,
    grid: buildWeekGrid(context, week, isRedrawnDaily ? today : null),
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
