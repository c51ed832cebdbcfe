import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { FieldMessage } from '../../components/form/FieldMessage';
import { useFormField } from '../../components/form/useFormField';
import type { LocalDate } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useRelativeDateFormat } from '../../hooks/locale/useRelativeDateFormat';

/** The surrounding form's `date` field. */
export function EntryDateField({
  isLabelHidden,
}: {
  isLabelHidden?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<LocalDate>('date');
  const formatRelativeDate = useRelativeDateFormat('monthDay');
  return (
    <DateField
      label={t('entry.date')}
      isLabelHidden={isLabelHidden}
      value={value}
      valueText={formatRelativeDate(value)}
      onChange={onChange}
    />
  );
}

/** Shows while the surrounding form's `date` is after today. */
export function FutureDateWarning(): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const date = useFormField<LocalDate>('date').value;
  return (
    date > today && (
      <FieldMessage tone="warning" message={t('entry.futureDate')} />
    )
  );
}
