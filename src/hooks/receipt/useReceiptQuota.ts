import { getRemainingQuota } from '../../db/receipts/quota';
import { FREE_MONTHLY_RECEIPT_LIMIT } from '../../domain/receipt/quota';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useCalendar } from '../locale/useCalendar';

interface ReceiptQuota {
  remainingCount: number;
  limit: number;
}

/**
 * Returns this month's quota of the free plan, whichever plan is active. It is
 * undefined while loading and after a failed read.
 */
export function useReceiptQuota(): ReceiptQuota | undefined {
  const { today } = useCalendar();
  const query = useJournalQuery(['receiptQuota', today], ({ database }) =>
    getRemainingQuota(database, today),
  );
  return query.isSuccess
    ? { remainingCount: query.data, limit: FREE_MONTHLY_RECEIPT_LIMIT }
    : undefined;
}
