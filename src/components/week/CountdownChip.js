import { StyleSheet, View } from 'react-native';
import { getCountdownTokens } from '../../theme/countdownTokens';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { formatCountdown } from '../../timetable/countdown';
import { AppText } from '../common/AppText';

/** Shortens `title` when space runs out, never the count. */
export function CountdownChip({ title, daysLeft }) {
  const { colors } = useTheme();
  const tokens = getCountdownTokens(daysLeft);

  return (
    <View style={[styles.chip, { backgroundColor: colors[tokens.fill] }]}>
      <AppText
        variant="footnoteStrong"
        color={tokens.text}
        numberOfLines={1}
        maxFontScale={MAX_FONT_SCALES.display}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        variant="secondaryStrong"
        color={tokens.count}
        style={styles.count}
        maxFontScale={MAX_FONT_SCALES.display}
      >
        {formatCountdown(daysLeft)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 33,
    paddingHorizontal: 12,
    borderRadius: RADII.capsule,
  },
  title: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
