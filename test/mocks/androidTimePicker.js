// The native modules of @react-native-community/datetimepicker. Import this before the library, which requires all four.
import { NativeModules } from 'react-native';

/** Resolves like the dialog: `{ action: 'timeSetAction', timestamp, utcOffset }` or `{ action: 'dismissedAction' }`. */
export const openTimeDialog = jest.fn();

Object.assign(NativeModules, {
  RNCTimePicker: { open: openTimeDialog },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
