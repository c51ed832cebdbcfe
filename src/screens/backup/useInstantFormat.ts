import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/localDate';
import { useLocale } from '../../hooks/locale/useLocale';

/** Returns a formatter that gives "Mar 21, 2027 at 9:41 AM". */
export function useInstantFormat(): (instant: Date) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  return instant =>
    t('backup.instant', {
      date: formatDate(toLocalDate(instant), 'monthDayYear'),
      time: formatTime(instant),
    });
}
