import { getSmallestUnitMinor } from './currencies';
import type { DecimalSeparator } from './moneyFormat';
import { normalizeDigits } from './numberText';

/** 999,999.999 */
const MAX_QUANTITY_THOUSANDTHS = 999_999_999;

export interface LineAmounts {
  quantityThousandths: number;
  unitPriceMinor: number;
}

export type QuantityError =
  'required' | 'malformed' | 'tooManyDecimals' | 'notPositive' | 'tooLarge';

export type QuantityResult =
  { quantityThousandths: number } | { error: QuantityError };

/** A quantity has no grouping, so `.` and `,` are both decimal separators. */
export function parseQuantity(text: string): QuantityResult {
  const numberText = normalizeDigits(text).trim();
  if (numberText === '') {
    return { error: 'required' };
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(numberText)) {
    return { error: 'malformed' };
  }
  const [whole = '', fraction = ''] = numberText.split(/[.,]/);
  if (fraction.length > 3) {
    return { error: 'tooManyDecimals' };
  }
  const quantityThousandths = Number(whole + fraction.padEnd(3, '0'));
  if (quantityThousandths === 0) {
    return { error: 'notPositive' };
  }
  return quantityThousandths > MAX_QUANTITY_THOUSANDTHS
    ? { error: 'tooLarge' }
    : { quantityThousandths };
}

/** Returns the quantity without trailing zeros, such as `1.5` or `8`. */
export function formatQuantity(
  quantityThousandths: number,
  decimalSeparator: DecimalSeparator,
): string {
  const digits = String(quantityThousandths).padStart(4, '0');
  const whole = digits.slice(0, -3);
  const fraction = digits.slice(-3).replace(/0+$/, '');
  return fraction === '' ? whole : whole + decimalSeparator + fraction;
}

/** Returns minor units, rounded half up to the currency's smallest unit. */
export function calculateLineTotal(
  { quantityThousandths, unitPriceMinor }: LineAmounts,
  fractionDigitCount: number,
): number {
  const smallestUnitMinor = BigInt(getSmallestUnitMinor(fractionDigitCount));
  const divisor = 1000n * smallestUnitMinor;
  const product = BigInt(quantityThousandths) * BigInt(unitPriceMinor);
  return Number(((product + divisor / 2n) / divisor) * smallestUnitMinor);
}
