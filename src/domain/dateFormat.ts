import {
  type DateRange,
  getMonthKey,
  isSameYear,
  type LocalDate,
  toLocalNoon,
} from './localDate';
import type { DeviceLocale } from './region';

const DATE_STYLES = {
  /** Mar 24 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Mar 24, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Wed, Mar 24 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, Mar 24 */
  longWeekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Mar */
  month: { month: 'short' },
  /** March */
  longMonth: { month: 'long' },
  /** March 2027 */
  longMonthYear: { month: 'long', year: 'numeric' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wednesday */
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** Mar 1 – Mar 31, 2027 */
  formatRange(range: DateRange): string;
  /** Mar 15–21, or Mar 29 – Apr 4 */
  formatShortRange(range: DateRange): string;
  /** 9:12 AM, or 09:12 on a 24-hour clock */
  formatTime(instant: Date): string;
}

/** Formats in English, the app's language, in the order of the region. */
export function createDateFormatter({
  regionCode,
  uses24HourClock,
}: DeviceLocale): DateFormatter {
  const languageTag = `en-${regionCode}`;
  const formatCache = new Map<DateStyle, Intl.DateTimeFormat>();

  // A format keeps its time zone, so UTC keeps the cache valid after travel.
  function formatDate(date: LocalDate, style: DateStyle): string {
    const dateFormat =
      formatCache.get(style) ??
      new Intl.DateTimeFormat(languageTag, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      });
    formatCache.set(style, dateFormat);
    return dateFormat.format(new Date(`${date}T12:00:00Z`));
  }

  function formatRange({ start, end }: DateRange): string {
    const endText = formatDate(end, 'monthDayYear');
    if (start === end) {
      return endText;
    }
    const startStyle = isSameYear(start, end) ? 'monthDay' : 'monthDayYear';
    return `${formatDate(start, startStyle)} – ${endText}`;
  }

  function formatShortRange({ start, end }: DateRange): string {
    const startText = formatDate(start, 'monthDay');
    if (start === end) {
      return startText;
    }
    if (getMonthKey(start) === getMonthKey(end)) {
      const endDay = toLocalNoon(end).getDate();
      return startText.replace(/\d+/, startDay => `${startDay}–${endDay}`);
    }
    return `${startText} – ${formatDate(end, 'monthDay')}`;
  }

  function formatTime(instant: Date): string {
    return new Intl.DateTimeFormat(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }).format(instant);
  }

  return { formatDate, formatRange, formatShortRange, formatTime };
}
