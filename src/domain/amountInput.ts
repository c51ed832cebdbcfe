import { MAX_AMOUNT_MINOR } from './entry';
import type { DecimalSeparator } from './moneyFormat';
import { normalizeNumberText } from './numberText';

export interface AmountFormat {
  decimalSeparator: DecimalSeparator;
  /** The currency's decimals. More than two count as two. */
  fractionDigitCount: number;
}

export type AmountError =
  | 'required'
  | 'malformed'
  | 'tooManyDecimals'
  | 'decimalsNotAllowed'
  | 'notPositive'
  | 'tooLarge';

export type AmountResult = { amountMinor: number } | { error: AmountError };

const UNGROUPED = /^\d*$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const INDIAN_GROUPING = /^[1-9]\d?([.,]\d{2})+[.,]\d{3}$/;

/** Parses a typed or pasted amount, which must be greater than zero. */
export function parseAmount(text: string, format: AmountFormat): AmountResult {
  const result = parsePrice(text, format);
  return 'error' in result ? result : validateAmount(result.amountMinor);
}

/** Parses like `parseAmount`, but accepts zero. */
export function parsePrice(text: string, format: AmountFormat): AmountResult {
  if (text.trim() === '') {
    return { error: 'required' };
  }
  const numberText = normalizeNumberText(text);
  if (/^[-\u2212]/.test(numberText)) {
    return { error: 'notPositive' };
  }
  const digits = splitDigits(numberText, format.decimalSeparator);
  if (digits === null) {
    return { error: 'malformed' };
  }
  const { whole, fraction } = digits;
  if (format.fractionDigitCount === 0 && !/^0{0,2}$/.test(fraction)) {
    return { error: 'decimalsNotAllowed' };
  }
  if (fraction.length > 2) {
    return { error: 'tooManyDecimals' };
  }
  const amountMinor = Number(whole + fraction.padEnd(2, '0'));
  return amountMinor > MAX_AMOUNT_MINOR
    ? { error: 'tooLarge' }
    : { amountMinor };
}

/** Checks that a computed sum is within the range of an entry's amount. */
export function validateAmount(amountMinor: number): AmountResult {
  if (amountMinor <= 0) {
    return { error: 'notPositive' };
  }
  return amountMinor > MAX_AMOUNT_MINOR
    ? { error: 'tooLarge' }
    : { amountMinor };
}

/** Returns text for an input field, without grouping or a symbol. */
export function formatAmountInput(
  amountMinor: number,
  { decimalSeparator, fractionDigitCount }: AmountFormat,
): string {
  const digits = String(amountMinor).padStart(3, '0');
  const whole = digits.slice(0, -2);
  const fraction = digits.slice(-2);
  return fractionDigitCount === 0 && fraction === '00'
    ? whole
    : whole + decimalSeparator + fraction;
}

function splitDigits(
  numberText: string,
  localeSeparator: DecimalSeparator,
): { whole: string; fraction: string } | null {
  if (!/^[\d.,]+$/.test(numberText) || !/\d/.test(numberText)) {
    return null;
  }
  const separator = findDecimalSeparator(numberText, localeSeparator);
  const [groupedWhole = '', fraction = '', ...excessParts] =
    separator === null ? [numberText] : numberText.split(separator);
  const isWellFormed =
    excessParts.length === 0 &&
    [UNGROUPED, WESTERN_GROUPING, INDIAN_GROUPING].some(pattern =>
      pattern.test(groupedWhole),
    );
  return isWellFormed
    ? { whole: groupedWhole.replace(/[.,]/g, ''), fraction }
    : null;
}

/** Returns null if every separator in `numberText` is a grouping separator. */
function findDecimalSeparator(
  numberText: string,
  localeSeparator: DecimalSeparator,
): string | null {
  const separators = numberText.replace(/\d/g, '');
  if (separators.includes('.') && separators.includes(',')) {
    return separators.slice(-1);
  }
  if (separators.length !== 1) {
    return null;
  }
  const precedesThreeDigits = /[.,]\d{3}$/.test(numberText);
  return precedesThreeDigits && separators !== localeSeparator
    ? null
    : separators;
}
