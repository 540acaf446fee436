import { FONTS } from './tokens';

// Large type is already legible, so it follows the system text size less than body text does.
export const MAX_FONT_SCALES = { body: 1.6, display: 1.2 };
const MIN_DISPLAY_FONT_SIZE = 20;
const SERIF_OFFSET_RATIO = 0.1;

function createTextStyle(fontFamily, fontSize, lineHeight) {
  return { fontFamily, fontSize, lineHeight, includeFontPadding: false };
}

/** The serif's glyphs sit high in their line box, so they are shifted down to its center. */
function createSerifStyle(fontSize, lineHeight) {
  const offset = Math.round(fontSize * SERIF_OFFSET_RATIO);
  return { ...createTextStyle(FONTS.serif, fontSize, lineHeight), paddingTop: offset, marginBottom: -offset };
}

const ENGLISH_TEXT_STYLES = {
  heroNumber: createSerifStyle(68, 80),
  largeNumber: createSerifStyle(38, 44),
  number: createSerifStyle(23, 28),
  screenTitle: createSerifStyle(34, 40),
  heading: createSerifStyle(27, 32),
  headerTitle: createSerifStyle(24, 30),
  sheetTitle: createTextStyle(FONTS.bold, 22, 29),
  cardTitle: createTextStyle(FONTS.bold, 18, 24),
  body: createTextStyle(FONTS.regular, 16, 23),
  bodyStrong: createTextStyle(FONTS.semibold, 16, 22),
  paragraph: createTextStyle(FONTS.regular, 15, 22),
  secondary: createTextStyle(FONTS.regular, 14, 20),
  secondaryStrong: createTextStyle(FONTS.semibold, 14, 20),
  caption: createTextStyle(FONTS.regular, 13, 18),
  captionStrong: createTextStyle(FONTS.semibold, 13, 18),
  footnote: createTextStyle(FONTS.regular, 12, 17),
  footnoteStrong: createTextStyle(FONTS.semibold, 12, 17),
};

// The serif has no Hangul.
const KOREAN_TEXT_STYLES = {
  ...ENGLISH_TEXT_STYLES,
  screenTitle: createTextStyle(FONTS.bold, 30, 40),
  heading: createTextStyle(FONTS.bold, 24, 32),
  headerTitle: createTextStyle(FONTS.bold, 22, 30),
};

export const TEXT_STYLES = { en: ENGLISH_TEXT_STYLES, ko: KOREAN_TEXT_STYLES };

function getMaxFontScale({ fontSize }) {
  return fontSize >= MIN_DISPLAY_FONT_SIZE ? MAX_FONT_SCALES.display : MAX_FONT_SCALES.body;
}

/** Applies the system `fontScale` up to a maximum. On Android, maxFontSizeMultiplier would not limit the line height. */
export function scaleTextStyle(textStyle, fontScale, maxFontScale = getMaxFontScale(textStyle)) {
  const scale = Math.min(fontScale, maxFontScale);
  return { ...textStyle, fontSize: textStyle.fontSize * scale, lineHeight: textStyle.lineHeight * scale };
}
