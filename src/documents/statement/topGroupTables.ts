import { ENTRY_TYPES, type EntryType } from '../../domain/entry';
import type { FormatMoney } from '../../domain/moneyFormat';
import type { TitleGroup } from '../../domain/totals';
import { i18n } from '../../i18n/i18n';
import { html } from '../html';
import { type Block, joinBlocks } from '../pagination';
import { createNumberColumn, defineTable, renderBlocks } from '../table';
import type { StatementLayout } from './statementLayout';

const TABLE_GAP = 32;

/** Top sources beside Top costs. A type without entries has no table. */
export function createTopGroupTables(
  topGroups: Record<EntryType, TitleGroup[]>,
  { formatMoney, contentWidth }: StatementLayout,
): Block {
  const types = ENTRY_TYPES.filter(type => topGroups[type].length > 0);
  const width = (contentWidth + TABLE_GAP) / types.length - TABLE_GAP;
  const tables = types.map(type =>
    createGroupTable(type, topGroups[type], width, formatMoney),
  );
  const contents = tables.map(table => table.content);
  return {
    content: html`<div class="columns">${contents}</div>`,
    height: Math.max(...tables.map(table => table.height)),
  };
}

function createGroupTable(
  type: EntryType,
  groups: readonly TitleGroup[],
  width: number,
  formatMoney: FormatMoney,
): Block {
  const lines = groups.map(({ title, totalMinor }) => ({
    title,
    total: formatMoney(totalMinor, { hideSymbol: true }),
  }));
  const totalColumn = createNumberColumn(
    '',
    lines.map(line => line.total),
  );
  const label = i18n.t(`statement.document.topGroups.${type}`);
  const createRow = defineTable([
    { label, width: width - totalColumn.width, align: 'left' },
    totalColumn,
  ]);
  const rows = lines.map(line => createRow([line.title, line.total]));
  const { height, tableHead } = joinBlocks(rows);
  return {
    content: html`<div style="width: ${width}pt">${renderBlocks(rows)}</div>`,
    height: (tableHead?.height ?? 0) + height,
  };
}
