import DateTimePicker from '@react-native-community/datetimepicker';
import { TimePickerSheet } from '../components/settings/TimePickerSheet';
import { useTranslator } from '../i18n/TranslatorContext';
import { useTheme } from '../theme/ThemeContext';
import { createTimeOfDayInstant, getLocalTime } from '../timetable/dates';

function TimeWheel({ time, onChange }) {
  const { colors, scheme } = useTheme();
  const { language, getText } = useTranslator();
  return (
    <DateTimePicker
      accessibilityLabel={getText('settings.reminderTimeTitle')}
      mode="time"
      display="spinner"
      locale={language}
      themeVariant={scheme}
      textColor={colors.text}
      value={createTimeOfDayInstant(time)}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, instant) => onChange(getLocalTime(instant))}
    />
  );
}

export function TimePicker(props) {
  return <TimePickerSheet TimeInput={TimeWheel} {...props} />;
}
