import {
  type AmountFormat,
  type AmountResult,
  parseAmount,
  parsePrice,
  validateAmount,
} from './amountInput';
import {
  calculateLineTotal,
  parseQuantity,
  type QuantityResult,
} from './lineItems';

export const MAX_EXPRESSION_LENGTH = 200;

/** `*` is what a hardware keyboard types for `×`. */
export const OPERATOR = /[+×*]/;
const MULTIPLICATION_OPERATOR = /[×*]/;
const OUTER_OPERATORS = /^\s*\+|[+×*]\s*$/g;

/** Evaluates sums of products. A trailing operator is ignored. */
export function evaluateAmountExpression(
  text: string,
  format: AmountFormat,
): AmountResult {
  if (text.length > MAX_EXPRESSION_LENGTH) {
    return { error: 'malformed' };
  }
  let sumMinor = 0;
  for (const term of text.replace(OUTER_OPERATORS, '').split('+')) {
    const result = evaluateProduct(term.split(MULTIPLICATION_OPERATOR), format);
    if ('error' in result) {
      return result;
    }
    sumMinor += result.amountMinor;
  }
  return validateAmount(sumMinor);
}

/** The price is the last factor or, if that cannot be a price, the first. */
function evaluateProduct(
  factors: string[],
  format: AmountFormat,
): AmountResult {
  const priceLastResult = multiplyPrice([...factors].reverse(), format);
  return 'error' in priceLastResult
    ? multiplyPrice(factors, format)
    : priceLastResult;
}

function multiplyPrice(
  [priceText = '', ...quantityTexts]: string[],
  format: AmountFormat,
): AmountResult {
  const price = parsePrice(priceText, format);
  if ('error' in price) {
    return price;
  }
  let { amountMinor } = price;
  for (const quantityText of quantityTexts) {
    const quantity = parseFactor(quantityText, format);
    if ('error' in quantity) {
      return quantity;
    }
    amountMinor = calculateLineTotal(
      { ...quantity, unitPriceMinor: amountMinor },
      format.fractionDigitCount,
    );
  }
  return { amountMinor };
}

/** A factor keeps the value that it has as an amount: `1,250` is not 1.25. */
function parseFactor(text: string, format: AmountFormat): QuantityResult {
  const amount = parseAmount(text, format);
  return 'error' in amount
    ? parseQuantity(text)
    : { quantityThousandths: amount.amountMinor * 10 };
}
