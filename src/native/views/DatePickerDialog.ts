import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toLocalDate } from '../../domain/localDate';
import type { DatePickerProps } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import { getDatePickerOptions } from './datePickerOptions';

/** Android's picker is a system dialog with an imperative API. */
export function DatePickerDialog({
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): null {
  const { crashReporter } = useServices();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDatePickerOptions(value),
      onValueChange: (_event, date) => handleConfirm(toLocalDate(date)),
      onDismiss: () => handleDismiss(),
      onError(error) {
        crashReporter.reportError(error);
        handleDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(crashReporter.reportError);
    };
  }, [value, crashReporter]);

  return null;
}
