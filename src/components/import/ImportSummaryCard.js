import { StyleSheet, View } from 'react-native';
import { formatTermRange } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { countClasses } from '../../timetable/sessions';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ROW_LAYOUT, RowGroup } from '../common/RowGroup';

function Statistic({ count, unitKey, color }) {
  const { getText } = useTranslator();
  const unit = getText(unitKey, { count });
  return (
    <View accessible aria-label={`${count} ${unit}`} style={styles.statistic}>
      <AppText variant="largeNumber" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {count}
      </AppText>
      <AppText variant="secondary" color="textSecondary" maxFontScale={MAX_FONT_SCALES.display}>
        {unit}
      </AppText>
    </View>
  );
}

export function ImportSummaryCard({ timetable }) {
  const { colors } = useTheme();
  const translator = useTranslator();
  const { importRecord, sessions, exams } = timetable;
  const separator = <View style={[styles.separator, { backgroundColor: colors.border }]} />;

  return (
    <RowGroup>
      <View style={styles.file}>
        <IconTile icon="fileSpreadsheet" tone="success" size={44} />
        <View style={styles.fileText}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {importRecord.fileName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTermRange(importRecord, translator)}
          </AppText>
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic count={importRecord.weekCount} unitKey="review.weeks" />
        {separator}
        <Statistic count={countClasses(sessions)} unitKey="review.sessions" />
        {separator}
        <Statistic count={exams.length} unitKey="review.exams" color="exam" />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  file: { ...ROW_LAYOUT, paddingVertical: 12 },
  fileText: { flex: 1 },
  statistics: { flexDirection: 'row', paddingVertical: 14 },
  statistic: { flex: 1, alignItems: 'center' },
  separator: { width: 1 },
});
