import type { PageSize } from '../domain/region';
import { LIGHT_THEME } from '../styles/themes';
import {
  BOX_INSET,
  FOOTER_HEIGHT,
  getContentSize,
  PAGE_MARGIN,
} from './pageLayout';
import { CELL_PADDING, COLUMN_GAP } from './table';
import { FONTS } from './textMetrics';

const { colors } = LIGHT_THEME;

const FONT_RULES = Object.entries(FONTS).map(
  ([name, { size, lineHeight }]) =>
    `.${name} { font-size: ${size}pt; line-height: ${lineHeight}pt; }`,
);

/**
 * Returns the CSS of every document. The body has the paper's width, so that
 * iOS, which shrinks content to fit, prints at the same scale as Android. No
 * rule clips overflow, and none needs a background, which iOS may drop.
 */
export function createDocumentStyles(pageSize: PageSize): string {
  return `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { background: ${colors.surface}; -webkit-text-size-adjust: none; }
    body {
      width: ${pageSize.width}pt;
      margin: 0 auto;
      color: ${colors.textPrimary};
      font-family: -apple-system, Roboto, Helvetica, sans-serif;
      overflow-wrap: break-word;
    }
    .page { padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
    .page + .page { page-break-before: always; }
    .content { min-height: ${getContentSize(pageSize).height}pt; }
    footer { padding-top: ${FOOTER_HEIGHT - FONTS.small.lineHeight}pt; }
    table { width: 100%; table-layout: fixed; border-spacing: 0; }
    tr { page-break-inside: avoid; }
    th, td { padding: ${CELL_PADDING}pt 0; vertical-align: top; }
    th.left, td.left { padding-right: ${COLUMN_GAP}pt; }
    th.right, td.right { padding-left: ${COLUMN_GAP}pt; }
    th {
      border-bottom: 1px solid ${colors.textPrimary};
      color: ${colors.textSecondary};
      font-weight: 600;
    }
    td { border-bottom: 1px solid ${colors.border}; }
    .box {
      padding: ${BOX_INSET - 1}pt;
      border: 1pt solid ${colors.border};
      border-radius: 12pt;
    }
    .box.emphasized {
      padding: ${BOX_INSET - 1.5}pt;
      border: 1.5pt solid ${colors.textPrimary};
    }
    .columns { display: flex; justify-content: space-between; }
    .left { text-align: left; }
    .right { text-align: right; }
    .muted { color: ${colors.textSecondary}; }
    .strong { font-weight: 700; }
    ${FONT_RULES.join('\n')}
  `;
}
