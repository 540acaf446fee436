// Each state is a function that drives a freshly installed app to it.
import { TODAY } from '../../test/browser/PreviewPage';
import VOCABULARY from '../samples/vocabulary.json';
import { importCells, importColoredSample, importSample } from './stateSetup';

function createWeekState(date, ad = 'off') {
  return (app) => importSample(app, { date, ad });
}

function createDetailState(kind) {
  return async (app) => {
    await importColoredSample(app);
    await app.openSession(new RegExp(`, ${app.getText(`kinds.${kind}`)}$`));
  };
}

async function openExams(app, date) {
  await importSample(app, { date });
  await app.openTab('Exams');
}

export const TIMETABLE_STATES = {
  'week-with-ad': createWeekState(TODAY, 'on'),
  'week-colored': importColoredSample,
  'week-parallel-sessions': async (app) => {
    await importSample(app);
    await app.pressButton('week.stripItemWithExam', { weekNumber: 9 });
  },
  'week-exam-day': createWeekState('2026-03-13'),
  'week-weekend-classes': createWeekState('2026-04-11'),
  'week-empty': createWeekState('2026-04-21'),
  'week-twelve-periods': createWeekState('2026-04-28'),
  'week-no-future-exam': createWeekState('2026-05-27'),
  'week-before-term': createWeekState('2025-11-03'),
  'week-after-term': createWeekState('2026-07-01'),
  'week-large-cell-text': async (app) => {
    await importColoredSample(app);
    await app.openTab('Settings');
    await app.page.getByRole('radio', { name: app.getText('settings.textSizes.l') }).click();
    await app.openTab('Week');
  },
  'detail-lecture': createDetailState('lecture'),
  'detail-practical': createDetailState('practical'),
  'detail-pbl': createDetailState('pbl'),
  'detail-exam': createDetailState('exam'),
  'detail-other': createDetailState('other'),
  'detail-long-text': async (app) => {
    const { lectures, professors } = VOCABULARY[app.language];
    await importCells(app, [{ date: TODAY, text: `${lectures.slice(0, 14).join('\n')}\n(${professors[0]})` }]);
    await app.openSession(lectures[0]);
  },
  'detail-save-failed': async (app) => {
    await createDetailState('other')(app);
    await app.stubServiceMethod('keyValueStore', 'setItem');
    await app.page.getByRole('switch').click();
  },
  'exams-upcoming': (app) => openExams(app, TODAY),
  'exams-two-today': (app) => openExams(app, '2026-05-22'),
  'exams-finished-expanded': async (app) => {
    await openExams(app, '2026-05-04');
    await app.pressButton('exams.finished', { count: 5 });
  },
  'exams-all-finished': (app) => openExams(app, '2026-05-27'),
  'exams-none': async (app) => {
    await importCells(app, [{ date: TODAY, text: 'Anatomy' }]);
    await app.openTab('Exams');
  },
  'exams-export-failed': async (app) => {
    await openExams(app, TODAY);
    await app.stubServiceMethod('shareSheet', 'shareCalendarFile');
    await app.pressButton('exams.export');
  },
};
