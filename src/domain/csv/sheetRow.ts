import { normalizeSearchText } from '../searchText';
import { type AmountCell, isAmountEmpty, splitAmountCell } from './amountCell';
import {
  AMOUNT_ROLES,
  type AmountRole,
  type ColumnMapping,
  type ColumnRole,
} from './columnMapping';
import { type DateCandidates, parseDateCell, parseMonthName } from './dateCell';
import type { CsvRecord } from './records';
import { normalizeLabel, TOTAL_QUALIFIERS, TOTAL_WORDS } from './vocabulary';

export interface RowAmount extends AmountCell {
  role: AmountRole;
  columnIndex: number;
  cell: string;
}

/** A record's cells by role, parsed as far as needs no other record. */
export interface SheetRow {
  record: CsvRecord;
  dateCell: string;
  dates: DateCandidates;
  /** The amount cells that are in use: two if both in and out are filled. */
  amounts: RowAmount[];
  typeCell: string;
  /** `typeCell` without case or accents. */
  typeLabel: string;
  titleCell: string;
  noteCell: string;
  idCell: string;
}

/** Longer than any date or amount. Bounds the time of their patterns. */
const MAX_VALUE_LENGTH = 64;
const ANY_TOTAL_WORD = new RegExp(`\\b(${TOTAL_WORDS.join('|')})\\b`, 'i');

export function createRowReader(
  mapping: ColumnMapping,
): (record: CsvRecord) => SheetRow {
  const amountColumns = AMOUNT_ROLES.flatMap(role => {
    const columnIndex = mapping[role];
    return columnIndex === undefined ? [] : [{ role, columnIndex }];
  });
  const dateCache = new Map<string, DateCandidates>();

  return record => {
    const getCell = (role: ColumnRole): string =>
      record.cells[mapping[role] ?? record.cells.length] ?? '';
    const dateCell = limitLength(getCell('date'));
    const dates = dateCache.get(dateCell) ?? parseDateCell(dateCell);
    dateCache.set(dateCell, dates);
    const amounts = amountColumns.map(({ role, columnIndex }) => {
      const cell = limitLength(getCell(role));
      const amount = splitAmountCell(cell);
      amount.currencyLabel ||= limitLength(getCell('currency'));
      return { role, columnIndex, cell, ...amount };
    });
    const typeCell = limitLength(getCell('type'));
    return {
      record,
      dateCell,
      dates,
      amounts: amounts.filter(amount => !isAmountEmpty(amount)),
      typeCell,
      typeLabel: normalizeSearchText(typeCell),
      titleCell: getCell('title'),
      noteCell: getCell('note'),
      idCell: getCell('id'),
    };
  };
}

export function hasTotalWord(text: string): boolean {
  return ANY_TOTAL_WORD.test(text);
}

/** True for `Total` and `March total`, but not for `Total fuel station`. */
export function isTotalTitle(title: string): boolean {
  return (
    hasTotalWord(title) &&
    normalizeLabel(title)
      .split(' ')
      .every(
        word =>
          TOTAL_WORDS.includes(word) ||
          TOTAL_QUALIFIERS.includes(word) ||
          parseMonthName(word) !== null ||
          /^\d+$/.test(word),
      )
  );
}

/** The ellipsis keeps a shortened cell from parsing as a valid value. */
function limitLength(cell: string): string {
  return cell.length > MAX_VALUE_LENGTH
    ? `${cell.slice(0, MAX_VALUE_LENGTH)}…`
    : cell;
}
