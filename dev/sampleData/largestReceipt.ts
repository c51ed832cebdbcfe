import { MAX_NOTE_LENGTH } from '../../src/domain/entry';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_ITEM_COUNT,
} from '../../src/domain/receipt/receipt';
import { truncateText } from '../../src/domain/userText';
import type { ReceiptSeed } from './seedReceipt';

/** Wide glyphs and scripts, with and without break opportunities. */
export const WIDE_TEXT_PATTERNS = [
  'Three-tier celebration cake with sugar flowers ',
  'W',
  '翻訳料と校正料',
  'قهوة عربية بالهيل ',
  'ഔഷധക്കൂട്ട് ',
  'பிறந்தநாள் கேக் ',
  '🍞🥐',
  'ШОКОЛАДНЫЙ ТОРТ ',
];

export function repeatToLength(pattern: string, length: number): string {
  return truncateText(pattern.repeat(length), length);
}

/** Every field is at its limit. Each description ends with its position. */
export const LARGEST_RECEIPT: ReceiptSeed = {
  customerName: repeatToLength(
    'Corner Café Wholesale ',
    MAX_CUSTOMER_NAME_LENGTH,
  ),
  items: Array.from({ length: MAX_ITEM_COUNT }, (_, index) => {
    const pattern = WIDE_TEXT_PATTERNS[index % WIDE_TEXT_PATTERNS.length] ?? '';
    const suffix = ` #${index + 1}`;
    return {
      description:
        repeatToLength(pattern, MAX_DESCRIPTION_LENGTH - suffix.length) +
        suffix,
      quantityThousandths: 1_234_567,
      unitPriceMinor: 1_600_099,
    };
  }),
  showNote: true,
  note: '\nLast line'.padStart(MAX_NOTE_LENGTH, 'Paid\nin full\n\n'),
};
