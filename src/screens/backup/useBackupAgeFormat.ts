import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { toLocalDate, toLocalNoon } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useRelativeDateFormat } from '../../hooks/locale/useRelativeDateFormat';

const MAX_RELATIVE_DAY_COUNT = 60;

/** Returns a formatter that gives "Yesterday", "3 days ago" or an older date. */
export function useBackupAgeFormat(): (lastBackupAt: Date | null) => string {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const formatRelativeDate = useRelativeDateFormat('monthDay');
  return lastBackupAt => {
    if (lastBackupAt === null) {
      return t('backup.age.never');
    }
    const dayCount = differenceInCalendarDays(toLocalNoon(today), lastBackupAt);
    return dayCount > 1 && dayCount <= MAX_RELATIVE_DAY_COUNT
      ? t('backup.age.days', { dayCount })
      : formatRelativeDate(toLocalDate(lastBackupAt));
  };
}
