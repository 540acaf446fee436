import { StyleSheet, View } from 'react-native';
import { useReminderStatus } from '../../context/SyncContext';
import { useCurrentTime } from '../../hooks/useClock';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatExamSchedule } from '../../i18n/formatters';
import { useTranslator } from '../../i18n/TranslatorContext';
import { getCountdownTokens } from '../../theme/countdownTokens';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { countDaysLeft, formatCountdown } from '../../timetable/countdown';
import { countDaysBetween, createLocalInstant, DAYS_PER_WEEK, getLocalDate, getLocalTime } from '../../timetable/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A weekday name is unambiguous only within the next six days. */
function formatReminder(fireAt, today, { getText, formatDate }) {
  const date = getLocalDate(fireAt);
  const time = getLocalTime(fireAt);
  if (date === today) return getText('exams.reminderToday', { time });
  const day = formatDate(date, countDaysBetween(today, date) < DAYS_PER_WEEK ? 'weekday' : 'monthDay');
  return getText('exams.reminder', { day, time });
}

/** Renders only a reminder that the system has accepted and is allowed to display. */
function ReminderLine({ exam, today, color }) {
  const { colors } = useTheme();
  const translator = useTranslator();
  const { permissionStatus, pendingReminders } = useReminderStatus();
  const now = createLocalInstant(today, useCurrentTime());
  const reminder = pendingReminders.find(({ id, fireAt }) => id === exam.notificationId && fireAt > now);
  if (!reminder || permissionStatus !== 'granted') return null;

  return (
    <>
      <View style={[styles.rule, { backgroundColor: colors[color] }]} />
      <View style={styles.reminder}>
        <Icon name="bell" size={16} color={color} />
        <AppText variant="caption" color={color} style={styles.reminderText}>
          {formatReminder(reminder.fireAt, today, translator)}
        </AppText>
      </View>
    </>
  );
}

export function NextExamCard({ exam, session, today, onPress }) {
  const translator = useTranslator();
  const isCompact = useIsCompactLayout();
  const daysLeft = countDaysLeft(exam, today);
  const tokens = getCountdownTokens(daysLeft);
  const countdown = formatCountdown(daysLeft);
  const schedule = formatExamSchedule(
    exam,
    session,
    translator.formatDate(exam.date, 'long'),
    isCompact ? '\n' : ' · ',
  );

  return (
    <Card fill={tokens.fill} style={styles.card}>
      <Touchable
        label={`${exam.title}, ${schedule}, ${countdown}`}
        style={styles.summary}
        onPress={() => onPress(session)}
      >
        <AppText variant="captionStrong" color={tokens.secondaryText}>
          {translator.getText(daysLeft === 0 ? 'exams.today' : 'exams.next')}
        </AppText>
        <AppText variant="heroNumber" color={tokens.count}>
          {countdown}
        </AppText>
        <AppText variant="cardTitle" color={tokens.text}>
          {exam.title}
        </AppText>
        <AppText variant="secondary" color={tokens.secondaryText}>
          {schedule}
        </AppText>
      </Touchable>
      <ReminderLine exam={exam} today={today} color={tokens.secondaryText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, paddingVertical: 17, paddingHorizontal: SPACING.screen },
  summary: { gap: 1 },
  rule: { height: 1, opacity: 0.2 },
  reminder: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  reminderText: { flex: 1 },
});
