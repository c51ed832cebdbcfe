import {
  type LocalDate,
  SUPPORTED_DATE_RANGE,
  toLocalNoon,
} from '../../domain/localDate';

interface DatePickerOptions {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

/** The pickers compare instants, so the value and both bounds are at noon. */
export function getDatePickerOptions(date: LocalDate): DatePickerOptions {
  return {
    mode: 'date',
    value: toLocalNoon(date),
    minimumDate: toLocalNoon(SUPPORTED_DATE_RANGE.start),
    maximumDate: toLocalNoon(SUPPORTED_DATE_RANGE.end),
  };
}
