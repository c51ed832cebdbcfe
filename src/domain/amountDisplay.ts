import { evaluateAmountExpression, OPERATOR } from './amountExpression';
import type { AmountError, AmountFormat } from './amountInput';
import type { FormatMoney } from './moneyFormat';

interface AmountDisplayOptions {
  isBeingTyped: boolean;
  amountFormat: AmountFormat;
  formatMoney: FormatMoney;
  formatCount(count: number): string;
}

interface AmountDisplay {
  amount: string;
  /** The calculation that `amount` is the result of. */
  expression?: string;
  /** An error that typing further digits cannot correct. */
  error?: AmountError;
}

const PARTIAL_AMOUNT = /^(\d{0,9})([.,]\d{0,2})?$/;
const FORMATTED_NUMBER = /\p{Nd}(.*\p{Nd})?/u;
const INCOMPLETE_INPUT_ERRORS: AmountError[] = ['required', 'notPositive'];

/** Returns what the amount field shows for its text. */
export function describeAmountText(
  text: string,
  options: AmountDisplayOptions,
): AmountDisplay {
  const { isBeingTyped, amountFormat, formatMoney } = options;
  if (isBeingTyped && PARTIAL_AMOUNT.test(text)) {
    return { amount: formatPartialAmount(text, options) };
  }
  const result = evaluateAmountExpression(text, amountFormat);
  const expression = OPERATOR.test(text) ? text.trim() : undefined;
  if ('amountMinor' in result) {
    return { amount: formatMoney(result.amountMinor), expression };
  }
  return {
    amount: text.trim() || formatMoney(0),
    error: INCOMPLETE_INPUT_ERRORS.includes(result.error)
      ? undefined
      : result.error,
  };
}

/** Adds the symbol and grouping, but only the decimals typed so far. */
function formatPartialAmount(
  text: string,
  { amountFormat, formatMoney, formatCount }: AmountDisplayOptions,
): string {
  const [whole = '', fraction] = text.split(/[.,]/);
  const fractionText =
    fraction === undefined
      ? ''
      : amountFormat.decimalSeparator +
        fraction.replace(/\d/g, digit => formatCount(Number(digit)));
  return formatMoney(0).replace(
    FORMATTED_NUMBER,
    formatCount(Number(whole)) + fractionText,
  );
}
