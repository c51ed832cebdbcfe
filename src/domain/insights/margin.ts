import { getSmallestUnitMinor } from '../currencies';
import type { Totals } from '../totals';

/** 100.00, the money in that a margin is stated for. */
export const MARGIN_BASE_MINOR = 10_000n;

/**
 * Returns the money out per `MARGIN_BASE_MINOR` of `inMinor`, which must be
 * positive. It rounds up to the currency's smallest unit, so that a cost or a
 * loss is never rounded to zero.
 */
export function calculateSpentPerBase(
  { inMinor, outMinor }: Pick<Totals, 'inMinor' | 'outMinor'>,
  fractionDigitCount: number,
): bigint {
  const smallestUnitMinor = BigInt(getSmallestUnitMinor(fractionDigitCount));
  const divisor = inMinor * smallestUnitMinor;
  const unitCount = (MARGIN_BASE_MINOR * outMinor + divisor - 1n) / divisor;
  return unitCount * smallestUnitMinor;
}
