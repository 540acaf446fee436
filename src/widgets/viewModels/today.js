import { joinParts } from '../../i18n/formatters';
import { createWeekUrl } from '../../navigation/links';
import { addDays, getDayOfMonth, getLocalDate, getLocalTime } from '../../timetable/dates';
import { countClasses, isExam } from '../../timetable/sessions';
import { sliceSessions } from '../snapshot';
import { buildMessageViewModel } from './message';
import { buildExamSummary, describeNextExam } from './nextExam';
import { partitionSessions } from './todayList';
import { truncateText } from './truncateText';

const UNKNOWN_TIME = '--:--';

/** An exam whose time the file does not state is listed all day. */
function isAllDayExam(session) {
  return isExam(session) && session.hasDefaultTimes;
}

function isClassOrExam(session) {
  return session.kind !== 'other';
}

/** Returns the `sessions` and `heading` of the first day after `today` that has a class or an exam, or null. */
function findNextClassDay({ timetable, getText, formatDate }, today) {
  const tomorrow = addDays(today, 1);
  const laterSessions = sliceSessions(timetable.sessions, tomorrow, timetable.importRecord.termEnd);
  const date = laterSessions.find(isClassOrExam)?.date;
  if (!date) return null;
  return {
    sessions: sliceSessions(laterSessions, date, date),
    heading: date === tomorrow ? getText('widgets.today.tomorrow') : formatDate(date, 'weekdayNumeric'),
  };
}

function formatStatus({ getText }, todaySessions, isFinished) {
  if (!todaySessions.some(isClassOrExam)) return getText('widgets.today.noClasses');
  if (isFinished) return getText('widgets.today.done');
  const classCount = countClasses(todaySessions);
  if (classCount > 0) return getText('widgets.classCount', { count: classCount });
  return getText('widgets.examCount', { count: todaySessions.filter(isExam).length });
}

function formatFooter({ getText }, listedSessions, hiddenSessions) {
  const count = hiddenSessions.length;
  const examCount = hiddenSessions.filter(isExam).length;
  if (examCount > 0) {
    return getText('widgets.today.moreWithExams', { count, exams: getText('widgets.examCount', { count: examCount }) });
  }
  const endTimes = listedSessions.map((session) => session.endTime).sort();
  return getText('widgets.today.more', { count, endTime: endTimes[endTimes.length - 1] });
}

function buildRow({ settings, getText, getStyle }, session, isRunning) {
  const time = isAllDayExam(session) ? UNKNOWN_TIME : session.startTime;
  const row = { time, title: truncateText(session.title), style: getStyle(session) };
  if (isRunning) {
    return { ...row, note: getText(isExam(session) ? 'widgets.today.examNow' : 'widgets.today.now'), isRunning };
  }
  return settings.showProfessor && session.professor ? { ...row, note: truncateText(session.professor) } : row;
}

/**
 * `listHeight` is the height available to the heading, the rows and the footer. Set `marksRunning` only when the
 * widget is redrawn at each session's start and end.
 */
export function buildTodayViewModel(context, instant, { listHeight, marksRunning }) {
  const { settings, formatDate, getSnapshot } = context;
  const today = getLocalDate(instant);
  const time = getLocalTime(instant);
  const { today: todaySessions, nextExam } = getSnapshot(today);

  const unfinishedSessions = todaySessions.filter((session) => time < session.endTime || isAllDayExam(session));
  const isFinished = unfinishedSessions.length === 0;
  const listedDay = isFinished ? findNextClassDay(context, today) : { sessions: unfinishedSessions };
  if (!listedDay) return buildMessageViewModel(context, 'termOver');

  const { sessions, heading } = listedDay;
  const { textSize } = settings;
  const { visibleSessions, hiddenSessions } = partitionSessions(sessions, {
    listHeight,
    textSize,
    hasHeading: isFinished,
  });
  const isRunning = (session) =>
    marksRunning && session.date === today && session.startTime <= time && !isAllDayExam(session);
  const rows = visibleSessions.map((session) => buildRow(context, session, isRunning(session)));
  const footer = hiddenSessions.length > 0 ? formatFooter(context, sessions, hiddenSessions) : undefined;
  const weekday = formatDate(today, 'weekday');
  const status = formatStatus(context, todaySessions, isFinished);

  return {
    weekday,
    day: String(getDayOfMonth(today)),
    status,
    exam: nextExam ? buildExamSummary(nextExam) : undefined,
    heading,
    rows,
    footer,
    url: createWeekUrl(sessions[0].date),
    textSize,
    accessibilityLabel: joinParts([
      weekday,
      status,
      heading,
      ...rows.map((row) => joinParts([row.time, row.title, row.note], ' ')),
      footer,
      nextExam && describeNextExam(context, nextExam),
    ]),
  };
}
