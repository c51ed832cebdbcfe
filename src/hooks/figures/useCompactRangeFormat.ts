import { type DateRange, isSameYear } from '../../domain/localDate';
import { useCalendar } from '../locale/useCalendar';
import { useLocale } from '../locale/useLocale';

/** Returns a range formatter that omits the year within the current year. */
export function useCompactRangeFormat(): (range: DateRange) => string {
  const { today } = useCalendar();
  const { formatRange, formatShortRange } = useLocale();
  return range =>
    isSameYear(range.start, today) && isSameYear(range.end, today)
      ? formatShortRange(range)
      : formatRange(range);
}
