import type { EntryType } from '../../domain/entry';
import { isSameYear, type LocalDate } from '../../domain/localDate';
import type { FormatMoney } from '../../domain/moneyFormat';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import type {
  Statement,
  StatementEntry,
} from '../../domain/statement/statement';
import { type Task, visitInSteps } from '../../domain/task';
import { i18n } from '../../i18n/i18n';
import type { Block } from '../pagination';
import { createNumberColumn, defineTable, type TableColumn } from '../table';
import type { StatementLayout } from './statementLayout';

const DATE_COLUMN_WIDTHS = { monthDay: 58, monthDayYear: 90 };
const RECEIPT_COLUMN_WIDTH = 70;
const ROWS_PER_STEP = 200;

/** Returns one table row for each entry. */
export function* createEntryRows(
  { range, entries }: Statement,
  layout: StatementLayout,
): Task<Block[]> {
  const { locale, formatMoney } = layout;
  const dateStyle = isSameYear(range.start, range.end)
    ? 'monthDay'
    : 'monthDayYear';
  const createRow = defineTable(
    createColumns(entries, DATE_COLUMN_WIDTHS[dateStyle], layout),
  );
  // Hermes formats a date through a native call, and dates repeat.
  const dateTexts = new Map<LocalDate, string>();
  const rows: Block[] = [];

  function addRow(entry: StatementEntry): void {
    const { date, type, title, amountMinor, receiptNumber } = entry;
    const dateText = dateTexts.get(date) ?? locale.formatDate(date, dateStyle);
    dateTexts.set(date, dateText);
    const amount = formatMoney(amountMinor, { hideSymbol: true });
    rows.push(
      createRow([
        dateText,
        title,
        receiptNumber === null ? '' : formatReceiptNumber(receiptNumber),
        type === 'in' ? amount : '',
        type === 'out' ? amount : '',
      ]),
    );
  }

  yield* visitInSteps(entries, addRow, ROWS_PER_STEP);
  return rows;
}

/** No amount wraps: the title takes the width that the other columns leave. */
function createColumns(
  entries: readonly StatementEntry[],
  dateWidth: number,
  { formatMoney, contentWidth }: StatementLayout,
): TableColumn[] {
  const inColumn = createAmountColumn(entries, 'in', formatMoney);
  const outColumn = createAmountColumn(entries, 'out', formatMoney);
  const usedWidth =
    dateWidth + RECEIPT_COLUMN_WIDTH + inColumn.width + outColumn.width;
  return [
    createTextColumn('date', dateWidth),
    createTextColumn('title', contentWidth - usedWidth),
    createTextColumn('receipt', RECEIPT_COLUMN_WIDTH),
    inColumn,
    outColumn,
  ];
}

function createTextColumn(
  name: 'date' | 'title' | 'receipt',
  width: number,
): TableColumn {
  const label = i18n.t(`statement.document.columns.${name}`);
  return { label, width, align: 'left' };
}

function createAmountColumn(
  entries: readonly StatementEntry[],
  type: EntryType,
  formatMoney: FormatMoney,
): TableColumn {
  const maxAmountMinor = entries
    .filter(entry => entry.type === type)
    .reduce((max, entry) => Math.max(max, entry.amountMinor), 0);
  // A currency without decimals prints them only for an amount with a fraction.
  const widestAmountMinor = maxAmountMinor - (maxAmountMinor % 100) + 99;
  return createNumberColumn(i18n.t(`shared.entryTypes.${type}`), [
    formatMoney(widestAmountMinor, { hideSymbol: true }),
  ]);
}
