import { Platform } from 'react-native';
import type { NativeViews } from '../../services/nativeViews';
import { DatePickerDialog } from './DatePickerDialog';
import { DatePickerSheet } from './DatePickerSheet';
import { Gradient } from './Gradient';
import { InsetsProvider } from './InsetsProvider';

export const nativeViews: NativeViews = {
  DatePicker: Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet,
  Gradient,
  InsetsProvider,
};
