import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from './AppText';

/** `children` are drawn behind the label. */
export function Badge({ label, fillColor, textColor, children }) {
  return (
    <View style={[styles.badge, { backgroundColor: fillColor }]}>
      {children}
      <AppText variant="footnoteStrong" maxFontScale={MAX_FONT_SCALES.display} style={{ color: textColor }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingVertical: 3, paddingHorizontal: 9, borderRadius: 8, overflow: 'hidden' },
});
