const MAX_PERCENT_CHANGE = 999;

/** Returns `part / whole` as a float, for drawing only. A `whole` of 0 gives 0. */
export function calculateFraction(part: bigint, whole: bigint): number {
  return whole === 0n ? 0 : Number(part) / Number(whole);
}

/** Rounds half away from zero. `divisor` must be positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const signedDivisor = dividend < 0n ? -divisor : divisor;
  return (2n * dividend + signedDivisor) / (2n * divisor);
}

/**
 * Returns the change in whole percent. Returns null if `base` is zero or less,
 * or so small that the change exceeds `MAX_PERCENT_CHANGE`.
 */
export function calculatePercentChange(
  value: bigint,
  base: bigint,
): number | null {
  if (base <= 0n) {
    return null;
  }
  const percent = Number(divideRounded(100n * (value - base), base));
  return percent <= MAX_PERCENT_CHANGE ? percent : null;
}

/** Formats a positive `part` of `whole`, never rounding it to none or to all. */
export function formatShare(part: bigint, whole: bigint): string {
  const percent = divideRounded(100n * part, whole);
  if (percent === 0n) {
    return '<1%';
  }
  return percent === 100n && part < whole ? '>99%' : `${percent}%`;
}

export function getAbsoluteAmount(amount: bigint): bigint {
  return amount < 0n ? -amount : amount;
}

/** Returns 0 if `amounts` has no positive value. */
export function findMaxAmount(amounts: readonly bigint[]): bigint {
  return amounts.reduce((max, amount) => (amount > max ? amount : max), 0n);
}
