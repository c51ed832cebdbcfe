import { isAmountNumeric, splitAmountCell } from './amountCell';
import {
  AMOUNT_ROLES,
  assignColumn,
  type ColumnMapping,
  matchColumnNames,
  normalizeColumnName,
  omitRoles,
  type SheetColumn,
} from './columnMapping';
import type { CsvRecord } from './records';
import { isBalanceReversed } from './runningBalance';
import { BALANCE_WORDS, COLUMN_LABELS, hasTypeWord } from './vocabulary';

export interface MappingSuggestion {
  columnMapping: ColumnMapping;
  /** True if an unmapped column may hold amounts, titles or another table. */
  isAmbiguous: boolean;
}

export function suggestColumnMapping(
  columns: readonly SheetColumn[],
  sampleRecords: readonly CsvRecord[],
): MappingSuggestion {
  const mapping = matchColumns(columns);
  const mappedIndexes = Object.values(mapping);
  const unmappedColumns = columns.filter(
    (_column, index) => !mappedIndexes.includes(index),
  );
  return {
    columnMapping: isDebitAmbiguous(mapping, columns, sampleRecords)
      ? omitRoles(mapping, AMOUNT_ROLES)
      : mapping,
    isAmbiguous:
      hasAdjacentTable(mapping, columns) ||
      unmappedColumns.some(column => isAmountCandidate(column, mapping)) ||
      (!hasTitles(mapping, columns) && unmappedColumns.some(isTitleCandidate)),
  };
}

/** Matches by name. For the title, it prefers a column that has values. */
function matchColumns(columns: readonly SheetColumn[]): ColumnMapping {
  const mapping = matchColumnNames(columns.map(column => column.name));
  const { title = mapping.title } = matchColumnNames(
    columns.map(({ name, sampleValue }) => (sampleValue ? name : '')),
  );
  return assignColumn(mapping, 'title', title);
}

/**
 * A debit that increases the balance is money in for a cash book, but money
 * out for a credit card.
 */
function isDebitAmbiguous(
  { moneyIn, moneyOut }: ColumnMapping,
  columns: readonly SheetColumn[],
  sampleRecords: readonly CsvRecord[],
): boolean {
  const labels = columns.map(column => normalizeColumnName(column.name));
  const balance = labels.findIndex(label =>
    BALANCE_WORDS.some(word => label.includes(word)),
  );
  return (
    moneyIn !== undefined &&
    moneyOut !== undefined &&
    labels[moneyOut]?.startsWith('debit') === true &&
    isBalanceReversed(sampleRecords, { moneyIn, moneyOut, balance })
  );
}

/** A second date column of the same name starts a table beside the first. */
function hasAdjacentTable(
  { date }: ColumnMapping,
  columns: readonly SheetColumn[],
): boolean {
  const names = columns.map(column => column.name);
  return date !== undefined && names.lastIndexOf(names[date] ?? '') > date;
}

function isAmountCandidate(
  { name, sampleValue = '' }: SheetColumn,
  mapping: ColumnMapping,
): boolean {
  const label = normalizeColumnName(name);
  if (AMOUNT_ROLES.some(role => COLUMN_LABELS[role].includes(label))) {
    return true;
  }
  if ('amount' in mapping || isText(sampleValue)) {
    return false;
  }
  const hasBothDirections = 'moneyIn' in mapping && 'moneyOut' in mapping;
  return (
    hasTypeWord(name) ||
    (!hasBothDirections && isAmountNumeric(splitAmountCell(sampleValue)))
  );
}

function hasTitles(
  { title }: ColumnMapping,
  columns: readonly SheetColumn[],
): boolean {
  return title !== undefined && columns[title]?.sampleValue !== undefined;
}

/** A column such as `Day` holds weekdays, not titles. */
function isTitleCandidate({ name, sampleValue = '' }: SheetColumn): boolean {
  return (
    isText(sampleValue) &&
    !COLUMN_LABELS.date.includes(normalizeColumnName(name))
  );
}

function isText(cell: string): boolean {
  return /\p{L}/u.test(cell) && !isAmountNumeric(splitAmountCell(cell));
}
