import Papa from 'papaparse';
import { type AmountFormat, formatAmountInput } from '../amountInput';
import type { Entry } from '../entry';
import { escapeFormulaText } from './formulaText';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

// These are part of the file format, so they are not translated.
const COLUMN_NAMES = ['Date', 'Type', 'Title', 'Amount', 'Note', 'Salejot ID'];
const TYPE_NAMES = { in: 'Money in', out: 'Money out' };

/** User text is always quoted: some spreadsheets split on every separator. */
const QUOTED_COLUMNS = COLUMN_NAMES.map(name =>
  ['Title', 'Note'].includes(name),
);

export function formatCsvHeader(format: AmountFormat): string {
  return BYTE_ORDER_MARK + COLUMN_NAMES.join(getDelimiter(format)) + LINE_BREAK;
}

/** Returns one record an entry, each ending with a line break. */
export function formatCsvRecords(
  entries: readonly Entry[],
  format: AmountFormat,
): string {
  const records = entries.map(entry => [
    entry.date,
    TYPE_NAMES[entry.type],
    escapeFormulaText(entry.title),
    (entry.type === 'out' ? '-' : '') +
      formatAmountInput(entry.amountMinor, format),
    entry.note && escapeFormulaText(entry.note),
    entry.id,
  ]);
  const text = Papa.unparse(records, {
    delimiter: getDelimiter(format),
    newline: LINE_BREAK,
    quotes: QUOTED_COLUMNS,
  });
  return records.length === 0 ? '' : text + LINE_BREAK;
}

/** Where the comma is the decimal separator, spreadsheets expect semicolons. */
function getDelimiter({ decimalSeparator }: AmountFormat): string {
  return decimalSeparator === ',' ? ';' : ',';
}
