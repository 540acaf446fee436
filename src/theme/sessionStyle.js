import { mixColors } from './mixColors';
import { COLORS } from './tokens';

const PATTERN_BY_KIND = { practical: 'hatch', pbl: 'dots' };

const SWATCH_MIX_BY_SCHEME = {
  light: { fillRatio: 0.28, textColor: '#000000', textRatio: 0.6 },
  dark: { fillRatio: 0.36, textColor: '#FFFFFF', textRatio: 0.75 },
};

function getKindColors(kind, colors) {
  switch (kind) {
    case 'exam':
      return { fillColor: colors.exam, textColor: colors.onExam };
    case 'practical':
      return { fillColor: colors.successContainer, textColor: colors.success };
    case 'pbl':
      return { fillColor: colors.warningContainer, textColor: colors.warning };
    case 'other':
      return { fillColor: colors.surface, textColor: colors.textSecondary };
    default:
      return { fillColor: colors.surfaceMuted, textColor: colors.text };
  }
}

function getSwatchColors(professorColor, scheme) {
  const { fillRatio, textColor, textRatio } = SWATCH_MIX_BY_SCHEME[scheme];
  return {
    fillColor: mixColors(COLORS[scheme].surface, professorColor, fillRatio),
    textColor: mixColors(professorColor, textColor, textRatio),
  };
}

function getOutline(kind, professorColor) {
  if (professorColor) return kind === 'exam' ? 'exam' : null;
  return kind === 'other' ? 'dashed' : null;
}

/**
 * Returns how the grid and the widgets draw a session: `fillColor`, `textColor`, `topLineColor` (or null),
 * `pattern` ('hatch', 'dots' or null) and `outline` ('exam', 'dashed' or null). `professorColor` is '#RRGGBB' or null.
 */
export function getSessionStyle(kind, professorColor, scheme) {
  return {
    ...(professorColor ? getSwatchColors(professorColor, scheme) : getKindColors(kind, COLORS[scheme])),
    topLineColor: professorColor,
    pattern: PATTERN_BY_KIND[kind] ?? null,
    outline: getOutline(kind, professorColor),
  };
}
