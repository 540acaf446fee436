import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatExamSchedule, joinParts } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { countDaysLeft, formatCountdown, isUpcoming } from '../../timetable/countdown';
import { getDayOfMonth } from '../../timetable/dates';
import { AppText } from '../common/AppText';
import { ROW_LAYOUT } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';

function DateTile({ date }) {
  const { colors } = useTheme();
  const { formatDate } = useTranslator();
  return (
    <View style={[styles.dateTile, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="footnote" color="textSecondary" maxFontScale={MAX_FONT_SCALES.display} style={styles.month}>
        {formatDate(date, 'monthShort')}
      </AppText>
      <AppText variant="bodyStrong" maxFontScale={MAX_FONT_SCALES.display} style={styles.day}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

export function ExamRow({ exam, session, today, onPress }) {
  const { formatDate } = useTranslator();
  const isCompact = useIsCompactLayout();
  const daysLeft = countDaysLeft(exam, today);
  const countdown = isUpcoming(exam, today) ? formatCountdown(daysLeft) : null;
  const label = joinParts([exam.title, formatExamSchedule(exam, session, formatDate(exam.date, 'long')), countdown]);
  const countdownText = countdown && (
    <AppText variant="number" color={daysLeft === 0 ? 'exam' : 'text'}>
      {countdown}
    </AppText>
  );

  return (
    <Touchable label={label} style={styles.row} onPress={() => onPress(session)}>
      <DateTile date={exam.date} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={countdown ? 'text' : 'textSecondary'}>
          {exam.title}
        </AppText>
        <View style={styles.secondLine}>
          <AppText variant="caption" color="textSecondary">
            {formatExamSchedule(exam, session, formatDate(exam.date, 'weekdayShort'))}
          </AppText>
          {isCompact && countdownText}
        </View>
      </View>
      {!isCompact && countdownText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW_LAYOUT, paddingVertical: 10 },
  dateTile: { width: 45, height: 45, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  month: { fontSize: 11, lineHeight: 13 },
  day: { fontSize: 17, lineHeight: 19 },
  text: { flex: 1 },
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
