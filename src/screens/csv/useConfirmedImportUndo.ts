import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/overlay/ConfirmationProvider';
import type { LastImport } from '../../domain/csv/lastImport';
import { useUndoImport } from '../../hooks/csv/useLastImport';
import { useCountOptions } from '../../hooks/locale/useCountOptions';
import { useSnackbar } from '../../hooks/useSnackbar';

interface ConfirmedImportUndo {
  isUndoing: boolean;
  /** Asks, undoes the import, and resolves to true if it did. */
  undoImport(lastImport: LastImport): Promise<boolean>;
}

export function useConfirmedImportUndo(): ConfirmedImportUndo {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const undo = useUndoImport();

  function confirmUndo({
    removableCount,
    changedCount,
  }: LastImport): Promise<boolean> {
    const sentences: string[] = [t('csv.undo.message')];
    if (changedCount > 0) {
      sentences.push(t('csv.undo.changed', getCountOptions(changedCount)));
    }
    return requestConfirmation({
      title: t('csv.undo.title', getCountOptions(removableCount)),
      message: sentences.join(' '),
      confirmLabel: t('csv.undo.confirm'),
      isDestructive: true,
    });
  }

  return {
    isUndoing: undo.isPending,
    async undoImport(lastImport) {
      if (!(await confirmUndo(lastImport))) {
        return false;
      }
      try {
        await undo.mutateAsync();
        showSnackbar(t('csv.undo.done'));
        return true;
      } catch {
        showSnackbar(t('csv.undo.failed'));
        return false;
      }
    },
  };
}
