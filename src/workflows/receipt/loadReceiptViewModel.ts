import { getLogo } from '../../db/profile/logos';
import { getReceiptDocument } from '../../db/receipts/receiptDocument';
import {
  createReceiptViewModel,
  type ReceiptViewModel,
} from '../../documents/receipt/receiptViewModel';
import type { Locale } from '../../domain/locale';
import type { JournalScope } from '../journal';

/** Returns null if `entryId` is not a sale with a receipt. */
export async function loadReceiptViewModel(
  { database, services }: JournalScope,
  entryId: string,
  locale: Locale,
): Promise<ReceiptViewModel | null> {
  const now = services.clock.getNow();
  const receipt = await getReceiptDocument(database, entryId, now);
  if (receipt === null) {
    return null;
  }
  const { logoId } = receipt.business;
  const logo = logoId === null ? null : await getLogo(database, logoId);
  return createReceiptViewModel(receipt, logo, locale);
}
