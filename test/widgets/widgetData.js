import { DEFAULT_DATA } from '../../src/storage/storedData';
import { createTimetable } from '../factories/timetable';

/** Returns the first parameter of `widgetStore.publish`. `sessionFields` is the parameter of `createTimetable`. */
export function createWidgetData(sessionFields, { professorColors = [], settings, language = 'en' } = {}) {
  return {
    timetable: createTimetable(sessionFields),
    professorColors,
    settings: { ...DEFAULT_DATA.settings, ...settings },
    language,
  };
}
