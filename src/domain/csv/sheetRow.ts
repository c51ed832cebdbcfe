import { validate as isUuid } from 'uuid';
import { memoizeByText } from '../memoize';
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
import {
  hasTypeWord,
  normalizeLabel,
  TOTAL_QUALIFIERS,
  TOTAL_WORDS,
} from './vocabulary';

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
  /** True if the title is that of a total and the app did not export the row. */
  isTotal: boolean;
}

/** Longer than any date or amount. Bounds the time of their patterns. */
const MAX_VALUE_LENGTH = 64;
/** Credit or debit, as in `4.50 Cr` and `4.50(Dr)`. */
const TYPE_SUFFIX = /(\d) ?\(?(cr|dr)[.)]?$/i;
const ANY_TOTAL_WORD = new RegExp(`\\b(${TOTAL_WORDS.join('|')})\\b`, 'i');

export function createRowReader(
  mapping: ColumnMapping,
): (record: CsvRecord) => SheetRow {
  const amountColumns = AMOUNT_ROLES.flatMap(role => {
    const columnIndex = mapping[role];
    return columnIndex === undefined ? [] : [{ role, columnIndex }];
  });
  const getDates = memoizeByText(parseDateCell);
  const getTypeLabel = memoizeByText(normalizeSearchText);

  function getCell({ cells }: CsvRecord, role: ColumnRole): string {
    const columnIndex = mapping[role];
    return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
  }

  return record => {
    const dateCell = limitCellLength(getCell(record, 'date'));
    const titleCell = getCell(record, 'title');
    const idCell = getCell(record, 'id');
    const amounts = amountColumns.map(({ role, columnIndex }) => {
      const cell = limitCellLength(getCell(record, role));
      const amount = splitAmountCell(
        role === 'amount' ? cell.replace(TYPE_SUFFIX, '$1') : cell,
      );
      amount.currencyLabel ||= limitCellLength(getCell(record, 'currency'));
      return { role, columnIndex, cell, ...amount };
    });
    const typeCell =
      TYPE_SUFFIX.exec(getCell(record, 'amount'))?.[2] ??
      limitCellLength(getCell(record, 'type'));
    return {
      record,
      dateCell,
      dates: getDates(dateCell),
      amounts: amounts.filter(amount => !isAmountEmpty(amount)),
      typeCell,
      typeLabel: getTypeLabel(typeCell),
      titleCell,
      noteCell: getCell(record, 'note'),
      idCell,
      isTotal: isTotalTitle(titleCell) && !isUuid(idCell),
    };
  };
}

/** A row with a mistyped date is an error, whatever words its title has. */
export function isUndatedTotal({ record, dateCell }: SheetRow): boolean {
  return ANY_TOTAL_WORD.test(
    /\d/.test(dateCell) ? dateCell : record.cells.join(),
  );
}

/** True for `Total` and `March total`, but not for `Total fuel station`. */
function isTotalTitle(title: string): boolean {
  return (
    ANY_TOTAL_WORD.test(title) &&
    normalizeLabel(title)
      .split(' ')
      .every(
        word =>
          TOTAL_WORDS.includes(word) ||
          TOTAL_QUALIFIERS.includes(word) ||
          hasTypeWord(word) ||
          parseMonthName(word) !== null ||
          /^\d+$/.test(word),
      )
  );
}

/** The ellipsis keeps a shortened cell from parsing as a valid value. */
export function limitCellLength(cell: string): string {
  return cell.length > MAX_VALUE_LENGTH
    ? `${cell.slice(0, MAX_VALUE_LENGTH)}…`
    : cell;
}
