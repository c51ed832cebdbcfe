import { validate as isUuid } from 'uuid';
import type { AmountError, AmountFormat } from '../amountInput';
import type { EntryFields } from '../entry';
import { parseNote, parseTitle } from '../entryForm';
import type { LocalDate } from '../localDate';
import { parseAmountCell } from './amountCell';
import type { ColumnMapping, SheetColumn } from './columnMapping';
import type { DateOrder } from './dateCell';
import type { SheetDirections } from './directions';
import { unescapeFormulaText } from './formulaText';
import type { RowAmount, SheetRow } from './sheetRow';

export interface CsvEntry extends EntryFields {
  /** Present only in the app's own export. */
  id?: string;
}

export type RowErrorReason =
  | `amount.${AmountError}`
  | `date.${'required' | 'malformed' | 'serialNumber'}`
  | `title.${'required' | 'tooLong'}`
  | 'note.tooLong'
  | 'unknownType'
  | 'extraCells'
  | 'datedTotal'
  | 'duplicateId';

/** How the whole sheet is read, once no question is open. */
export interface RowContext {
  columns: readonly SheetColumn[];
  columnMapping: ColumnMapping;
  dateOrder: DateOrder | undefined;
  amountFormat: AmountFormat;
  directions: SheetDirections;
}

type RowResult = { entries: CsvEntry[] } | { reason: RowErrorReason };

/** Returns one entry for each amount of `row` that the owner did not skip. */
export function parseRowEntries(row: SheetRow, context: RowContext): RowResult {
  if (hasExtraCells(row, context)) {
    return { reason: 'extraCells' };
  }
  const { dates } = row;
  const date = context.dateOrder
    ? dates[context.dateOrder]
    : (dates.dayFirst ?? dates.monthFirst);
  if (date === null) {
    return { reason: getDateErrorReason(row.dateCell) };
  }
  if (row.isTotal) {
    return { reason: 'datedTotal' };
  }
  if (row.amounts.length === 0) {
    return { reason: 'amount.required' };
  }
  const entries: CsvEntry[] = [];
  for (const amount of row.amounts) {
    const result = parseAmountEntry(row, amount, date, context);
    if ('reason' in result) {
      return result;
    }
    entries.push(...result.entries);
  }
  return { entries };
}

function parseAmountEntry(
  row: SheetRow,
  rowAmount: RowAmount,
  date: LocalDate,
  context: RowContext,
): RowResult {
  const isExported = isUuid(row.idCell) && row.amounts.length === 1;
  // A stored entry keeps its decimals after a change of currency.
  const amount = parseAmountCell(
    rowAmount,
    isExported
      ? { ...context.amountFormat, fractionDigitCount: 2 }
      : context.amountFormat,
  );
  if ('error' in amount) {
    return { reason: `amount.${amount.error}` };
  }
  const type = context.directions.getDirection(row, rowAmount);
  if (type === undefined) {
    return { reason: 'unknownType' };
  }
  if (type === 'skip') {
    return { entries: [] };
  }
  const titleCell = getTitleCell(row, rowAmount, context);
  const title = parseTitle(decodeTextCell(titleCell, isExported));
  if ('error' in title) {
    return { reason: `title.${title.error}` };
  }
  const note = parseNote(decodeTextCell(row.noteCell, isExported));
  if ('error' in note) {
    return { reason: `note.${note.error}` };
  }
  const entry: CsvEntry = {
    id: isExported ? row.idCell.toLowerCase() : undefined,
    date,
    type,
    title: title.title,
    amountMinor: amount.amountMinor,
    note: note.note,
  };
  return { entries: [entry] };
}

/** Exported text returns exactly as it was stored, so it is not normalized. */
function decodeTextCell(cell: string, isExported: boolean): string {
  return unescapeFormulaText(isExported ? cell : cell.normalize('NFC'));
}

/** Without a title column, the name of the amount's column is the title. */
function getTitleCell(
  row: SheetRow,
  { columnIndex }: RowAmount,
  { columns, columnMapping }: RowContext,
): string {
  return columnMapping.title === undefined
    ? (columns[columnIndex]?.name ?? '')
    : row.titleCell;
}

/** Detects an unquoted delimiter, as in `1,234.50`, which shifts the cells. */
function hasExtraCells(
  { record: { cells }, amounts }: SheetRow,
  { columns }: RowContext,
): boolean {
  return (
    cells.length > columns.length &&
    (cells.slice(columns.length).some(cell => cell !== '') ||
      amounts.some(({ columnIndex }) =>
        /^\d/.test(cells[columnIndex + 1] ?? ''),
      ))
  );
}

function getDateErrorReason(dateCell: string): RowErrorReason {
  if (dateCell === '') {
    return 'date.required';
  }
  // A serial number counts from 1900 or from 1904, and a CSV does not say which.
  return /^\d{5}([.,]\d+)?$/.test(dateCell)
    ? 'date.serialNumber'
    : 'date.malformed';
}
