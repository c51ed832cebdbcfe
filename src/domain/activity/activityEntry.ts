import type { Entry, ReceiptSummary } from '../entry';

/** An entry with its receipt summary and the net of its date. */
export interface ActivityEntry extends Entry {
  /** Orders the entries of one date. */
  sequenceNumber: number;
  receipt: Pick<ReceiptSummary, 'number' | 'customerName'> | null;
  /** Money in minus money out of all matching entries on `date`. */
  dayNetMinor: bigint;
}

export type ReceiptStatus = 'none' | 'draft' | 'issued';

export function getReceiptStatus({ receipt }: ActivityEntry): ReceiptStatus {
  if (receipt === null) {
    return 'none';
  }
  return receipt.number === null ? 'draft' : 'issued';
}
