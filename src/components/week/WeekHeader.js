import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatWeekRange } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { countDaysLeft, findNextExam, formatCountdown } from '../../timetable/countdown';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CountdownChip } from './CountdownChip';

function NextExamButton({ exam, today }) {
  const navigation = useNavigation();
  const daysLeft = countDaysLeft(exam, today);
  return (
    <Touchable
      label={`${exam.title} ${formatCountdown(daysLeft)}`}
      style={styles.examButton}
      onPress={() => navigation.navigate('Exams')}
    >
      <CountdownChip title={exam.title} daysLeft={daysLeft} />
    </Touchable>
  );
}

export function WeekHeader({ week, exams, today }) {
  const translator = useTranslator();
  const isCompact = useIsCompactLayout();
  const nextExam = findNextExam(exams, today);
  const title = translator.getText('week.title', { weekNumber: week.weekNumber });
  const dateRange = formatWeekRange(week, translator);

  return (
    <View style={styles.header}>
      <View accessible role="heading" aria-label={`${title} · ${dateRange}`} style={!isCompact && styles.inlineLabel}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary" maxFontScale={MAX_FONT_SCALES.display}>
          {isCompact ? dateRange : `· ${dateRange}`}
        </AppText>
      </View>
      {nextExam && <NextExamButton exam={nextExam} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 12,
  },
  inlineLabel: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  examButton: { flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
