import type { Insertable } from 'kysely';
import type { EntryFields } from '../../domain/entry';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { createTitleKey, normalizeSearchText } from '../../domain/searchText';
import type { EntryTable } from './tables';

export interface SearchableReceipt {
  customerName: string | null;
  number: number | null;
}

type EntryFieldColumns = Pick<
  Insertable<EntryTable>,
  | 'type'
  | 'amount_minor'
  | 'title'
  | 'title_key'
  | 'date'
  | 'note'
  | 'search_text'
>;

/** Maps `fields` to their columns, and derives the key and the search text. */
export function toEntryColumns(
  fields: EntryFields,
  receipt: SearchableReceipt | null = null,
): EntryFieldColumns {
  return {
    type: fields.type,
    amount_minor: fields.amountMinor,
    title: fields.title,
    title_key: createTitleKey(fields.title),
    date: fields.date,
    note: fields.note,
    search_text: createSearchText(fields, receipt),
  };
}

/** A normalised query has no line break, so it cannot match across fields. */
export function createSearchText(
  { title, note }: EntryFields,
  receipt: SearchableReceipt | null,
): string {
  const receiptNumber = receipt?.number
    ? formatReceiptNumber(receipt.number)
    : null;
  return [title, note, receipt?.customerName ?? null, receiptNumber]
    .filter(text => text !== null)
    .map(normalizeSearchText)
    .join('\n');
}
