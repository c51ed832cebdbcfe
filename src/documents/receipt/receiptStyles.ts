import { LIGHT_THEME } from '../../styles/themes';
import { FONTS } from '../textMetrics';

const { colors } = LIGHT_THEME;

/** From the outer edge of a box to its text: the border and the padding. */
export const BOX_INSET = 14;
const TOTAL_MARGIN = 18;
export const TOTAL_ROW_HEIGHT =
  TOTAL_MARGIN + 2 * BOX_INSET + FONTS.display.lineHeight;

export const RECEIPT_STYLES = `
  .detail {
    padding: ${BOX_INSET - 1}pt;
    border: 1pt solid ${colors.border};
    border-radius: 12pt;
  }
  .total-cell { padding: ${TOTAL_MARGIN}pt 0 0; border: 0; text-align: right; }
  .total {
    display: inline-flex;
    align-items: center;
    justify-content: space-between;
    gap: 24pt;
    min-width: 216pt;
    padding: ${BOX_INSET - 1.5}pt;
    border: 1.5pt solid ${colors.textPrimary};
    border-radius: 12pt;
    vertical-align: top;
  }
  .note-line { min-height: ${FONTS.body.lineHeight}pt; }
  .app-mark {
    height: ${FONTS.small.lineHeight}pt;
    margin-right: 3pt;
    vertical-align: top;
  }
`;
