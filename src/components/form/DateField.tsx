import { type ReactNode, useState } from 'react';
import type { LocalDate } from '../../domain/localDate';
import { useLocale } from '../../hooks/locale/useLocale';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../Icon';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
  /** Replaces the full date, as "Today" does. */
  valueText?: string;
}

export function DateField({
  value,
  onChange,
  valueText,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices().nativeViews;
  const { formatDate } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={valueText ?? formatDate(value, 'monthDayYear')}
        prefix={<Icon name="calendar" size={15} color="textSecondary" />}
        hasChevron={false}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
