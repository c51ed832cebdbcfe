import type { UseQueryResult } from '@tanstack/react-query';
import { getSale } from '../../db/receipts/sales';
import { saveReceipt } from '../../db/receipts/saveReceipt';
import type { ReceiptInput, Sale } from '../../domain/receipt/receipt';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null unless `entryId` names a money-in entry. */
export function useSale(entryId?: string): UseQueryResult<Sale | null> {
  return useJournalQuery(['sale', entryId], async ({ database }) =>
    entryId === undefined ? null : getSale(database, entryId),
  );
}

/** The result is the id of the sale's entry. */
export function useSaveReceipt(): JournalMutation<ReceiptInput, string> {
  return useJournalMutation(({ database, services }, input: ReceiptInput) =>
    saveReceipt(database, input, services.clock.getNow()),
  );
}
