import { getLocales } from 'expo-localization';
import { locale } from '../locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setPreferredLanguages(languageCodes) {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

test.each([
  [['ko'], 'ko'],
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja'], 'en'],
  [[null], 'en'],
])('resolves the preferred languages %j to %s', (languageCodes, expected) => {
  setPreferredLanguages(languageCodes);

  expect(locale.getLanguage()).toBe(expected);
});

test('follows a language change while the app runs', () => {
  setPreferredLanguages(['en']);
  locale.getLanguage();

  setPreferredLanguages(['ko']);

  expect(locale.getLanguage()).toBe('ko');
});
