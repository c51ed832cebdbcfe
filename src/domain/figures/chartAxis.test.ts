import { buildDailyTotals } from '../../../dev/testing/dailyTotals';
import { abbreviateAmount, calculateAxisMaximum } from './chartAxis';

describe('calculateAxisMaximum', () => {
  it.each([
    [1, 200],
    [161_200, 200_000],
    [200_000, 200_000],
    [594_000, 600_000],
    [99_999_999_999, 100_000_000_000],
  ])('rounds a tallest bar of %i up to %i', (inMinor, expected) => {
    const buckets = [buildDailyTotals('2027-03-24', inMinor)];

    expect(calculateAxisMaximum(buckets)).toBe(BigInt(expected));
  });

  it('covers money out when it exceeds money in', () => {
    const buckets = [buildDailyTotals('2027-03-24', 100, 2900)];

    expect(calculateAxisMaximum(buckets)).toBe(3000n);
  });
});

describe('abbreviateAmount', () => {
  it.each([
    [0, 0, 'unit'],
    [75_000, 750, 'unit'],
    [150_000, 1.5, 'thousand'],
    [2e8, 2, 'million'],
    [1e11, 1, 'billion'],
    [1e16, 100, 'trillion'],
  ])('abbreviates %d minor units to %d %s', (amountMinor, value, magnitude) => {
    expect(abbreviateAmount(BigInt(amountMinor))).toEqual({ value, magnitude });
  });
});
