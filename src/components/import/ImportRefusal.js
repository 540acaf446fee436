import { useData } from '../../context/DataContext';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppButton } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';
import { ScreenBody, ScreenFooter } from '../common/Screen';

export function ImportRefusal({ refusalCode, fileName, onCancel }) {
  const { getText } = useTranslator();
  const { timetable } = useData();
  const { chooseFile, isPickerOpen } = useFilePicker();
  const cause = getText(`refusal.${refusalCode}`);

  return (
    <>
      <ScreenBody>
        <EmptyState
          icon="fileX"
          tone="exam"
          title={getText(refusalCode === 'fileUnavailable' ? 'refusal.fileUnavailableTitle' : 'refusal.title')}
          subject={fileName}
          paragraphs={timetable ? [cause, getText('refusal.unchanged')] : [cause]}
        />
      </ScreenBody>
      <ScreenFooter>
        <AppButton label={getText('review.chooseAnother')} isDisabled={isPickerOpen} onPress={chooseFile} />
        <AppButton variant="text" label={getText('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
