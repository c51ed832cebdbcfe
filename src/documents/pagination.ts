import { html, type Html } from './html';

/** Markup that is never split between pages. */
export interface Block {
  content: Html;
  /** Upper bound in points, with padding and borders. */
  height: number;
  /** Set on a table row: the head to repeat above it on each page. */
  tableHead?: Block;
}

/**
 * Distributes `blocks` over pages of `pageHeight`, in order. Every page after
 * the first starts with `runningHeader`.
 */
export function paginateBlocks(
  blocks: readonly Block[],
  pageHeight: number,
  runningHeader: Block,
): Block[][] {
  let page: Block[] = [];
  let usedHeight = 0;
  const pages = [page];
  for (const block of blocks) {
    const isFull = usedHeight + getAddedHeight(page, block) > pageHeight;
    if (isFull && page.length > 0) {
      page = [runningHeader];
      usedHeight = runningHeader.height;
      pages.push(page);
    }
    usedHeight += getAddedHeight(page, block);
    page.push(block);
  }
  return pages;
}

/** Returns one block, so that `blocks` stay on the same page. */
export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    content: html`${blocks.map(block => block.content)}`,
    height: blocks.reduce((sum, block) => sum + block.height, 0),
    tableHead: blocks[0]?.tableHead,
  };
}

export function createSpacer(height: number): Block {
  return { content: html`<div style="height: ${height}pt"></div>`, height };
}

function getAddedHeight(page: readonly Block[], block: Block): number {
  const { height, tableHead } = block;
  const startsTable = tableHead && tableHead !== page.at(-1)?.tableHead;
  return startsTable ? tableHead.height + height : height;
}
