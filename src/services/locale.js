import { getLocales } from 'expo-localization';

const SUPPORTED_LANGUAGES = ['ko', 'en'];
const DEFAULT_LANGUAGE = 'en';

export const locale = {
  /** Returns the first supported language in the user's preference list, as the system does for native strings. */
  getLanguage() {
    const preferredLanguages = getLocales().map(({ languageCode }) => languageCode);
    return preferredLanguages.find((language) => SUPPORTED_LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
  },
};
