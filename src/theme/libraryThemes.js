// Paper's Babel plugin cannot rewrite an import of MD3LightTheme or MD3DarkTheme, and would bundle all of Paper.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { COLORS, FONTS } from './tokens';

// Each font file is one weight. Any other fontWeight would make Android synthesize a bold or use the system font.
function createFont(fontFamily) {
  return { fontFamily, fontWeight: 'normal' };
}

export function createPaperTheme(scheme) {
  const colors = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({ config: { ...createFont(FONTS.regular), letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceInset,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      error: colors.exam,
    },
  };
}

export function createNavigationTheme(scheme) {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.exam,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.semibold),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.bold),
    },
  };
}
