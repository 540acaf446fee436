import { joinParts } from '../../i18n/formatters';
import { EXAMS_URL } from '../../navigation/links';
import { getLocalDate } from '../../timetable/dates';
import { buildMessageViewModel } from './message';
import { buildExamSummary, describeNextExam } from './nextExam';

function buildExamDayLabels({ getText }, sameDayExams) {
  const otherCount = sameDayExams.length - 1;
  const moreLabel = otherCount > 0 && getText('widgets.countdown.moreToday', { count: otherCount });
  return {
    caption: getText('widgets.countdown.today'),
    detail: joinParts([sameDayExams[0].startTime, moreLabel], ' · '),
  };
}

function buildUpcomingLabels({ getText, formatDate }, sameDayExams) {
  const date = formatDate(sameDayExams[0].date, 'compact');
  const time = sameDayExams[0].startTime;
  return {
    caption: getText('widgets.countdown.nextExam', { count: sameDayExams.length }),
    detail: time ? getText('widgets.countdown.dateAndTime', { date, time }) : date,
  };
}

export function buildCountdownViewModel(context, instant) {
  const { timetable, settings, getSnapshot } = context;
  const { nextExam } = getSnapshot(getLocalDate(instant));
  if (!nextExam) {
    return buildMessageViewModel(context, timetable.exams.length > 0 ? 'noExamsLeft' : 'noExams', EXAMS_URL);
  }

  const sameDayExams = timetable.exams.filter((exam) => exam.date === nextExam.date);
  const buildLabels = nextExam.daysLeft === 0 ? buildExamDayLabels : buildUpcomingLabels;
  const { caption, detail } = buildLabels(context, sameDayExams);
  return {
    exam: buildExamSummary(nextExam),
    caption,
    detail,
    url: EXAMS_URL,
    textSize: settings.textSize,
    accessibilityLabel: joinParts([describeNextExam(context, nextExam), detail]),
  };
}
