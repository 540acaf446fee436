import { StyleSheet } from 'react-native';
import { useData } from '../../context/DataContext';
import { useServices } from '../../context/ServicesContext';
import { useReminderStatus } from '../../context/SyncContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { ErrorNotice } from '../common/Notice';
import { ScreenBody, ScreenFooter } from '../common/Screen';
import { ExamChangeList } from './ExamChangeList';
import { FoundExamList } from './FoundExamList';
import { ImportSummaryCard } from './ImportSummaryCard';
import { SheetChoice } from './SheetChoice';
import { UnlistedExamNotices } from './UnlistedExamNotices';
import { WarningList } from './WarningList';

export function ImportConfirmation({ draft, onSheetSelect, onCancel }) {
  const { getText } = useTranslator();
  const { haptics } = useServices();
  const { saveTimetable } = useData();
  const { requestPermission } = useReminderStatus();
  const today = useToday();
  const { timetable, examChanges, switchedOffExams, examNotes, sheetOptions } = draft;
  const { termEnd, revision, sheetName } = timetable.importRecord;
  const warnings = termEnd < today ? [{ code: 'termOver' }, ...draft.warnings] : draft.warnings;
  const removedCount = (examChanges ?? []).filter((change) => change.type === 'removed').length;

  const [confirmImport, { isRunning, hasFailed }] = useAsyncAction('saveTimetable', async () => {
    await saveTimetable(timetable);
    haptics.playConfirmation();
    if (revision === 0) requestPermission();
  });

  return (
    <>
      <ScreenBody>
        <ImportSummaryCard timetable={timetable} />
        {sheetOptions.length > 0 && (
          <SheetChoice sheetOptions={sheetOptions} selectedSheetName={sheetName} onSelect={onSheetSelect} />
        )}
        <UnlistedExamNotices switchedOffExams={switchedOffExams} examNotes={examNotes} />
        {examChanges && <ExamChangeList changes={examChanges} />}
        <WarningList warnings={warnings} />
        <FoundExamList exams={timetable.exams} />
      </ScreenBody>
      <ScreenFooter>
        {/* On a small phone the list of changes can be scrolled out of view. */}
        {removedCount > 0 && (
          <AppText variant="captionStrong" color="exam" style={styles.removalWarning}>
            {getText('review.removalWarning', { count: removedCount })}
          </AppText>
        )}
        {hasFailed && <ErrorNotice message={getText('review.saveFailed')} style={styles.error} />}
        <AppButton
          label={getText(isRunning ? 'review.saving' : 'review.confirm')}
          isLoading={isRunning}
          isDisabled={isRunning}
          onPress={confirmImport}
        />
        <AppButton variant="text" label={getText('common.cancel')} isDisabled={isRunning} onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  removalWarning: { marginBottom: 4, textAlign: 'center' },
  error: { marginBottom: 6 },
});
