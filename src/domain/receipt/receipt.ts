import type { BusinessProfile } from '../businessProfile';
import type { Entry, EntryFields } from '../entry';
import type { LineAmounts } from '../lineItems';

export const MAX_CUSTOMER_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 80;
export const MAX_ITEM_COUNT = 50;

export interface LineItem extends LineAmounts {
  description: string;
  /** Stored, because rounding depends on the currency, which can change. */
  totalMinor: number;
}

/** The fields of a receipt that the owner enters. */
export interface ReceiptFields {
  customerName: string | null;
  /** If true, the receipt prints the entry's note. */
  showNote: boolean;
  items: LineItem[];
}

interface Receipt extends ReceiptFields {
  /** Null while the receipt is a draft. */
  number: number | null;
}

/** A money-in entry with its whole receipt. */
export interface Sale extends Entry {
  receipt: Receipt | null;
}

export interface ReceiptInput {
  /** Without it, saving logs a new sale. */
  entryId?: string;
  sale: Omit<EntryFields, 'type'>;
  receipt: ReceiptFields;
}

/** The values that a receipt stores when it is issued. */
export interface IssueDetails {
  number: number;
  business: BusinessProfile;
  hasAppMark: boolean;
}

/** All that a receipt prints. A draft has the details that it would get now. */
export interface ReceiptDocument extends ReceiptFields, IssueDetails {
  sale: Entry;
  isDraft: boolean;
}

export function sumLineTotals(items: readonly LineItem[]): number {
  return items.reduce((sum, item) => sum + item.totalMinor, 0);
}

/** True if items change a logged amount, or an issued amount changes. */
export function needsAmountConfirmation(
  storedSale: Sale,
  { sale, receipt }: ReceiptInput,
): boolean {
  const isIssued = typeof storedSale.receipt?.number === 'number';
  return (
    sale.amountMinor !== storedSale.amountMinor &&
    (isIssued || receipt.items.length > 0)
  );
}
