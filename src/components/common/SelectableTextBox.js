import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { AppText } from './AppText';

export function SelectableTextBox({ label, text, maxFontScale }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
      {label && (
        <AppText variant="footnoteStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {/* Takes the touch responder, or the enclosing sheet's drag gesture would cancel the long press. */}
      <AppText
        selectable
        accessibilityRole="text"
        maxFontScale={maxFontScale}
        variant="paragraph"
        onStartShouldSetResponder={() => true}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 3, padding: 14, borderRadius: RADII.button },
});
