import { createTimetable } from '../../../test/factories/timetable';
import { createTranslator } from '../../i18n/createTranslator';
import { planReminders } from '../reminderPlan';

function planForExams(examFields, { language = 'en', maxCount = 60 } = {}) {
  const { exams } = createTimetable(examFields.map((fields) => ({ kind: 'exam', ...fields })));
  const now = new Date('2026-03-02T09:00');
  return planReminders(exams, { reminderTime: '20:00', now, maxCount, translator: createTranslator(language) });
}

test.each([
  ['en', { title: 'Tomorrow: 약리학 시험', body: 'Friday, March 13 · 09:00' }],
  ['ko', { title: '내일 약리학 시험', body: '3월 13일 (금) · 09:00' }],
])('names the exam, its date and its time in %s', (language, expectedText) => {
  expect(planForExams([{ date: '2026-03-13', title: '약리학 시험' }], { language })).toMatchObject([expectedText]);
});

test('lists the exams of one date in one reminder', () => {
  const reminders = planForExams([
    { date: '2026-03-13', title: 'Renal exam' },
    { date: '2026-03-13', periodStart: 5, title: 'Ethics test' },
  ]);

  expect(reminders).toMatchObject([
    { title: '2 exams tomorrow', body: 'Friday, March 13\n09:00 Renal exam\n14:00 Ethics test' },
  ]);
});

test('fires at the local reminder time on the day of a daylight saving transition', () => {
  expect(planForExams([{ date: '2026-03-09' }])[0].fireAt).toEqual(new Date('2026-03-08T20:00-04:00'));
});

test('counts only future reminders toward maxCount', () => {
  const reminders = planForExams([{ date: '2026-02-27' }, { date: '2026-03-13' }, { date: '2026-03-20' }], {
    maxCount: 1,
  });

  expect(reminders.map((reminder) => reminder.id)).toEqual(['exam-2026-03-13']);
});
