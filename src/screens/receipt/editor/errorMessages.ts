import { FORM_ERROR, type ValidationErrors } from 'final-form';
import type { TFunction } from 'i18next';
import type { AmountError } from '../../../domain/amountInput';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/entry';
import type { ItemFormErrors } from '../../../domain/receipt/itemForm';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  MAX_DESCRIPTION_LENGTH,
} from '../../../domain/receipt/receipt';
import type { ReceiptFormErrors } from '../../../domain/receipt/receiptForm';

/** The `FORM_ERROR` shows beside Preview, as a field may be scrolled away. */
export function describeReceiptErrors(
  { customerName, items, amountText, title, note }: ReceiptFormErrors,
  t: TFunction,
): ValidationErrors {
  return {
    customerName:
      customerName &&
      t('shared.tooLong', { maxLength: MAX_CUSTOMER_NAME_LENGTH }),
    amountText: amountText && t(`shared.amountErrors.${amountText}`),
    title: title && t('shared.tooLong', { maxLength: MAX_TITLE_LENGTH }),
    note: note && t('shared.tooLong', { maxLength: MAX_NOTE_LENGTH }),
    [FORM_ERROR]: describeFormError(items, t),
  };
}

export function describeItemErrors(
  { description, quantityText, priceText }: ItemFormErrors,
  t: TFunction,
): Partial<Record<keyof ItemFormErrors, string>> {
  const descriptionMessages = {
    required: t('receipt.errors.descriptionRequired'),
    tooLong: t('shared.tooLong', { maxLength: MAX_DESCRIPTION_LENGTH }),
  };
  return {
    description: description && descriptionMessages[description],
    quantityText: quantityText && t(`receipt.errors.quantity.${quantityText}`),
    priceText: priceText && describePriceError(priceText, t),
  };
}

function describeFormError(
  itemsError: ReceiptFormErrors['items'],
  t: TFunction,
): string {
  switch (itemsError) {
    case 'notPositive':
      return t('receipt.errors.totalNotPositive');
    case 'tooLarge':
      return t('receipt.errors.totalTooLarge');
    default:
      return t('receipt.errors.invalidFields');
  }
}

function describePriceError(error: AmountError, t: TFunction): string {
  switch (error) {
    case 'required':
      return t('receipt.errors.priceRequired');
    case 'notPositive':
      return t('receipt.errors.priceNegative');
    default:
      return t(`shared.amountErrors.${error}`);
  }
}
