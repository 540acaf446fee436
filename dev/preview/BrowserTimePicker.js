import { TimePickerSheet } from '../../src/components/settings/TimePickerSheet';
import { useTranslator } from '../../src/i18n/TranslatorContext';
import { useTheme } from '../../src/theme/ThemeContext';

function BrowserTimeInput({ time, onChange }) {
  const { colors, scheme } = useTheme();
  const { getText } = useTranslator();
  return (
    <input
      type="time"
      className="time-input"
      aria-label={getText('settings.reminderTimeTitle')}
      style={{ color: colors.text, background: colors.surfaceMuted, colorScheme: scheme }}
      value={time}
      onChange={(event) => onChange(event.target.value || time)}
    />
  );
}

/** Stands in for datetimepicker, which draws nothing on the web. */
export function BrowserTimePicker(props) {
  return <TimePickerSheet TimeInput={BrowserTimeInput} {...props} />;
}
