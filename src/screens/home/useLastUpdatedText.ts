import { useTranslation } from 'react-i18next';
import type { StoredTotals } from '../../domain/figures/overview';
import { isSameYear, toLocalDate } from '../../domain/localDate';
import { useCalendar } from '../../hooks/locale/useCalendar';
import { useLocale } from '../../hooks/locale/useLocale';

/** Says when `totals` were computed, or that there are none. */
export function useLastUpdatedText(totals: StoredTotals | null): string {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const { formatDate, formatTime } = useLocale();
  if (!totals) {
    return t('home.stale.unavailable');
  }
  const date = toLocalDate(totals.computedAt);
  const time = formatTime(totals.computedAt);
  if (date === today) {
    return t('home.stale.updatedToday', { time });
  }
  const style = isSameYear(date, today) ? 'monthDay' : 'monthDayYear';
  return t('home.stale.updatedEarlier', {
    date: formatDate(date, style),
    time,
  });
}
