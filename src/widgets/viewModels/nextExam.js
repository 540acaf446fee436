import { joinParts } from '../../i18n/formatters';
import { formatCountdown } from '../../timetable/countdown';
import { truncateText } from './truncateText';

/** `nextExam` is the field of a widget snapshot. */
export function buildExamSummary(nextExam) {
  return {
    title: truncateText(nextExam.title),
    countdown: formatCountdown(nextExam.daysLeft),
    tone: nextExam.daysLeft === 0 ? 'examDay' : 'inverse',
  };
}

/** Returns the countdown in words, for screen readers. */
export function describeNextExam({ getText }, nextExam) {
  return joinParts([truncateText(nextExam.title), getText('widgets.daysLeft', { count: nextExam.daysLeft })]);
}
