import {
  type AmountError,
  type AmountFormat,
  formatAmountInput,
  parsePrice,
} from '../amountInput';
import {
  calculateLineTotal,
  formatQuantity,
  parseQuantity,
  type QuantityError,
  type QuantityResult,
} from '../lineItems';
import {
  cleanSingleLineText,
  type TextError,
  validateRequiredText,
} from '../userText';
import { type LineItem, MAX_DESCRIPTION_LENGTH } from './receipt';

export interface ItemFormValues {
  description: string;
  quantityText: string;
  priceText: string;
}

export interface ItemFormErrors {
  description?: TextError;
  quantityText?: QuantityError | 'grouped';
  priceText?: AmountError;
}

/** An invalid item still has a total if only its description is invalid. */
type ItemFormResult =
  | { item: LineItem; totalMinor: number; errors?: undefined }
  | { item?: undefined; totalMinor?: number; errors: ItemFormErrors };

export const BLANK_ITEM: ItemFormValues = {
  description: '',
  quantityText: '1',
  priceText: '',
};

export function toItemFormValues(
  item: LineItem,
  format: AmountFormat,
): ItemFormValues {
  return {
    description: item.description,
    quantityText: formatQuantity(
      item.quantityThousandths,
      format.decimalSeparator,
    ),
    priceText: formatAmountInput(item.unitPriceMinor, format),
  };
}

/** A blank item is left out of the receipt instead of being refused. */
export function isBlankItem({
  description,
  priceText,
}: ItemFormValues): boolean {
  return description.trim() === '' && priceText.trim() === '';
}

export function parseItemForm(
  values: ItemFormValues,
  format: AmountFormat,
): ItemFormResult {
  const description = cleanSingleLineText(values.description);
  const quantity = parseItemQuantity(values.quantityText, format);
  const price = parsePrice(values.priceText, format);
  const errors = {
    description: validateRequiredText(description, MAX_DESCRIPTION_LENGTH),
    quantityText: 'error' in quantity ? quantity.error : undefined,
    priceText: 'error' in price ? price.error : undefined,
  };
  if ('error' in quantity || 'error' in price) {
    return { errors };
  }
  const amounts = { ...quantity, unitPriceMinor: price.amountMinor };
  const totalMinor = calculateLineTotal(amounts, format.fractionDigitCount);
  return errors.description
    ? { errors, totalMinor }
    : { item: { description, ...amounts, totalMinor }, totalMinor };
}

/** Refuses a grouped thousand such as `1,000`, which would be read as 1. */
function parseItemQuantity(
  text: string,
  { decimalSeparator }: AmountFormat,
): QuantityResult | { error: 'grouped' } {
  const isGroupedThousand =
    /\d[.,]000\s*$/.test(text) && !text.includes(decimalSeparator);
  return isGroupedThousand ? { error: 'grouped' } : parseQuantity(text);
}
