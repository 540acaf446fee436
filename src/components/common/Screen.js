import { ScrollView, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

/** Keeps its children inside the safe area. On a tab, the tab bar takes the bottom inset. */
export function Screen({ isTab = false, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useScreenInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: top, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      {children}
    </View>
  );
}

export function ScreenBody({ children }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

export function ScreenFooter({ children }) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  footer: { gap: 4, paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap },
});
