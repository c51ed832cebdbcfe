import { normalizeDigits } from '../numberText';

/** Bounds a typing mistake, since the counter never decreases. */
export const MAX_TYPED_RECEIPT_NUMBER = 999_999;

type ReceiptNumberResult =
  { receiptNumber: number } | { error: 'malformed' | 'tooLow' | 'tooHigh' };

/** Reads `13` or `R-0013`. `minReceiptNumber` itself is always valid. */
export function parseNextReceiptNumber(
  text: string,
  minReceiptNumber: number,
): ReceiptNumberResult {
  const match = /^(?:R-?)?(\d+)$/i.exec(normalizeDigits(text).trim());
  if (match === null) {
    return { error: 'malformed' };
  }
  const receiptNumber = Number(match[1]);
  if (receiptNumber < minReceiptNumber) {
    return { error: 'tooLow' };
  }
  if (receiptNumber > Math.max(minReceiptNumber, MAX_TYPED_RECEIPT_NUMBER)) {
    return { error: 'tooHigh' };
  }
  return { receiptNumber };
}
