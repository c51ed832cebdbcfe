import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekday, getWeekRange, type Weekday } from '../../domain/localDate';
import type { SummaryTime } from '../../domain/reminders/reminderSettings';
import { listWeekDates, toLocalTime } from '../../domain/reminders/schedule';
import { useLocale } from '../../hooks/locale/useLocale';

/** No time zone changed its clocks on this date, so it has all 24 hours. */
const REFERENCE_DATE = '2025-01-15';

interface ScheduleFormat {
  /** In the order of the region's week. */
  weekdays: Weekday[];
  formatWeekday(weekday: Weekday, style: 'weekday' | 'longWeekday'): string;
  formatHour(hour: number): string;
  /** Mondays at 9:00 AM */
  formatSummaryTime(time: SummaryTime): string;
}

export function useScheduleFormat(): ScheduleFormat {
  const { t } = useTranslation();
  const { weekStartsOn, formatDate, formatTime } = useLocale();

  return useMemo(() => {
    const week = getWeekRange(REFERENCE_DATE, weekStartsOn);
    const format: ScheduleFormat = {
      weekdays: listWeekDates(week).map(getWeekday),
      formatWeekday: (weekday, style) =>
        formatDate(getWeekRange(REFERENCE_DATE, weekday).start, style),
      formatHour: hour => formatTime(toLocalTime(REFERENCE_DATE, hour)),
      formatSummaryTime: ({ weeklyDay, hour }) =>
        t('reminders.summaryTime.value', {
          weekday: format.formatWeekday(
            weeklyDay ?? weekStartsOn,
            'longWeekday',
          ),
          time: format.formatHour(hour),
        }),
    };
    return format;
  }, [t, weekStartsOn, formatDate, formatTime]);
}
