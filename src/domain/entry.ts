import type { DateRange, LocalDate } from './localDate';

export type EntryType = 'in' | 'out';

export const ENTRY_TYPES: readonly EntryType[] = ['in', 'out'];

/** 999,999,999.99 */
export const MAX_AMOUNT_MINOR = 99_999_999_999;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** The fields of an entry that the owner enters. */
export interface EntryFields {
  type: EntryType;
  /** Hundredths in every currency. */
  amountMinor: number;
  title: string;
  date: LocalDate;
  note: string | null;
}

export interface Entry extends EntryFields {
  id: string;
}

export interface ReceiptSummary {
  /** Null while the receipt is a draft. */
  number: number | null;
  customerName: string | null;
  /** If true, the entry's amount is locked to the sum of the items. */
  hasLineItems: boolean;
}

export interface EntryWithReceipt extends Entry {
  receipt: ReceiptSummary | null;
}

/** A title with the amount of its newest entry. */
export type RecentTitle = Pick<EntryFields, 'type' | 'title' | 'amountMinor'>;

/** An absent property does not restrict the result. */
export interface EntryFilter {
  type?: EntryType;
  range?: DateRange;
  /** Matches every spelling with the same title key. */
  title?: string;
  searchQuery?: string;
}

/** Returns the amount as it affects profit: negative for money out. */
export function getSignedAmount({
  type,
  amountMinor,
}: Pick<EntryFields, 'type' | 'amountMinor'>): number {
  return type === 'in' ? amountMinor : -amountMinor;
}
