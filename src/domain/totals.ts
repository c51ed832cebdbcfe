import type { EntryType } from './entry';
import type { LocalDate } from './localDate';

/** Sums are `bigint`: 90,073 entries of the maximum amount exceed 2^53. */
export interface Totals {
  inMinor: bigint;
  outMinor: bigint;
  entryCount: number;
}

export interface DailyTotals extends Totals {
  date: LocalDate;
}

/** The entries of one type whose titles have the same key. */
export interface TitleGroup {
  type: EntryType;
  titleKey: string;
  /** The most recent spelling. */
  title: string;
  totalMinor: bigint;
  entryCount: number;
}

export function calculateProfit({
  inMinor,
  outMinor,
}: Pick<Totals, 'inMinor' | 'outMinor'>): bigint {
  return inMinor - outMinor;
}

export function getTypeTotal(
  totals: Pick<Totals, 'inMinor' | 'outMinor'>,
  type: EntryType,
): bigint {
  return type === 'in' ? totals.inMinor : totals.outMinor;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const sum: Totals = { inMinor: 0n, outMinor: 0n, entryCount: 0 };
  for (const part of parts) {
    sum.inMinor += part.inMinor;
    sum.outMinor += part.outMinor;
    sum.entryCount += part.entryCount;
  }
  return sum;
}
