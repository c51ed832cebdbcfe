import {
  addDaysToDate,
  countDays,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getWeekRange,
  type LocalDate,
  type Weekday,
} from '../localDate';
import type { Calendar } from '../periods';
import { type DailyTotals, sumTotals, type Totals } from '../totals';

const MAX_DAILY_RANGE_DAYS = 14;
const MAX_WEEKLY_RANGE_DAYS = 92;

export type BucketUnit = 'day' | 'week' | 'month';

export interface ChartBucket extends Totals {
  /** A day, week or month, clipped to the charted range. */
  range: DateRange;
}

export interface ChartSeries {
  unit: BucketUnit;
  buckets: ChartBucket[];
}

/** `dailyTotals` must lie within `range`, oldest first. */
export function createChartSeries(
  dailyTotals: readonly DailyTotals[],
  range: DateRange,
  { today, weekStartsOn }: Calendar,
): ChartSeries {
  const unit = getBucketUnit(range);
  const bucketRanges = splitRange(range, unit, weekStartsOn);
  // Empty future months are omitted, which widens the remaining buckets.
  const lastChartedDate = getLaterDate(
    today,
    dailyTotals.at(-1)?.date ?? today,
  );
  const chartedRanges =
    unit === 'month'
      ? bucketRanges.filter(({ start }) => start <= lastChartedDate)
      : bucketRanges;
  return { unit, buckets: sumByRange(dailyTotals, chartedRanges) };
}

/** Prefers the latest bucket that has entries and has begun by `today`. */
export function findDefaultBucketIndex(
  buckets: readonly ChartBucket[],
  today: LocalDate,
): number {
  const latestIndex = buckets
    .map(bucket => bucket.entryCount > 0 && bucket.range.start <= today)
    .lastIndexOf(true);
  const firstIndex = buckets.findIndex(bucket => bucket.entryCount > 0);
  return Math.max(latestIndex, firstIndex, 0);
}

function getBucketUnit(range: DateRange): BucketUnit {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_RANGE_DAYS) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_RANGE_DAYS ? 'week' : 'month';
}

function splitRange(
  range: DateRange,
  unit: BucketUnit,
  weekStartsOn: Weekday,
): DateRange[] {
  const ranges: DateRange[] = [];
  let start = range.start;
  while (start <= range.end) {
    const unitEnd = getUnitEnd(start, unit, weekStartsOn);
    ranges.push({ start, end: getEarlierDate(unitEnd, range.end) });
    start = addDaysToDate(unitEnd, 1);
  }
  return ranges;
}

function getUnitEnd(
  date: LocalDate,
  unit: BucketUnit,
  weekStartsOn: Weekday,
): LocalDate {
  switch (unit) {
    case 'day':
      return date;
    case 'week':
      return getWeekRange(date, weekStartsOn).end;
    case 'month':
      return getMonthRange(date).end;
  }
}

/** Both lists are in date order, so one pass over the days is enough. */
function sumByRange(
  dailyTotals: readonly DailyTotals[],
  ranges: readonly DateRange[],
): ChartBucket[] {
  let dayIndex = 0;
  return ranges.map(range => {
    const days: DailyTotals[] = [];
    let day = dailyTotals[dayIndex];
    while (day && day.date <= range.end) {
      days.push(day);
      dayIndex += 1;
      day = dailyTotals[dayIndex];
    }
    return { range, ...sumTotals(days) };
  });
}
