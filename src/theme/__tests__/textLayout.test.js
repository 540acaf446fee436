import * as fc from 'fast-check';
import { fitFontSize, wrapText } from '../textLayout';

test.each([
  ['keeps a text that fits on one line', 'Shock', ['Shock']],
  ['breaks Korean at a space', '심부전의 병태생리', ['심부전의', '병태생리']],
  ['breaks before a parenthesis', '해부학(상지)', ['해부학', '(상지)']],
  ['moves a word that fits a line instead of hyphenating it', 'Gas exchange', ['Gas', 'exchange']],
  ['hyphenates a Latin word that is wider than a line', 'Inflammation', ['Inflamma-', 'tion']],
  ['breaks a Korean word that is wider than a line', '임상표현통합강의', ['임상표현통', '합강의']],
])('wrapText %s', (_behavior, text, expectedLines) => {
  expect(wrapText(text, { fontSize: 10, width: 50, maxLines: 3 })).toEqual(expectedLines);
});

test('wrapText puts all remaining text on the last line', () => {
  expect(wrapText('Heart failure in older adults', { fontSize: 10, width: 50, maxLines: 2 })).toEqual([
    'Heart',
    'failure in older adults',
  ]);
});

test('wrapText changes only white space and hyphens, at any width', () => {
  const removeBreaks = (text) => text.replace(/[\s\u00AD-]/g, '');
  const textArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.lorem());

  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: -5, max: 80 }), (text, width) => {
      expect(removeBreaks(wrapText(text, { fontSize: 10, width, maxLines: 5 }).join(''))).toBe(removeBreaks(text));
    }),
    { seed: 20260309, numRuns: 500 },
  );
});

test.each([
  [87, 12],
  [17.4, 10],
])('fitFontSize of two syllables in a width of %d is %d', (width, expectedSize) => {
  expect(fitFontSize('시험', 12, width)).toBeCloseTo(expectedSize);
});

test('keeps the last two syllables of a long Korean word together', () => {
  expect(wrapText('신경생리실습', { fontSize: 10, width: 45, maxLines: 3 })).toEqual(['신경생리', '실습']);
});
