import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateStyle } from '../../domain/dateFormat';
import {
  addDaysToDate,
  isSameYear,
  type LocalDate,
} from '../../domain/localDate';
import { useCalendar } from './useCalendar';
import { useLocale } from './useLocale';

/**
 * Returns a formatter that gives "Today", "Yesterday", `style` within this
 * year, and the full date otherwise.
 */
export function useRelativeDateFormat(
  style: DateStyle,
): (date: LocalDate) => string {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDate } = useLocale();
  return useCallback(
    date => {
      if (date === today) {
        return t('shared.today');
      }
      if (date === addDaysToDate(today, -1)) {
        return t('shared.yesterday');
      }
      return formatDate(date, isSameYear(date, today) ? style : 'monthDayYear');
    },
    [t, today, formatDate, style],
  );
}
