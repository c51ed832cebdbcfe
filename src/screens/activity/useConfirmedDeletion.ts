import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import { useEntryDeletion } from '../../hooks/entries/useEntryDeletion';
import { useLocale } from '../../hooks/locale/useLocale';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Returns a function that asks, deletes, and resolves to true if it did. */
export function useConfirmedDeletion(): (
  entryIds: readonly string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { countReceipts, deleteEntries } = useEntryDeletion();

  function confirmDeletion(
    count: number,
    receiptCount: number,
  ): Promise<boolean> {
    return requestConfirmation({
      title: t('deletion.title', { count, countText: formatCount(count) }),
      message: t(
        receiptCount > 0 ? 'deletion.messageWithReceipts' : 'deletion.message',
        { count },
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
