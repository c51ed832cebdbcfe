import type { PageSize } from '../../domain/region';
import { runTaskSync } from '../../domain/task';
import { i18n } from '../../i18n/i18n';
import { createBusinessHeader, createRunningHeader } from '../headers';
import { html, type Html } from '../html';
import { BOX_INSET, getContentSize } from '../pageLayout';
import { type Block, createSpacer, joinBlocks } from '../pagination';
import { renderDocument } from '../renderDocument';
import { COLUMN_GAP } from '../table';
import { estimateTextHeight, FONTS } from '../textMetrics';
import { APP_MARK_DATA_URI } from './appMarkImage';
import { RECEIPT_STYLES } from './receiptStyles';
import { createReceiptTable } from './receiptTable';
import type { ReceiptDetail, ReceiptViewModel } from './receiptViewModel';

const SECTION_GAP = 20;
/** The relative widths of the number, the date and the customer. */
const DETAIL_WIDTH_WEIGHTS = [1, 1, 1.8];

export function renderReceiptHtml(
  receipt: ReceiptViewModel,
  pageSize: PageSize,
): string {
  const { business, number, details, note, hasAppMark } = receipt;
  const { width } = getContentSize(pageSize);
  const title = i18n.t('receipt.document.title');
  const reference = i18n.t('receipt.document.reference', { number });
  const rendering = renderDocument({
    title: reference,
    pageSize,
    styles: RECEIPT_STYLES,
    blocks: [
      createBusinessHeader({ business, title, subtitleLines: [] }, width),
      createDetailsRow(details, width),
      createSpacer(SECTION_GAP),
      ...createReceiptTable(receipt, width),
      ...(note === null ? [] : createNoteBlocks(note, width)),
    ],
    runningHeader: createRunningHeader(business.name, reference, width),
    footer: hasAppMark ? renderAppMark() : null,
  });
  return runTaskSync(rendering);
}

function createDetailsRow(
  details: readonly ReceiptDetail[],
  contentWidth: number,
): Block {
  const weights = DETAIL_WIDTH_WEIGHTS.slice(0, details.length);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const gapWidth = COLUMN_GAP * (details.length - 1);
  const unitWidth = (contentWidth - gapWidth) / totalWeight;
  const boxes = details.map((detail, index) =>
    createDetailBox(detail, unitWidth * (weights[index] ?? 1)),
  );
  return {
    content: html`<div class="columns">${boxes.map(box => box.content)}</div>`,
    height: Math.max(...boxes.map(box => box.height)),
  };
}

function createDetailBox(
  { label, value }: ReceiptDetail,
  width: number,
): Block {
  const textWidth = width - 2 * BOX_INSET;
  const valueHeight = estimateTextHeight(value, FONTS.large, textWidth);
  return {
    content: html`<div class="box" style="width: ${width}pt">
      <p class="muted">${label}</p>
      <p class="large strong"><bdi>${value}</bdi></p>
    </div>`,
    height: 2 * BOX_INSET + FONTS.body.lineHeight + valueHeight,
  };
}

/** One block a line, because a note can have more lines than a page. */
function createNoteBlocks(note: string, width: number): Block[] {
  const label = i18n.t('receipt.document.note');
  const heading: Block = {
    content: html`<p class="muted strong">${label}</p>`,
    height: FONTS.body.lineHeight,
  };
  const lines = note.split('\n').map(line => ({
    content: html`<p class="note-line"><bdi>${line}</bdi></p>`,
    height: estimateTextHeight(line, FONTS.body, width),
  }));
  return [
    joinBlocks([createSpacer(SECTION_GAP), heading, ...lines.slice(0, 1)]),
    ...lines.slice(1),
  ];
}

function renderAppMark(): Html {
  const label = i18n.t('receipt.document.appMark');
  return html`<img class="app-mark" alt="" src="${APP_MARK_DATA_URI}" />
    ${label}`;
}
