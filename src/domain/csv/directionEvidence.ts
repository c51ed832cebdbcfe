import { ENTRY_TYPES, type EntryType } from '../entry';
import { isAmountNumeric } from './amountCell';
import type { RowAmount, SheetRow } from './sheetRow';
import { normalizeLabel, TYPE_LABELS } from './vocabulary';

/** The amounts that share a column, a type label and a sign. */
export interface AmountGroup {
  /** The direction that the column or the type label states. */
  statedType: EntryType | undefined;
  isNegative: boolean;
  firstRow: SheetRow;
  firstAmount: RowAmount;
}

export type DirectionEvidence = Map<string, AmountGroup>;

/** Bounds the work on a free-text type column. Further groups are refused. */
const MAX_GROUP_COUNT = 1000;

export function addDirectionEvidence(
  evidence: DirectionEvidence,
  row: SheetRow,
): void {
  for (const amount of row.amounts) {
    const key = getGroupKey(row, amount);
    if (
      isAmountNumeric(amount) &&
      !evidence.has(key) &&
      evidence.size < MAX_GROUP_COUNT
    ) {
      evidence.set(key, {
        statedType: getStatedType(row, amount),
        isNegative: amount.isNegative,
        firstRow: row,
        firstAmount: amount,
      });
    }
  }
}

function getStatedType(
  { typeLabel }: SheetRow,
  { role }: RowAmount,
): EntryType | undefined {
  if (role !== 'amount') {
    return role === 'moneyIn' ? 'in' : 'out';
  }
  const label = normalizeLabel(typeLabel);
  return ENTRY_TYPES.find(type => TYPE_LABELS[type].includes(label));
}

export function getGroupKey(row: SheetRow, amount: RowAmount): string {
  return `${amount.role}${amount.isNegative ? '-' : '+'}${row.typeLabel}`;
}
