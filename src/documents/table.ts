import { html, type Html } from './html';
import type { Block } from './pagination';
import { estimateTextHeight, estimateTextWidth, FONTS } from './textMetrics';

/** Above and below a cell's text. */
export const CELL_PADDING = 6.5;
export const COLUMN_GAP = 12;
const BORDER_WIDTH = 1;
const MIN_NUMBER_COLUMN_WIDTH = 72;

export interface TableColumn {
  label: string;
  /** Includes `COLUMN_GAP`. A table's columns add up to the content width. */
  width: number;
  align: 'left' | 'right';
}

/** Takes one text for each column. */
type CreateRow = (cells: readonly string[]) => Block;

/** Returns a function that creates the rows of one table. */
export function defineTable(columns: readonly TableColumn[]): CreateRow {
  const labels = columns.map(column => column.label);
  const tableHead: Block = {
    content: renderRow(columns.map(renderHeadCell)),
    height: estimateRowHeight(columns, labels),
  };
  return cells => ({
    content: renderRow(
      columns.map((column, index) => renderCell(column, cells[index] ?? '')),
    ),
    height: estimateRowHeight(columns, cells),
    tableHead,
  });
}

/** Returns a right-aligned column in which none of `cells` wraps. */
export function createNumberColumn(
  label: string,
  cells: string[],
): TableColumn {
  const cellWidths = cells.map(
    cell => Math.ceil(estimateTextWidth(cell, FONTS.body)) + COLUMN_GAP,
  );
  return {
    label,
    width: Math.max(MIN_NUMBER_COLUMN_WIDTH, ...cellWidths),
    align: 'right',
  };
}

/** Renders one page's blocks, with a table around each run of rows. */
export function renderBlocks(blocks: readonly Block[]): Html[] {
  const runs: { tableHead?: Block; contents: Html[] }[] = [];
  for (const { tableHead, content } of blocks) {
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.tableHead === tableHead) {
      lastRun.contents.push(content);
    } else {
      runs.push({ tableHead, contents: [content] });
    }
  }
  return runs.flatMap(({ tableHead, contents }) =>
    tableHead ? renderTable(tableHead.content, contents) : contents,
  );
}

function estimateRowHeight(
  columns: readonly TableColumn[],
  cells: readonly string[],
): number {
  const textHeights = columns.map(({ width }, index) =>
    estimateTextHeight(cells[index] ?? '', FONTS.body, width - COLUMN_GAP),
  );
  return Math.max(...textHeights) + 2 * CELL_PADDING + BORDER_WIDTH;
}

function renderTable(head: Html, rows: Html[]): Html {
  return html`<table>
    <thead>
      ${head}
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function renderRow(cells: Html[]): Html {
  return html`<tr>
    ${cells}
  </tr>`;
}

function renderHeadCell({ label, width, align }: TableColumn): Html {
  return html`<th class="${align}" style="width: ${width}pt">${label}</th>`;
}

/** `bdi` gives right-to-left text its own direction. */
function renderCell({ align }: TableColumn, text: string): Html {
  return html`<td class="${align}"><bdi>${text}</bdi></td>`;
}
