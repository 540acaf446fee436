import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { CapsuleButton } from '../components/common/CapsuleButton';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, ScreenBody } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { ExamList } from '../components/exams/ExamList';
import { SessionDetailSheet } from '../components/week/SessionDetailSheet';
import { useData } from '../context/DataContext';
import { useCalendarExport } from '../hooks/useCalendarExport';
import { useToday } from '../hooks/useClock';
import { useSheet } from '../hooks/useSheet';
import { useTranslator } from '../i18n/TranslatorContext';

export function ExamsScreen() {
  const { getText } = useTranslator();
  const { timetable } = useData();
  const today = useToday();
  const sheet = useSheet();
  const [exportCalendar, { isRunning, hasFailed }] = useCalendarExport(timetable);
  const hasExams = timetable.exams.length > 0;

  return (
    <Screen isTab>
      <TabHeader title={getText('tabs.Exams')} errorMessage={hasFailed && getText('exams.exportFailed')}>
        {hasExams && (
          <CapsuleButton
            icon="calendarPlus"
            label={getText('exams.export')}
            disabled={isRunning}
            onPress={exportCalendar}
          />
        )}
      </TabHeader>
      <ScreenBody>
        {hasExams ? (
          <ExamList timetable={timetable} today={today} onSessionPress={sheet.openSheet} />
        ) : (
          <EmptyState
            icon="graduationCap"
            tone="primary"
            title={getText('exams.none')}
            paragraphs={[getText('exams.noneHint')]}
          />
        )}
        {hasExams && Platform.OS === 'ios' && (
          <AppText variant="footnote" color="textSecondary" style={styles.exportHint}>
            {getText('exams.exportHint')}
          </AppText>
        )}
      </ScreenBody>
      <SessionDetailSheet sheet={sheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  exportHint: { textAlign: 'center' },
});
