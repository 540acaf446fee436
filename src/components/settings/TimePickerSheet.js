import { useState } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { useTranslator } from '../../i18n/TranslatorContext';
import { AppButton } from '../common/AppButton';
import { Sheet } from '../common/Sheet';

/** A TimePicker that shows the inline `TimeInput` in a sheet, and calls `onChange` only on Done. */
export function TimePickerSheet({ TimeInput, time, onChange, renderTrigger }) {
  const { getText } = useTranslator();
  const sheet = useSheet();
  const [draftTime, setDraftTime] = useState(time);

  function openPicker() {
    setDraftTime(time);
    sheet.openSheet();
  }

  function confirmTime() {
    sheet.closeSheet();
    onChange(draftTime);
  }

  return (
    <>
      {renderTrigger(openPicker)}
      <Sheet sheet={sheet} title={getText('settings.reminderTimeTitle')}>
        <TimeInput time={draftTime} onChange={setDraftTime} />
        <AppButton label={getText('common.done')} onPress={confirmTime} />
      </Sheet>
    </>
  );
}
