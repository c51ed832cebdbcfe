import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { issueReceipt, type IssueResult } from '../../db/receipts/issueReceipt';
import {
  type CaptureImage,
  type ShareFormat,
  shareReceipt,
} from '../../workflows/receipt/shareReceipt';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalRefresh } from '../journal/useJournalRefresh';
import { useLocale } from '../locale/useLocale';

/**
 * Issues the receipt if it is a draft, then shares it unless the quota is full.
 * The journal is refreshed between the two, because the image is captured from
 * the screen, which must show the issued receipt by then.
 */
export function useReceiptSharing(
  entryId: string,
  captureImage: CaptureImage,
): UseMutationResult<IssueResult, Error, ShareFormat> {
  const scope = useJournalScope();
  const refreshJournal = useJournalRefresh();
  const locale = useLocale();
  const { clock, crashReporter } = scope.services;

  return useMutation({
    async mutationFn(format) {
      const result = await issueReceipt(
        scope.database,
        entryId,
        clock.getNow(),
      );
      if (result === 'issued') {
        await refreshJournal();
        await shareReceipt(scope, { entryId, format, locale, captureImage });
      }
      return result;
    },
    onError: error => crashReporter.reportError(error),
  });
}
