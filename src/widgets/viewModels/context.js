import { createTranslator } from '../../i18n/createTranslator';
import { getSessionStyle } from '../../theme/sessionStyle';
import { createLocalInstant } from '../../timetable/dates';
import { memoizeByKey } from '../../timetable/memoizeByKey';
import { findProfessorColor } from '../../timetable/professors';
import { listWeeks } from '../../timetable/weeks';
import { buildWidgetSnapshot } from '../snapshot';
import { buildWeekGrid } from './weekGrid';

/** Holds both schemes, because the system switches a widget's scheme without the app. */
function buildStyle(kind, professorColor) {
  const light = getSessionStyle(kind, professorColor, 'light');
  const dark = getSessionStyle(kind, professorColor, 'dark');
  return {
    light: { fill: light.fillColor, text: light.textColor },
    dark: { fill: dark.fillColor, text: dark.textColor },
    topLine: light.topLineColor ?? undefined,
    pattern: light.pattern ?? undefined,
    // Every exam has the outline, which identifies it in the tinted mode of iOS, where all fills have one color.
    outline: kind === 'exam' ? 'exam' : (light.outline ?? undefined),
  };
}

/** Returns the input of the view model functions. Its caches are shared by all entries of the iOS timelines. */
export function createWidgetContext({ timetable, professorColors, settings, language }) {
  const { getText, formatDate } = createTranslator(language);
  const getProfessorColor = memoizeByKey((professor) => findProfessorColor(professorColors, professor));
  const getStyleBuilder = memoizeByKey((kind) => memoizeByKey((professorColor) => buildStyle(kind, professorColor)));
  const getStyle = (session) => getStyleBuilder(session.kind)(getProfessorColor(session.professor));
  return {
    timetable,
    settings,
    weeks: listWeeks(timetable),
    getText,
    formatDate,
    getStyle,
    getSnapshot: memoizeByKey((date) => buildWidgetSnapshot(timetable, createLocalInstant(date))),
    getWeekGrid: memoizeByKey((week) => buildWeekGrid(week, getStyle)),
  };
}
