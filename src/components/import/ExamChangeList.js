import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Notice } from '../common/Notice';
import { ROW_LAYOUT, RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

const TONE_BY_CHANGE_TYPE = { moved: 'warning', added: 'success', removed: 'exam' };

/** Names the start times only when they differ. */
function formatChangeDates({ oldExam, newExam }, formatDate) {
  const hasTimeChanged = oldExam && newExam && oldExam.startTime !== newExam.startTime;
  return [oldExam, newExam]
    .filter(Boolean)
    .map((exam) => joinParts([formatDate(exam.date, 'compact'), hasTimeChanged && exam.startTime], ' '))
    .join(' → ');
}

function ExamChangeRow({ change }) {
  const { colors } = useTheme();
  const { getText, formatDate } = useTranslator();
  const tone = TONE_BY_CHANGE_TYPE[change.type];
  const { title } = change.newExam ?? change.oldExam;
  const dates = formatChangeDates(change, formatDate);
  const typeLabel = getText(`review.${change.type}`);

  return (
    <View accessible aria-label={`${typeLabel}: ${title}, ${dates}`} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {dates}
        </AppText>
      </View>
      <Badge label={typeLabel} fillColor={colors[`${tone}Container`]} textColor={colors[tone]} />
    </View>
  );
}

export function ExamChangeList({ changes }) {
  const { getText } = useTranslator();
  return (
    <Section title={getText('review.changes')}>
      {changes.length === 0 ? (
        <Notice tone="success" title={getText('review.noChanges')} />
      ) : (
        <RowGroup>
          {changes.map((change) => (
            <ExamChangeRow key={(change.newExam ?? change.oldExam).id} change={change} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 10 },
  text: { flex: 1 },
});
