import { divideRounded, findMaxAmount } from '../figures/ratios';
import {
  addDaysToDate,
  countDays,
  type DateRange,
  DAYS_PER_WEEK,
  getEarlierDate,
  getLaterDate,
  getWeekday,
  getWeekRange,
  listDates,
  type LocalDate,
  type Weekday,
} from '../localDate';
import type { Calendar } from '../periods';
import { type DailyTotals, sumTotals } from '../totals';

const MAX_SERIES_DAYS = 31;
const MIN_WEEKDAY_SAMPLE_DAYS = 28;
/** Keeps a single outlier from determining the strongest weekday. */
const MIN_WEEKDAY_SALES_DATES = 3;

export interface SalesPoint {
  date: LocalDate;
  inMinor: bigint;
}

export interface SalesPattern {
  /** The single highest point of `series`. */
  peak: SalesPoint;
  series: SalesPoint[];
  /** The dates whose sales establish the pattern. */
  range: DateRange;
}

/**
 * Finds the elapsed date with the most money in. Returns null on a tie or with
 * sales on one date only. The series holds up to 31 days around the peak.
 */
export function findBestDay(
  dailyTotals: readonly DailyTotals[],
  range: DateRange,
  { today }: Calendar,
): SalesPattern | null {
  const salesDays = listSalesDays(dailyTotals, today);
  const peak = findPeak(salesDays);
  if (!peak) {
    return null;
  }
  const elapsedRange = { ...range, end: getEarlierDate(range.end, today) };
  const series = listDatesAround(peak.date, elapsedRange).map(date => ({
    date,
    inMinor: salesDays.find(day => day.date === date)?.inMinor ?? 0n,
  }));
  return { peak, series, range: { start: peak.date, end: peak.date } };
}

/**
 * Finds the weekday with the highest mean money in, given four weeks from the
 * first entry of `range`. Each point of the series is a weekday's mean, dated
 * within the current week.
 */
export function findStrongestWeekday(
  dailyTotals: readonly DailyTotals[],
  range: DateRange,
  { today, weekStartsOn }: Calendar,
): SalesPattern | null {
  const end = getEarlierDate(range.end, today);
  const sampleRange = { start: dailyTotals[0]?.date ?? end, end };
  if (countDays(sampleRange) < MIN_WEEKDAY_SAMPLE_DAYS) {
    return null;
  }
  const salesDays = listSalesDays(dailyTotals, today);
  const weekdays = salesDays.map(day => getWeekday(day.date));
  const series = listDates(getWeekRange(today, weekStartsOn)).map(date => {
    const weekday = getWeekday(date);
    const days = salesDays.filter((_day, index) => weekdays[index] === weekday);
    const occurrenceCount = BigInt(countWeekdays(weekday, sampleRange));
    return {
      date,
      inMinor: divideRounded(sumTotals(days).inMinor, occurrenceCount),
      salesDateCount: days.length,
    };
  });
  const peak = findPeak(series.filter(point => point.salesDateCount > 0));
  return peak && peak.salesDateCount >= MIN_WEEKDAY_SALES_DATES
    ? { peak, series, range: sampleRange }
    : null;
}

function listSalesDays(
  dailyTotals: readonly DailyTotals[],
  today: LocalDate,
): DailyTotals[] {
  return dailyTotals.filter(day => day.inMinor > 0n && day.date <= today);
}

/** Returns the unique maximum of `points`, if there are at least two. */
function findPeak<Point extends SalesPoint>(
  points: readonly Point[],
): Point | undefined {
  const maxMinor = findMaxAmount(points.map(point => point.inMinor));
  const peaks = points.filter(point => point.inMinor === maxMinor);
  return points.length > 1 && peaks.length === 1 ? peaks[0] : undefined;
}

function countWeekdays(weekday: Weekday, range: DateRange): number {
  const firstOffset =
    (weekday - getWeekday(range.start) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Math.ceil((countDays(range) - firstOffset) / DAYS_PER_WEEK);
}

/** Centres `MAX_SERIES_DAYS` dates on `date`, as far as `bounds` allows. */
function listDatesAround(date: LocalDate, bounds: DateRange): LocalDate[] {
  const lastOffset = MAX_SERIES_DAYS - 1;
  const preferredStart = getEarlierDate(
    addDaysToDate(date, -lastOffset / 2),
    addDaysToDate(bounds.end, -lastOffset),
  );
  const start = getLaterDate(preferredStart, bounds.start);
  const end = getEarlierDate(addDaysToDate(start, lastOffset), bounds.end);
  return listDates({ start, end });
}
