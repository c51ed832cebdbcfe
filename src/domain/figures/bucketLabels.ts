import type { DateFormatter } from '../dateFormat';
import { type DateRange, type LocalDate, toLocalNoon } from '../localDate';
import type { BucketUnit, ChartBucket, ChartSeries } from './chartBuckets';

type FormatDate = DateFormatter['formatDate'];

interface BucketLabels {
  label: string;
  /** Replaces `label` in a narrow column. */
  shortLabel: string;
}

interface ParentLabels extends BucketLabels {
  /** True for the first bucket of that month or year. */
  isFirst: boolean;
}

export function getBucketLabels(
  unit: BucketUnit,
  { start, end }: DateRange,
  formatDate: FormatDate,
): BucketLabels {
  const startDay = formatDay(start);
  switch (unit) {
    case 'day':
      return { label: formatDate(start, 'weekday'), shortLabel: startDay };
    case 'week': {
      const label = start === end ? startDay : `${startDay}–${formatDay(end)}`;
      return { label, shortLabel: startDay };
    }
    case 'month': {
      const label = formatDate(start, 'month');
      return { label, shortLabel: label.charAt(0) };
    }
  }
}

/**
 * Names the month of a day or week bucket, or the year of a month bucket.
 * Returns null if every bucket of `series` starts in the same one.
 */
export function getParentLabels(
  { unit, buckets }: ChartSeries,
  bucket: ChartBucket,
  formatDate: FormatDate,
): ParentLabels | null {
  function formatParent({ range: { start } }: ChartBucket): string {
    return unit === 'month' ? start.slice(0, 4) : formatDate(start, 'month');
  }
  const label = formatParent(bucket);
  function hasSameParent(other: ChartBucket | undefined): boolean {
    return other !== undefined && formatParent(other) === label;
  }

  if (hasSameParent(buckets[0]) && hasSameParent(buckets.at(-1))) {
    return null;
  }
  const previousBucket = buckets[buckets.indexOf(bucket) - 1];
  return {
    label,
    shortLabel: unit === 'month' ? `’${label.slice(2)}` : label,
    isFirst: !hasSameParent(previousBucket),
  };
}

function formatDay(date: LocalDate): string {
  return String(toLocalNoon(date).getDate());
}
