import { BOX_INSET } from '../pageLayout';
import { FONTS } from '../textMetrics';

const TOTAL_MARGIN = 18;
export const TOTAL_ROW_HEIGHT =
  TOTAL_MARGIN + 2 * BOX_INSET + FONTS.display.lineHeight;

export const RECEIPT_STYLES = `
  .total-cell { padding: ${TOTAL_MARGIN}pt 0 0; border: 0; text-align: right; }
  .total {
    display: inline-flex;
    align-items: center;
    justify-content: space-between;
    gap: 24pt;
    min-width: 216pt;
    vertical-align: top;
  }
  .note-line { min-height: ${FONTS.body.lineHeight}pt; }
  .app-mark {
    height: ${FONTS.small.lineHeight}pt;
    margin-right: 3pt;
    vertical-align: top;
  }
`;
