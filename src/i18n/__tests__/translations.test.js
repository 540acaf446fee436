import { createTranslator, TRANSLATIONS } from '../createTranslator';
import { formatProfessor, formatTermRange } from '../formatters';

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

test('Korean and English have the same keys', () => {
  expect(listKeys(TRANSLATIONS.ko).sort()).toEqual(listKeys(TRANSLATIONS.en).sort());
});

test.each([
  [0, '0 sessions'],
  [1, '1 session'],
  [2, '2 sessions'],
])('selects the plural form for a count of %d', (count, expected) => {
  expect(createTranslator('en').getText('professorColors.sessionCount', { count })).toBe(expected);
});

test('inserts a value verbatim when it looks like a placeholder or a replacement pattern', () => {
  const text = createTranslator('en').getText('exams.reminder', { day: '%{time} $&', time: '20:00' });

  expect(text).toBe('Reminder on %{time} $& at 20:00');
});

test.each([
  ['ko', '홍길동', '홍길동 교수님'],
  ['ko', '홍길동A', '홍길동A 교수님'],
  ['ko', '김교수', '김교수'],
  ['ko', 'Dr. Lee', 'Dr. Lee'],
  ['en', '홍길동', '홍길동'],
])('in %s, the professor %s is displayed as %s', (language, name, expected) => {
  expect(formatProfessor(name, createTranslator(language))).toBe(expected);
});

test.each([
  ['en', '2026-12-18', 'Aug 31 – Dec 18, 2026'],
  ['en', '2027-01-15', 'Aug 31, 2026 – Jan 15, 2027'],
  ['ko', '2026-12-18', '2026년 8월 31일 – 12월 18일'],
])('in %s, a term that ends on %s is displayed as %s', (language, termEnd, expected) => {
  expect(formatTermRange({ termStart: '2026-08-31', termEnd }, createTranslator(language))).toBe(expected);
});
