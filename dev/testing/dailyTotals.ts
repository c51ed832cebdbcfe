import type { DailyTotals } from '../../src/domain/totals';

export function buildDailyTotals(
  date: string,
  inMinor: number,
  outMinor = 0,
): DailyTotals {
  return {
    date,
    inMinor: BigInt(inMinor),
    outMinor: BigInt(outMinor),
    entryCount: 1,
  };
}
