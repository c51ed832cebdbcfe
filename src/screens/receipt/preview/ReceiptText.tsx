import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../../components/AppText';

/** The customer gets the receipt as an image, so its text grows only a little. */
export const RECEIPT_MAX_FONT_SCALE = 1.3;

export function ReceiptText(textProps: AppTextProps): ReactNode {
  return (
    <AppText
      align="left"
      maxFontSizeMultiplier={RECEIPT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
