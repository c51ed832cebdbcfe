import { fireEvent, screen } from '@testing-library/react-native';
import { Fragment, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { LocalDate } from '../../src/domain/localDate';
import type {
  DatePickerProps,
  NativeViews,
} from '../../src/services/nativeViews';

const DATE_PICKER_TEST_ID = 'datePicker';

export const TEST_VIEWS: NativeViews = {
  InsetsProvider: Fragment,
  Gradient: () => null,
  DatePicker,
};

/** Confirms `date` in the open date picker. Null dismisses the picker. */
export async function pickDate(date: LocalDate | null): Promise<void> {
  const picker = await screen.findByTestId(DATE_PICKER_TEST_ID);
  fireEvent.changeText(picker, date ?? '');
}

function DatePicker({
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <TextInput
      testID={DATE_PICKER_TEST_ID}
      value={value}
      onChangeText={date => (date === '' ? onDismiss() : onConfirm(date))}
    />
  );
}
