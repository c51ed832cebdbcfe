import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import type { DeletedEntryFilter } from '../../domain/activity/deletedEntry';
import {
  usePurgeEntries,
  useRestoreEntries,
} from '../../hooks/activity/useDeletedEntries';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useSnackbar } from '../../hooks/useSnackbar';

interface DeletedEntryActions {
  /** Requests a confirmation if `filter.kind` is `all`. */
  restoreEntries(filter: DeletedEntryFilter): Promise<void>;
  /** Always requests a confirmation. */
  purgeEntries(filter: DeletedEntryFilter): Promise<void>;
  isRestoring: boolean;
  isPurging: boolean;
}

/** Each action reports its result in the snackbar and never rejects. */
export function useDeletedEntryActions(): DeletedEntryActions {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const restore = useRestoreEntries();
  const purge = usePurgeEntries();

  function showResult(result: 'restored' | 'purged', count: number): void {
    showSnackbar(t(`recentlyDeleted.${result}`, getCountOptions(count)));
  }

  async function restoreEntries(filter: DeletedEntryFilter): Promise<void> {
    const isConfirmed =
      filter.kind !== 'all' ||
      (await requestConfirmation({
        title: t('recentlyDeleted.confirmRestoreAll.title'),
        message: t('recentlyDeleted.confirmRestoreAll.message'),
        confirmLabel: t('recentlyDeleted.restore'),
      }));
    if (isConfirmed) {
      await restore.mutateAsync(filter).then(
        count => showResult('restored', count),
        () => showSnackbar(t('recentlyDeleted.restoreFailed')),
      );
    }
  }

  async function purgeEntries(filter: DeletedEntryFilter): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(
        filter.kind === 'all'
          ? 'recentlyDeleted.confirmPurge.allTitle'
          : 'recentlyDeleted.confirmPurge.entryTitle',
      ),
      message: t('recentlyDeleted.confirmPurge.message'),
      confirmLabel: t('recentlyDeleted.purge'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await purge.mutateAsync(filter).then(
        count => showResult('purged', count),
        () => showSnackbar(t('deletion.failed')),
      );
    }
  }

  return {
    restoreEntries,
    purgeEntries,
    isRestoring: restore.isPending,
    isPurging: purge.isPending,
  };
}
