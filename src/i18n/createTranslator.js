import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { createLocalInstant } from '../timetable/dates';
import { memoizeByKey } from '../timetable/memoizeByKey';
import englishApp from './en/app.json';
import englishWidgets from './en/widgets.json';
import koreanApp from './ko/app.json';
import koreanWidgets from './ko/widgets.json';

export const TRANSLATIONS = {
  en: { ...englishApp, widgets: englishWidgets },
  ko: { ...koreanApp, widgets: koreanWidgets },
};

const DATE_LOCALES = { en: enUS, ko };
const PLURAL_FORM_BY_COUNT = { 0: 'zero', 1: 'one' };
const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

/** A message is a string, or the plural forms `{ zero, one, other }`, of which `zero` is optional. */
function selectPluralForm(message, count) {
  if (typeof message === 'string') return message;
  return message[PLURAL_FORM_BY_COUNT[count]] ?? message.other;
}

/** `language` is 'ko' or 'en'. */
export function createTranslator(language) {
  const translations = TRANSLATIONS[language];
  // Every cell of a day, and many widget timeline entries, format the same date.
  const getDateFormatter = memoizeByKey((formatName) =>
    memoizeByKey((date) =>
      format(createLocalInstant(date), translations.dateFormats[formatName], { locale: DATE_LOCALES[language] }),
    ),
  );

  return {
    language,
    /** `key` is a dotted path in the translation files. `values` fills the `%{name}` placeholders. */
    getText(key, values = {}) {
      const message = key.split('.').reduce((group, name) => group[name], translations);
      return selectPluralForm(message, values.count).replace(PLACEHOLDER_PATTERN, (_match, name) => values[name]);
    },
    /** `formatName` is a key of `dateFormats` in the translation files. */
    formatDate: (date, formatName) => getDateFormatter(formatName)(date),
  };
}
