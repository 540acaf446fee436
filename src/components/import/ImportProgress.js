import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

/** Uses the native indicator, which keeps turning while parsing blocks the JavaScript thread. */
export function ImportProgress({ fileName }) {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText variant="cardTitle" style={styles.centered}>
        {getText('review.reading')}
      </AppText>
      <AppText variant="secondary" color="textSecondary" numberOfLines={2} style={styles.centered}>
        {fileName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: SPACING.gap, padding: SPACING.screen, paddingBottom: 80 },
  centered: { textAlign: 'center' },
});
