import { buildDailyTotals } from '../../../dev/testing/dailyTotals';
import { addDaysToDate, SUPPORTED_DATE_RANGE } from '../localDate';
import type { Calendar } from '../periods';
import { createChartSeries, findDefaultBucketIndex } from './chartBuckets';

const CALENDAR: Calendar = { today: '2027-03-24', weekStartsOn: 1 };
const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const YEAR = { start: '2027-01-01', end: '2027-12-31' };

describe('createChartSeries', () => {
  it.each([
    [1, 'day'],
    [14, 'day'],
    [15, 'week'],
    [92, 'week'],
    [93, 'month'],
  ])('splits %i days by %s', (dayCount, unit) => {
    const range = { ...YEAR, end: addDaysToDate(YEAR.start, dayCount - 1) };

    expect(createChartSeries([], range, CALENDAR).unit).toBe(unit);
  });

  it("starts weeks on the region's first day and clips them to the range", () => {
    const { buckets } = createChartSeries([], MARCH, {
      ...CALENDAR,
      weekStartsOn: 0,
    });

    expect(buckets.map(bucket => bucket.range)).toEqual([
      { start: '2027-03-01', end: '2027-03-06' },
      { start: '2027-03-07', end: '2027-03-13' },
      { start: '2027-03-14', end: '2027-03-20' },
      { start: '2027-03-21', end: '2027-03-27' },
      { start: '2027-03-28', end: '2027-03-31' },
    ]);
  });

  it('sums the days on each side of a bucket boundary separately', () => {
    const days = [
      buildDailyTotals('2027-03-01', 1),
      buildDailyTotals('2027-03-07', 2),
      buildDailyTotals('2027-03-08', 4),
    ];

    const { buckets } = createChartSeries(days, MARCH, CALENDAR);

    expect(buckets.map(bucket => bucket.inMinor)).toEqual([3n, 4n, 0n, 0n, 0n]);
  });

  it('omits empty future months', () => {
    expect(createChartSeries([], YEAR, CALENDAR).buckets).toHaveLength(3);
  });

  it('keeps future months up to the last entry', () => {
    const days = [buildDailyTotals('2027-06-01', 100)];

    expect(createChartSeries(days, YEAR, CALENDAR).buckets).toHaveLength(6);
  });

  it('covers the whole supported date range', () => {
    const days = [buildDailyTotals(SUPPORTED_DATE_RANGE.end, 100)];

    const { buckets } = createChartSeries(days, SUPPORTED_DATE_RANGE, CALENDAR);

    expect(buckets).toHaveLength(130 * 12);
  });
});

describe('findDefaultBucketIndex', () => {
  function findIndexForDates(dates: string[]) {
    const days = dates.map(date => buildDailyTotals(date, 100));
    const { buckets } = createChartSeries(days, MARCH, CALENDAR);
    return findDefaultBucketIndex(buckets, CALENDAR.today);
  }

  it('selects the latest elapsed bucket with entries', () => {
    expect(findIndexForDates(['2027-03-01', '2027-03-09', '2027-03-30'])).toBe(
      1,
    );
  });

  it('selects a future bucket if no other has entries', () => {
    expect(findIndexForDates(['2027-03-30'])).toBe(4);
  });
});
