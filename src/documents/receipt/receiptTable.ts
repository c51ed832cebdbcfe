import { i18n } from '../../i18n/i18n';
import { html } from '../html';
import { type Block, joinBlocks } from '../pagination';
import { createNumberColumn, defineTable, type TableColumn } from '../table';
import { TOTAL_ROW_HEIGHT } from './receiptStyles';
import type { ReceiptLine, ReceiptViewModel } from './receiptViewModel';

/** Returns the rows of the lines. The total stays on the page of the last. */
export function createReceiptTable(
  { lines, total }: ReceiptViewModel,
  contentWidth: number,
): Block[] {
  const columns = createColumns(lines, contentWidth);
  const createRow = defineTable(columns);
  const rows = lines.map(line =>
    createRow([line.description, ...listNumberCells(line)]),
  );
  const totalRow = createTotalRow(total, columns.length);
  return [...rows.slice(0, -1), joinBlocks([...rows.slice(-1), totalRow])];
}

function listNumberCells({ pricing, total }: ReceiptLine): string[] {
  return pricing ? [pricing.quantity, pricing.unitPrice, total] : [total];
}

/** No figure wraps: the description takes the width that the figures leave. */
function createColumns(
  lines: readonly ReceiptLine[],
  contentWidth: number,
): TableColumn[] {
  const labelKeys = lines.some(line => line.pricing !== null)
    ? (['quantity', 'unitPrice', 'amount'] as const)
    : (['amount'] as const);
  const numberColumns = labelKeys.map((labelKey, index) =>
    createNumberColumn(
      i18n.t(`receipt.document.${labelKey}`),
      lines.map(line => listNumberCells(line)[index] ?? ''),
    ),
  );
  const usedWidth = numberColumns.reduce((sum, { width }) => sum + width, 0);
  const descriptionColumn: TableColumn = {
    label: i18n.t('receipt.document.description'),
    width: contentWidth - usedWidth,
    align: 'left',
  };
  return [descriptionColumn, ...numberColumns];
}

function createTotalRow(total: string, columnCount: number): Block {
  const label = i18n.t('receipt.document.total');
  return {
    content: html`<tr>
      <td class="total-cell" colspan="${columnCount}">
        <div class="box emphasized total strong">
          <p class="large">${label}</p>
          <p class="display"><bdi>${total}</bdi></p>
        </div>
      </td>
    </tr>`,
    height: TOTAL_ROW_HEIGHT,
  };
}
