import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getWeekday,
  getWeekRange,
  listDates,
  toLocalTime,
  type Weekday,
} from '../../domain/localDate';
import type { SummaryTime } from '../../domain/reminders/reminderSettings';
import { useLocale } from '../../hooks/locale/useLocale';

/** No time zone changed its clocks on this date, so it has all 24 hours. */
const REFERENCE_DATE = '2025-01-15';

type WeekdayStyle = 'weekday' | 'longWeekday';

interface ScheduleFormat {
  /** In the order of the region's week. */
  weekdays: Weekday[];
  formatWeekday(weekday: Weekday, style: WeekdayStyle): string;
  formatHour(hour: number): string;
  /** Mondays at 9:00 AM */
  formatSummaryTime(time: SummaryTime): string;
}

export function useScheduleFormat(): ScheduleFormat {
  const { t } = useTranslation();
  const { weekStartsOn, formatDate, formatTime } = useLocale();

  return useMemo(() => {
    function formatWeekday(weekday: Weekday, style: WeekdayStyle): string {
      return formatDate(getWeekRange(REFERENCE_DATE, weekday).start, style);
    }

    function formatHour(hour: number): string {
      return formatTime(toLocalTime(REFERENCE_DATE, hour));
    }

    function formatSummaryTime({ weeklyDay, hour }: SummaryTime): string {
      return t('reminders.summaryTime.value', {
        weekday: formatWeekday(weeklyDay ?? weekStartsOn, 'longWeekday'),
        time: formatHour(hour),
      });
    }

    const week = getWeekRange(REFERENCE_DATE, weekStartsOn);
    const weekdays = listDates(week).map(getWeekday);
    return { weekdays, formatWeekday, formatHour, formatSummaryTime };
  }, [t, weekStartsOn, formatDate, formatTime]);
}
