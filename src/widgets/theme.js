import { COLORS } from '../theme/tokens';

/** D-day has the light exam color in both schemes. */
const EXAM_DAY_TONE = {
  background: COLORS.light.exam,
  text: COLORS.light.onExam,
  textSecondary: COLORS.light.examContainer,
  accent: COLORS.light.onExam,
};

function createPalette(colors) {
  return {
    surface: {
      background: colors.surface,
      text: colors.text,
      textSecondary: colors.textSecondary,
      accent: colors.exam,
    },
    inverse: {
      background: colors.inverse,
      text: colors.onInverse,
      textSecondary: colors.onInverseSecondary,
      accent: colors.countdownText,
    },
    examDay: EXAM_DAY_TONE,
    todayMark: { background: colors.text, text: colors.surface },
    gridLine: colors.border,
  };
}

/** Colors by scheme. The `tone` of a view model is 'surface', 'inverse' or 'examDay'. */
export const PALETTES = { light: createPalette(COLORS.light), dark: createPalette(COLORS.dark) };

/** Font sizes by `settings.textSize`. */
export const FONT_SIZES = {
  s: { title: 13, row: 12, caption: 11, cell: 8 },
  m: { title: 14, row: 13, caption: 12, cell: 9 },
  l: { title: 16, row: 15, caption: 13, cell: 10.5 },
};

export const TODAY_LIST = { rowGap: 4, maxRowHeight: 36, rowRadius: 9 };
export const WEEK_CELL = { gap: 2, radius: 5, topLineHeight: 2, narrowFontSize: 7.5 };

/** The Week view model measures both axes of the grid from 0 to GRID_UNITS. */
export const GRID_UNITS = 1000;

/** Alpha channels that are appended to a session's '#RRGGBB' text color. */
export const DECORATION_ALPHAS = { hatch: '33', dots: '4D', dashed: '59' };
