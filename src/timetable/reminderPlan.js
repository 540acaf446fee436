import { joinParts } from '../i18n/formatters';
import { addDays, createLocalInstant } from './dates';
import { groupItems } from './groupItems';

/** The body names the date, because Android can deliver a reminder late. */
function formatBody(exams, { formatDate }) {
  const dateText = formatDate(exams[0].date, 'long');
  if (exams.length === 1) return joinParts([dateText, exams[0].startTime], ' · ');
  const examLines = exams.map((exam) => joinParts([exam.startTime, exam.title], ' '));
  return [dateText, ...examLines].join('\n');
}

/** Returns the nearest `maxCount` reminders after `now`: one per exam date, at `reminderTime` on the previous day. */
export function planReminders(exams, { reminderTime, now, maxCount, translator }) {
  return [...groupItems(exams, (exam) => exam.date)]
    .map(([date, dayExams]) => ({ dayExams, fireAt: createLocalInstant(addDays(date, -1), reminderTime) }))
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, maxCount)
    .map(({ dayExams, fireAt }) => ({
      id: dayExams[0].notificationId,
      fireAt,
      title: translator.getText('reminder.title', { count: dayExams.length, title: dayExams[0].title }),
      body: formatBody(dayExams, translator),
    }));
}
