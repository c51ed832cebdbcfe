import {
  type AmountFormat,
  type AmountResult,
  parseAmount,
  validateAmount,
} from '../amountInput';
import type { DecimalSeparator } from '../moneyFormat';
import { normalizeDigits, normalizeNumberText } from '../numberText';

export interface AmountCell {
  /** Without the sign, spaces and a known currency label. */
  numberText: string;
  isNegative: boolean;
  /** Empty if the cell has only a number. */
  currencyLabel: string;
}

const PLAIN_NUMBER = /^-?[\d.,]*$/;
/** A leading minus, a trailing minus and parentheses, around any label. */
const NEGATIVE_FORMS = [
  /^(\D*?)[-−–](.*\d.*)$/,
  /^(.*\d[^\d/]*)[-−–](\D*)$/,
  /^(\D*)\((.*\d.*)\)$/,
];
const POSITIVE_FORM = /^(\D*)\+|\+(\D*)$/;
/** `12,-` and `12.–` mean twelve with no cents. */
const ZERO_CENTS_DASH = /(\d)[.,][-–]+/;
/** `12 50` and `12'50` must not read as 1250. */
const MALFORMED_GROUP = /\d[\s'’]+(?!\d{3}(?!\d))\d/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** A fraction that cannot be a group, or several groups without a fraction. */
const DECIMAL_POINT_NUMBER =
  /^[\d,]*\.(\d{1,2}|\d{4,})$|^\d+(,\d{2,3})+,\d{3}$/;
const DECIMAL_COMMA_NUMBER = /^[\d.]*,(\d{1,2}|\d{4,})$|^\d+(\.\d{3}){2,}$/;
/** Zeros, or a floating-point error, after the second decimal. */
const EXCESS_DECIMALS = {
  '.': /^([\d,]*\.\d\d)(0+|0{6}\d+|9{6}\d+)$/,
  ',': /^([\d.]*,\d\d)(0+|0{6}\d+|9{6}\d+)$/,
};

export function splitAmountCell(cell: string): AmountCell {
  if (PLAIN_NUMBER.test(cell)) {
    const isNegative = cell.startsWith('-');
    return { numberText: cell.replace('-', ''), isNegative, currencyLabel: '' };
  }
  const text = normalizeDigits(cell).replace(ZERO_CENTS_DASH, '$1');
  const negativeForm = NEGATIVE_FORMS.find(form => form.test(text));
  const magnitude = text.replace(negativeForm ?? POSITIVE_FORM, '$1$2');
  return {
    numberText: MALFORMED_GROUP.test(magnitude)
      ? magnitude
      : normalizeNumberText(magnitude),
    isNegative: negativeForm !== undefined,
    currencyLabel: magnitude.replace(/[^\p{L}\p{Sc}]/gu, ''),
  };
}

/** Tests for what fills an unused cell: nothing, zero or a dash. */
export function isAmountEmpty({ numberText }: AmountCell): boolean {
  return /^([0.,]*|\p{Sc}?[-–—]+\p{Sc}?)$/u.test(numberText);
}

export function isAmountNumeric({ numberText }: AmountCell): boolean {
  return /^[\d.,]+$/.test(numberText);
}

/** Tests for a number like `1,250`, whose separator can be of either kind. */
export function isAmountAmbiguous({ numberText }: AmountCell): boolean {
  return AMBIGUOUS_NUMBER.test(numberText);
}

/** Returns the decimal separator that the number proves, if it proves one. */
export function inferDecimalSeparator(
  { numberText }: AmountCell,
  fractionDigitCount: number,
): DecimalSeparator | null {
  if (fractionDigitCount === 0 && AMBIGUOUS_NUMBER.test(numberText)) {
    return numberText.includes(',') ? '.' : ',';
  }
  if (DECIMAL_POINT_NUMBER.test(numberText)) {
    return '.';
  }
  return DECIMAL_COMMA_NUMBER.test(numberText) ? ',' : null;
}

/** Returns the magnitude. Reads `4.5000` and `4.499999999999999` as 4.50. */
export function parseAmountCell(
  amount: AmountCell,
  format: AmountFormat,
): AmountResult {
  if (!isAmountNumeric(amount)) {
    return { error: 'malformed' };
  }
  const [, numberText = amount.numberText, excessDigits = ''] =
    EXCESS_DECIMALS[format.decimalSeparator].exec(amount.numberText) ?? [];
  const result = parseAmount(numberText, format);
  return 'amountMinor' in result && excessDigits.startsWith('9')
    ? validateAmount(result.amountMinor + 1)
    : result;
}
