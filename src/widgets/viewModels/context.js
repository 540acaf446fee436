import { createTranslator } from '../../i18n/createTranslator';
import { getSessionStyle } from '../../theme/sessionStyle';
import { findProfessorColor } from '../../timetable/professors';
import { listWeeks } from '../../timetable/weeks';

/** Caches the results of `compute` by the JSON of its arguments. */
function memoize(compute) {
  const resultsByKey = new Map();
  return (...parameters) => {
    const key = JSON.stringify(parameters);
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(...parameters));
    return resultsByKey.get(key);
  };
}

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
  const getCachedStyle = memoize(buildStyle);
  return {
    timetable,
    settings,
    weeks: listWeeks(timetable),
    getText: memoize(getText),
    formatDate: memoize(formatDate),
    getStyle: (session) => getCachedStyle(session.kind, findProfessorColor(professorColors, session.professor)),
  };
}
