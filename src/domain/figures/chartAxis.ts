import type { Totals } from '../totals';
import { findMaxAmount } from './ratios';

/** Half of each value, the middle grid line, is a round number too. */
const ROUND_MAXIMUMS_MINOR = [200n, 300n, 400n, 500n, 600n, 800n, 1000n, 1500n];

const MAGNITUDES = [
  { magnitude: 'trillion', size: 1e12 },
  { magnitude: 'billion', size: 1e9 },
  { magnitude: 'million', size: 1e6 },
  { magnitude: 'thousand', size: 1e3 },
] as const;

interface AbbreviatedAmount {
  value: number;
  magnitude: (typeof MAGNITUDES)[number]['magnitude'] | 'unit';
}

/** Returns the smallest round amount that no bar of `buckets` exceeds. */
export function calculateAxisMaximum(buckets: readonly Totals[]): bigint {
  const largestAmountMinor = findMaxAmount(
    buckets.flatMap(bucket => [bucket.inMinor, bucket.outMinor]),
  );
  for (let scale = 1n; ; scale *= 10n) {
    const maximum = ROUND_MAXIMUMS_MINOR.find(
      candidate => candidate * scale >= largestAmountMinor,
    );
    if (maximum !== undefined) {
      return maximum * scale;
    }
  }
}

/** Splits 1,500.00 into 1.5 and `thousand`. iOS has no compact notation. */
export function abbreviateAmount(amountMinor: bigint): AbbreviatedAmount {
  const amount = Number(amountMinor) / 100;
  const match = MAGNITUDES.find(({ size }) => amount >= size);
  return match
    ? { value: amount / match.size, magnitude: match.magnitude }
    : { value: amount, magnitude: 'unit' };
}
