import { getSessionStyle } from '../sessionStyle';
import { COLORS, SWATCHES } from '../tokens';

const MIN_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: ['background', 'surface', 'surfaceMuted', 'surfaceInset'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'surfaceInset'],
  surface: ['text'],
  primary: ['background', 'surface', 'primaryContainer'],
  onPrimary: ['primary'],
  exam: ['background', 'surface', 'examContainer'],
  onExam: ['exam'],
  warning: ['background', 'warningContainer'],
  success: ['successContainer'],
  onInverse: ['inverse'],
  onInverseSecondary: ['inverse'],
  countdownText: ['inverse'],
};
const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives 4.54 for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'])('in the %s scheme, the contrast is at least 4.5:1', (scheme) => {
  test.each(TOKEN_PAIRS)('for %s on %s', (text, background) => {
    expect(getContrast(COLORS[scheme][text], COLORS[scheme][background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(['lecture', 'practical', 'pbl', 'exam', 'other'])('for an uncolored %s cell', (kind) => {
    const { textColor, fillColor } = getSessionStyle(kind, null, scheme);

    expect(getContrast(textColor, fillColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.entries(SWATCHES))('for a %s cell', (_name, colorHex) => {
    const { textColor, fillColor } = getSessionStyle('lecture', colorHex, scheme);

    expect(getContrast(textColor, fillColor)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
