import type { EntryType } from '../entry';
import type { Totals } from '../totals';

export const ENTRY_TYPES: readonly EntryType[] = ['in', 'out'];

export function getTypeTotal(
  totals: Pick<Totals, 'inMinor' | 'outMinor'>,
  type: EntryType,
): bigint {
  return type === 'in' ? totals.inMinor : totals.outMinor;
}
