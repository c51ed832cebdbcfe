import { isCurrencyLabel } from '../currencyLabels';
import { COLUMN_LABELS, normalizeLabel } from './vocabulary';

export interface SheetColumn {
  /** Empty if the column has no header cell. */
  name: string;
  /** Undefined if the column is empty in the first records. */
  sampleValue: string | undefined;
}

/** The roles that the owner can assign. */
export const EDITABLE_ROLES = [
  'date',
  'title',
  'amount',
  'type',
  'moneyIn',
  'moneyOut',
  'note',
] as const;

export type EditableRole = (typeof EDITABLE_ROLES)[number];
export type ColumnRole = EditableRole | 'currency' | 'id';

/** The column index of each role, from 0. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export const AMOUNT_ROLES = ['amount', 'moneyIn', 'moneyOut'] as const;

export type AmountRole = (typeof AMOUNT_ROLES)[number];

/** A sheet has one amount column, or separate columns for in and out. */
const CONFLICTING_ROLES: Partial<Record<EditableRole, EditableRole[]>> = {
  amount: ['moneyIn', 'moneyOut'],
  type: ['moneyIn', 'moneyOut'],
  moneyIn: ['amount', 'type'],
  moneyOut: ['amount', 'type'],
};

const DATE_PATTERN_HINT = /\([dmy]+([./-][dmy]+)+\)/i;

export function matchColumnNames(
  columnNames: readonly string[],
): ColumnMapping {
  return resolveAmountRoles(matchRoles(columnNames.map(normalizeColumnName)));
}

/** Returns the first role without which `mapping` cannot yield entries. */
export function findMissingRole(
  mapping: ColumnMapping,
): 'date' | 'title' | 'amount' | undefined {
  // Without a title column, the name of the in or out column is the title.
  const requiredRoles =
    (mapping.moneyIn ?? mapping.moneyOut) === undefined
      ? (['date', 'title', 'amount'] as const)
      : (['date'] as const);
  return requiredRoles.find(role => mapping[role] === undefined);
}

/** Sets or clears `role`, and clears each role that then conflicts with it. */
export function assignColumn(
  mapping: ColumnMapping,
  role: EditableRole,
  columnIndex: number | undefined,
): ColumnMapping {
  if (columnIndex === undefined) {
    return omitRoles(mapping, [role]);
  }
  const conflictingRoles = EDITABLE_ROLES.filter(
    otherRole =>
      mapping[otherRole] === columnIndex ||
      CONFLICTING_ROLES[role]?.includes(otherRole),
  );
  return { ...omitRoles(mapping, conflictingRoles), [role]: columnIndex };
}

/**
 * Removes a currency or a date pattern, as in `Amount (EUR)`. Another unit
 * stays, so that `Amount (cents)` does not match the amount role.
 */
export function normalizeColumnName(columnName: string): string {
  return normalizeLabel(columnName.replace(DATE_PATTERN_HINT, '')).replace(
    / (\S+)$/,
    (suffix, word: string) => (isCurrencyLabel(word) ? '' : suffix),
  );
}

function matchRoles(labels: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const role of [...EDITABLE_ROLES, 'currency', 'id'] as const) {
    const columnIndex = COLUMN_LABELS[role]
      .map(label => labels.indexOf(label))
      .find(index => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) {
      mapping[role] = columnIndex;
    }
  }
  return mapping;
}

function resolveAmountRoles(mapping: ColumnMapping): ColumnMapping {
  if ('moneyIn' in mapping && 'moneyOut' in mapping) {
    return omitRoles(mapping, ['amount', 'type']);
  }
  return 'amount' in mapping || 'type' in mapping
    ? omitRoles(mapping, ['moneyIn', 'moneyOut'])
    : mapping;
}

export function omitRoles(
  mapping: ColumnMapping,
  roles: readonly ColumnRole[],
): ColumnMapping {
  const remainingMapping = { ...mapping };
  roles.forEach(role => delete remainingMapping[role]);
  return remainingMapping;
}
