import { evaluateAmountExpression } from '../amountExpression';
import {
  type AmountError,
  type AmountFormat,
  formatAmountInput,
} from '../amountInput';
import { MAX_TITLE_LENGTH } from '../entry';
import {
  type EntryFormErrors,
  type EntryFormValues,
  parseEntryForm,
} from '../entryForm';
import type { LocalDate } from '../localDate';
import {
  cleanSingleLineText,
  truncateText,
  validateOptionalText,
} from '../userText';
import {
  isBlankItem,
  type ItemFormValues,
  parseItemForm,
  toItemFormValues,
} from './itemForm';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  type ReceiptInput,
  type Sale,
} from './receipt';

/** `amountText` counts only while `items` has no filled item. */
export interface ReceiptFormValues extends Omit<EntryFormValues, 'type'> {
  customerName: string;
  items: ItemFormValues[];
  showNote: boolean;
}

export interface ReceiptFormErrors extends EntryFormErrors {
  customerName?: 'tooLong';
  /** An `AmountError` concerns the sum of the items. */
  items?: 'invalidItem' | AmountError;
}

export interface ReceiptFormContext {
  format: AmountFormat;
  /** The title of a sale that has neither a typed title nor an item. */
  fallbackTitle: string;
  storedAmountMinor?: number;
}

export function toReceiptFormValues(
  sale: Sale | null,
  format: AmountFormat,
  today: LocalDate,
): ReceiptFormValues {
  const receipt = sale?.receipt;
  return {
    customerName: receipt?.customerName ?? '',
    date: sale?.date ?? today,
    items: receipt?.items.map(item => toItemFormValues(item, format)) ?? [],
    amountText: sale ? formatAmountInput(sale.amountMinor, format) : '',
    title: sale?.title ?? '',
    note: sale?.note ?? '',
    showNote: receipt?.showNote ?? false,
  };
}

export function parseReceiptForm(
  values: ReceiptFormValues,
  context: ReceiptFormContext,
): { input: ReceiptInput } | { errors: ReceiptFormErrors } {
  const { format, storedAmountMinor } = context;
  const entryValues = toEntryFormValues(values, context);
  const entry = parseEntryForm(entryValues, format, storedAmountMinor);
  const filledItems = listFilledItems(values.items);
  const items = filledItems.flatMap(
    item => parseItemForm(item, format).item ?? [],
  );
  const hasInvalidItem = items.length < filledItems.length;
  const customerName = cleanSingleLineText(values.customerName);
  const customerError = validateOptionalText(
    customerName,
    MAX_CUSTOMER_NAME_LENGTH,
  );

  if ('errors' in entry || hasInvalidItem || customerError) {
    const { amountText, ...textErrors } = 'errors' in entry ? entry.errors : {};
    const amountErrors: ReceiptFormErrors =
      filledItems.length === 0
        ? { amountText }
        : { items: hasInvalidItem ? 'invalidItem' : amountText };
    return {
      errors: { ...textErrors, ...amountErrors, customerName: customerError },
    };
  }
  const { showNote } = values;
  const receipt = { customerName: customerName || null, showNote, items };
  return { input: { sale: entry.fields, receipt } };
}

/** Returns the total of what is typed so far, also while the form is invalid. */
export function calculateLiveTotal(
  values: ReceiptFormValues,
  context: ReceiptFormContext,
): number {
  if (hasFilledItems(values.items)) {
    return sumTypedItems(values.items, context.format);
  }
  const form = parseReceiptForm(values, context);
  const amount =
    'input' in form
      ? form.input.sale
      : evaluateAmountExpression(values.amountText, context.format);
  return 'error' in amount ? 0 : amount.amountMinor;
}

export function hasFilledItems(items: readonly ItemFormValues[]): boolean {
  return !items.every(isBlankItem);
}

/** Returns the title of a sale whose title field is empty. */
export function getDefaultTitle(
  items: readonly ItemFormValues[],
  fallbackTitle: string,
): string {
  const [firstItem] = listFilledItems(items);
  const description = cleanSingleLineText(firstItem?.description ?? '');
  return truncateText(description, MAX_TITLE_LENGTH) || fallbackTitle;
}

function toEntryFormValues(
  { items, amountText, title, date, note }: ReceiptFormValues,
  { format, fallbackTitle }: ReceiptFormContext,
): EntryFormValues {
  return {
    type: 'in',
    amountText: hasFilledItems(items)
      ? formatAmountInput(sumTypedItems(items, format), format)
      : amountText,
    title: cleanSingleLineText(title) || getDefaultTitle(items, fallbackTitle),
    date,
    note,
  };
}

function listFilledItems(items: readonly ItemFormValues[]): ItemFormValues[] {
  return items.filter(item => !isBlankItem(item));
}

function sumTypedItems(
  items: readonly ItemFormValues[],
  format: AmountFormat,
): number {
  return items.reduce(
    (sum, item) => sum + (parseItemForm(item, format).totalMinor ?? 0),
    0,
  );
}
