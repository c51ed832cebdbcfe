import type { ReceiptDocument } from '../../domain/receipt/receipt';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { getDraftIssueDetails, getStoredIssueDetails } from './issueDetails';
import { getSale } from './sales';

/** Returns null if `entryId` is not a sale with a receipt. */
export function getReceiptDocument(
  database: JournalDatabase,
  entryId: string,
  now: Date,
): Promise<ReceiptDocument | null> {
  return runInTransaction(database, async transaction => {
    const storedSale = await getSale(transaction, entryId);
    if (!storedSale?.receipt) {
      return null;
    }
    const { receipt, ...sale } = storedSale;
    const isDraft = receipt.number === null;
    const details = isDraft
      ? await getDraftIssueDetails(transaction, now)
      : await getStoredIssueDetails(transaction, entryId);
    return { ...receipt, ...details, sale, isDraft };
  });
}
