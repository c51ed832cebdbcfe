import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import type { Services } from '../../services/Services';
import { ServicesContext } from '../../services/ServicesContext';
import { DatePickerDialog } from './DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const openMock = DateTimePickerAndroid.open as jest.Mock;
const services = { crashReporter: { reportError(_error) {} } } as Services;

function buildDialog({ onConfirm = jest.fn(), onDismiss = jest.fn() } = {}) {
  return (
    <ServicesContext value={services}>
      <DatePickerDialog
        title="Date"
        value="2026-03-10"
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    </ServicesContext>
  );
}

beforeEach(() => jest.clearAllMocks());

test('opens at local noon within the supported range', () => {
  render(buildDialog());

  expect(openMock.mock.lastCall[0]).toMatchObject({
    value: new Date(2026, 2, 10, 12),
    minimumDate: new Date(1970, 0, 1, 12),
    maximumDate: new Date(2099, 11, 31, 12),
  });
});

test('does not reopen when its callbacks change', () => {
  render(buildDialog());

  screen.rerender(buildDialog());

  expect(openMock).toHaveBeenCalledTimes(1);
});

test('confirms the local date of the picked instant', () => {
  const onConfirm = jest.fn();
  render(buildDialog({ onConfirm }));

  openMock.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 4, 23, 59));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-04');
});

test.each(['onDismiss', 'onError'])(
  'calls onDismiss for the library event %s',
  eventName => {
    const onDismiss = jest.fn();
    render(buildDialog({ onDismiss }));

    openMock.mock.lastCall[0][eventName]();

    expect(onDismiss).toHaveBeenCalled();
  },
);

test('dismisses the dialog when it unmounts', () => {
  render(buildDialog());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
