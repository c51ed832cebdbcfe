import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import { RETENTION_DAY_COUNT } from '../../domain/activity/deletedEntry';
import { useEntryDeletion } from '../../hooks/entries/useEntryDeletion';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useSnackbar } from '../../hooks/useSnackbar';

/**
 * Returns a function that deletes `entryIds` after a confirmation. It resolves
 * to false if the confirmation is declined or the deletion fails.
 */
export function useConfirmedDeletion(): (
  entryIds: readonly string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { countReceipts, deleteEntries } = useEntryDeletion();

  function confirmDeletion(
    entryCount: number,
    receiptCount: number,
  ): Promise<boolean> {
    return requestConfirmation({
      title: t('deletion.title', getCountOptions(entryCount)),
      message: t(
        receiptCount > 0 ? 'deletion.messageWithReceipts' : 'deletion.message',
        { count: entryCount, dayCount: RETENTION_DAY_COUNT },
      ),
      confirmLabel: t('shared.delete'),
      isDestructive: true,
    });
  }

  return async entryIds => {
    try {
      const isConfirmed = await confirmDeletion(
        entryIds.length,
        await countReceipts(entryIds),
      );
      if (isConfirmed) {
        await deleteEntries(entryIds);
      }
      return isConfirmed;
    } catch {
      showSnackbar(t('deletion.failed'));
      return false;
    }
  };
}
