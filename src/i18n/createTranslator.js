import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { I18n } from 'i18n-js';
import { createLocalInstant } from '../timetable/dates';
import englishApp from './en/app.json';
import englishWidgets from './en/widgets.json';
import koreanApp from './ko/app.json';
import koreanWidgets from './ko/widgets.json';

export const TRANSLATIONS = {
  en: { ...englishApp, widgets: englishWidgets },
  ko: { ...koreanApp, widgets: koreanWidgets },
};

const DATE_LOCALES = { en: enUS, ko };
const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

/** Substitutes in one pass. The default of i18n-js also substitutes placeholders inside values, such as file names. */
function interpolateOnce(_i18n, message, values) {
  return message.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => values[name]);
}

/** `language` is 'ko' or 'en'. */
export function createTranslator(language) {
  const i18n = new I18n(TRANSLATIONS, { locale: language });
  i18n.interpolate = interpolateOnce;
  const { dateFormats } = TRANSLATIONS[language];

  return {
    language,
    getText: (key, values) => i18n.translate(key, values),
    /** `formatName` is a key of `dateFormats` in the translation files. */
    formatDate: (date, formatName) =>
      format(createLocalInstant(date), dateFormats[formatName], { locale: DATE_LOCALES[language] }),
  };
}
