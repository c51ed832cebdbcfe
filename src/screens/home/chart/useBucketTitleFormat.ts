import type { BucketUnit } from '../../../domain/figures/chartBuckets';
import {
  type DateRange,
  getMonthRange,
  isSameRange,
  isSameYear,
} from '../../../domain/localDate';
import { useCompactRangeFormat } from '../../../hooks/figures/useCompactRangeFormat';
import { useCalendar } from '../../../hooks/locale/useCalendar';
import { useLocale } from '../../../hooks/locale/useLocale';
import { useRelativeDateFormat } from '../../../hooks/locale/useRelativeDateFormat';

/** Returns a formatter that names a bucket: "Today", "Mar 15–21" or "March". */
export function useBucketTitleFormat(
  unit: BucketUnit,
): (range: DateRange) => string {
  const { today } = useCalendar();
  const { formatDate } = useLocale();
  const formatRelativeDate = useRelativeDateFormat('weekdayMonthDay');
  const formatCompactRange = useCompactRangeFormat();
  return range => {
    const { start } = range;
    if (unit === 'day') {
      return formatRelativeDate(start);
    }
    if (isSameRange(range, getMonthRange(start))) {
      const style = isSameYear(start, today) ? 'longMonth' : 'longMonthYear';
      return formatDate(start, style);
    }
    return formatCompactRange(range);
  };
}
