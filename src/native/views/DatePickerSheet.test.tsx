import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { pressButton } from '../../../dev/testing/userActions';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { i18n } from '../../i18n/i18n';
import { ThemeContext } from '../../styles/ThemeContext';
import { DARK_THEME } from '../../styles/themes';
import { DatePickerSheet } from './DatePickerSheet';
import { InsetsProvider } from './InsetsProvider';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const onConfirm = jest.fn();
const onDismiss = jest.fn();

function getPickerProps() {
  return (DateTimePicker as jest.Mock).mock.lastCall[0];
}

function selectDate(date: Date) {
  act(() => getPickerProps().onValueChange({}, date));
}

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={DARK_THEME}>
        <OverlayHost>
          <DatePickerSheet
            title="Date"
            value="2026-03-10"
            onConfirm={onConfirm}
            onDismiss={onDismiss}
          />
        </OverlayHost>
      </ThemeContext>
    </I18nextProvider>,
    { wrapper: InsetsProvider },
  );
});

test("the calendar follows the app's theme", () => {
  expect(getPickerProps().themeVariant).toBe('dark');
});

test('selecting a date does not confirm it', () => {
  selectDate(new Date(2026, 2, 4, 12));

  expect(onConfirm).not.toHaveBeenCalled();
});

test('Done confirms the selected date', async () => {
  selectDate(new Date(2026, 2, 4, 12));

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith('2026-03-04');
});
