import type { UseQueryResult } from '@tanstack/react-query';
import type { ReceiptViewModel } from '../../documents/receipt/receiptViewModel';
import { loadReceiptViewModel } from '../../workflows/receipt/loadReceiptViewModel';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useLocale } from '../locale/useLocale';

/** The data is null if `entryId` is not a sale with a receipt. */
export function useReceiptViewModel(
  entryId: string,
): UseQueryResult<ReceiptViewModel | null> {
  const locale = useLocale();
  return useJournalQuery(['receiptViewModel', entryId], scope =>
    loadReceiptViewModel(scope, entryId, locale),
  );
}
