import { createTimetable } from '../factories/timetable';

const DEFAULT_SETTINGS = { textSize: 'm', showProfessor: true, remindersOn: true, reminderTime: '20:00' };

/** Returns the first parameter of `widgetStore.publish`. `sessionFields` is the parameter of `createTimetable`. */
export function createWidgetData(sessionFields, { professorColors = [], settings, language = 'en' } = {}) {
  return {
    timetable: createTimetable(sessionFields),
    professorColors,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    language,
  };
}
