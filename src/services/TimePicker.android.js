import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createTimeOfDayInstant, getLocalTime } from '../timetable/dates';

export function TimePicker({ time, onChange, renderTrigger }) {
  function openPicker() {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: createTimeOfDayInstant(time),
      onValueChange: (_event, instant) => onChange(getLocalTime(instant)),
    });
  }

  return renderTrigger(openPicker);
}
