import { StyleSheet, View } from 'react-native';
import { useAd } from '../../hooks/useAd';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { GRID_MARGIN } from './WeekGrid';

export function AdCard() {
  const { colors } = useTheme();
  const { getText } = useTranslator();
  const ad = useAd();
  if (!ad) return null;

  return (
    <Card style={styles.card}>
      <IconTile icon="bookOpen" tone="primary" size={38} />
      <View style={styles.text}>
        <AppText variant="secondaryStrong" numberOfLines={1} maxFontScale={MAX_FONT_SCALES.display}>
          {ad.title}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1} maxFontScale={MAX_FONT_SCALES.display}>
          {ad.body}
        </AppText>
      </View>
      <Badge label={getText('week.ad')} fillColor={colors.surfaceMuted} textColor={colors.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginTop: GRID_MARGIN,
    marginHorizontal: GRID_MARGIN,
    paddingVertical: 8,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.button,
  },
  text: { flex: 1 },
});
