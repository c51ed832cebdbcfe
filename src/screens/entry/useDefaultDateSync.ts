import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import type { LocalDate } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';

/**
 * Keeps the `date` of a new entry's form at today while the form is pristine,
 * so a form that was left open overnight does not log to the previous day.
 */
export function useDefaultDateSync(isNewEntry: boolean): void {
  const form = useForm<{ date: LocalDate }>();
  const { today } = useCalendar();

  useEffect(() => {
    const { pristine, values } = form.getState();
    if (isNewEntry && pristine && values.date !== today) {
      form.initialize({ ...values, date: today });
    }
  }, [form, isNewEntry, today]);
}
