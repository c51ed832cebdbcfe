import { calculateProfit, type Totals } from '../../domain/totals';
import { i18n } from '../../i18n/i18n';
import { html } from '../html';
import { BOX_INSET } from '../pageLayout';
import type { Block } from '../pagination';
import { COLUMN_GAP } from '../table';
import { estimateTextWidth, FONTS } from '../textMetrics';
import type { StatementLayout } from './statementLayout';

export const TOTAL_BOX_STYLES = '.figure { white-space: nowrap; }';

/** Money in, money out and profit, side by side. Long figures shrink alike. */
export function createTotalBoxes(
  totals: Totals,
  { formatMoney, contentWidth }: StatementLayout,
): Block {
  const profitMinor = calculateProfit(totals);
  const boxes = [
    {
      label: i18n.t('shared.entryTypes.in'),
      figure: formatMoney(totals.inMinor),
      className: 'box',
    },
    {
      label: i18n.t('shared.entryTypes.out'),
      figure: formatMoney(totals.outMinor),
      className: 'box',
    },
    {
      label: i18n.t(profitMinor < 0n ? 'shared.loss' : 'shared.profit'),
      figure: formatMoney(profitMinor),
      className: 'box emphasized',
    },
  ];
  const boxWidth = (contentWidth + COLUMN_GAP) / boxes.length - COLUMN_GAP;
  const fontSize = Math.min(
    ...boxes.map(box => fitFontSize(box.figure, boxWidth - 2 * BOX_INSET)),
  );
  const elements = boxes.map(
    ({ label, figure, className }) =>
      html`<div class="${className}" style="width: ${boxWidth}pt">
        <p class="muted">${label}</p>
        <p class="figure heading strong" style="font-size: ${fontSize}pt">
          <bdi>${figure}</bdi>
        </p>
      </div>`,
  );
  return {
    content: html`<div class="columns">${elements}</div>`,
    height: 2 * BOX_INSET + FONTS.body.lineHeight + FONTS.heading.lineHeight,
  };
}

function fitFontSize(figure: string, maxWidth: number): number {
  const scale = maxWidth / estimateTextWidth(figure, FONTS.heading);
  return FONTS.heading.size * Math.min(1, scale);
}
