import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import type { LastRestore } from '../../domain/backup/backup';
import { useUndoRestore } from '../../hooks/backup/useLastRestore';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useSnackbar } from '../../hooks/useSnackbar';

interface ConfirmedRestoreUndo {
  isUndoing: boolean;
  isUndone: boolean;
  /** Asks, then undoes the restore. Never rejects: a snackbar has the result. */
  undoRestore(lastRestore: LastRestore): Promise<void>;
}

export function useConfirmedRestoreUndo(): ConfirmedRestoreUndo {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { isPending, isSuccess, mutateAsync } = useUndoRestore();
  // An entry logged on another screen meanwhile would be lost without a warning.
  usePreventRemove(isPending, () => {});

  async function undoRestore({
    changedEntryCount,
  }: LastRestore): Promise<void> {
    const sentences: string[] = [t('backup.undo.message')];
    if (changedEntryCount > 0) {
      sentences.push(
        t('backup.undo.changed', getCountOptions(changedEntryCount)),
      );
    }
    const isConfirmed = await requestConfirmation({
      title: t('backup.undo.title'),
      message: sentences.join(' '),
      confirmLabel: t('backup.undo.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutateAsync().then(
        () => showSnackbar(t('backup.undo.done')),
        () => showSnackbar(t('backup.undo.failed')),
      );
    }
  }

  return { isUndoing: isPending, isUndone: isSuccess, undoRestore };
}
