import type { PageSize } from '../domain/region';
import { type Task, visitInSteps } from '../domain/task';
import { i18n } from '../i18n/i18n';
import { createDocumentStyles } from './documentStyles';
import { html, type Html } from './html';
import { getContentSize } from './pageLayout';
import { type Block, paginateBlocks } from './pagination';
import { renderBlocks } from './table';

/** Android's renderer would otherwise run scripts and load files. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const PAGES_PER_STEP = 25;

interface DocumentDefinition {
  /** The title in the PDF's metadata. */
  title: string;
  pageSize: PageSize;
  /** Extra CSS. It is not escaped, so it must contain no user text. */
  styles?: string;
  blocks: readonly Block[];
  /** Starts every page after the first. */
  runningHeader: Block;
  /** One line at the bottom of every page, beside the page number. */
  footer: Html | null;
}

/**
 * Returns the HTML for `PdfRenderer`, with one element for each page. iOS cuts
 * rows and does not repeat a table's head when it breaks pages itself.
 */
export function* renderDocument({
  title,
  pageSize,
  styles = '',
  blocks,
  runningHeader,
  footer,
}: DocumentDefinition): Task<string> {
  const styleSheet: Html = {
    markup: `<style>${createDocumentStyles(pageSize)}${styles}</style>`,
  };
  const { height } = getContentSize(pageSize);
  const pages = paginateBlocks(blocks, height, runningHeader);
  const pageElements: Html[] = [];
  yield* visitInSteps(
    pages,
    page => {
      const pageLabel = formatPageLabel(pageElements.length, pages.length);
      pageElements.push(renderPage(page, footer, pageLabel));
    },
    PAGES_PER_STEP,
  );
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}" />
        <meta name="color-scheme" content="only light" />
        <title>${title}</title>
        ${styleSheet}
      </head>
      <body class="body">
        ${pageElements}
      </body>
    </html>`.markup;
}

function formatPageLabel(pageIndex: number, pageCount: number): string {
  return pageCount === 1
    ? ''
    : i18n.t('shared.page', { pageNumber: pageIndex + 1, pageCount });
}

function renderPage(
  blocks: readonly Block[],
  footer: Html | null,
  pageLabel: string,
): Html {
  return html`<section class="page">
    <div class="content">${renderBlocks(blocks)}</div>
    <footer class="columns small muted">
      <p>${footer}</p>
      <p>${pageLabel}</p>
    </footer>
  </section>`;
}
