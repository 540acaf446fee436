import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { createPaperTheme } from './libraryThemes';
import { COLORS } from './tokens';

const SCALED_PRESS_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const STATIC_PRESS_STYLE = { opacity: 0.7 };

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const theme = useMemo(() => {
    const pressedStyle = isMotionReduced ? STATIC_PRESS_STYLE : SCALED_PRESS_STYLE;
    return { scheme, colors: COLORS[scheme], fontScale, isMotionReduced, pressedStyle };
  }, [scheme, fontScale, isMotionReduced]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
