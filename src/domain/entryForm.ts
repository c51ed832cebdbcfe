import { evaluateAmountExpression } from './amountExpression';
import {
  type AmountError,
  type AmountFormat,
  formatAmountInput,
} from './amountInput';
import {
  type EntryFields,
  type EntryType,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
} from './entry';
import type { LocalDate } from './localDate';
import {
  cleanMultilineText,
  cleanSingleLineText,
  type TextError,
  validateOptionalText,
  validateRequiredText,
} from './userText';

export interface EntryFormValues {
  type: EntryType;
  amountText: string;
  title: string;
  date: LocalDate;
  note: string;
}

export interface EntryFormErrors {
  amountText?: AmountError;
  title?: TextError;
  note?: 'tooLong';
}

export function parseTitle(
  text: string,
): { title: string } | { error: TextError } {
  const title = cleanSingleLineText(text);
  const error = validateRequiredText(title, MAX_TITLE_LENGTH);
  return error ? { error } : { title };
}

export function parseNote(
  text: string,
): { note: string | null } | { error: 'tooLong' } {
  const note = cleanMultilineText(text);
  const error = validateOptionalText(note, MAX_NOTE_LENGTH);
  return error ? { error } : { note: note || null };
}

/**
 * Parses the form. An unchanged `storedAmountMinor` is always valid, although
 * the currency may since have changed to one without decimals.
 */
export function parseEntryForm(
  values: EntryFormValues,
  format: AmountFormat,
  storedAmountMinor?: number,
): { fields: EntryFields } | { errors: EntryFormErrors } {
  const amount =
    storedAmountMinor !== undefined &&
    values.amountText === formatAmountInput(storedAmountMinor, format)
      ? { amountMinor: storedAmountMinor }
      : evaluateAmountExpression(values.amountText, format);
  const title = parseTitle(values.title);
  const note = parseNote(values.note);

  if ('error' in amount || 'error' in title || 'error' in note) {
    return {
      errors: {
        amountText: 'error' in amount ? amount.error : undefined,
        title: 'error' in title ? title.error : undefined,
        note: 'error' in note ? note.error : undefined,
      },
    };
  }
  return {
    fields: {
      type: values.type,
      date: values.date,
      ...amount,
      ...title,
      ...note,
    },
  };
}
