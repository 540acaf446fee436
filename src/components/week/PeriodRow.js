import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { PERIOD_COLUMN_WIDTH } from './gridGeometry';

/** The rule and the label of one period. Each cell announces its own periods, so screen readers skip this. */
export function PeriodRow({ row }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.row, { top: row.top, borderColor: colors.border }]}>
      <View style={styles.label}>
        <AppText variant="captionStrong" maxFontScale={1}>
          {row.period}
        </AppText>
        <AppText variant="footnote" color="textSecondary" maxFontScale={1} style={styles.time}>
          {row.startTime}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', right: 4, left: 0, borderTopWidth: 1 },
  label: { width: PERIOD_COLUMN_WIDTH, alignItems: 'center', paddingTop: 2 },
  time: { fontSize: 9, lineHeight: 11 },
});
