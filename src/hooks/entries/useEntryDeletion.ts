import { useTranslation } from 'react-i18next';
import {
  countReceipts,
  deleteEntries,
  undoDeletion,
} from '../../db/entries/deletion';
import { useAppDispatch } from '../../store/hooks';
import { snackbarDismissed, snackbarShown } from '../../store/snackbarSlice';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalMutation } from '../journal/useJournalMutation';
import { useCountOptions } from '../locale/useCountOptions';

interface EntryDeletion {
  countReceipts(entryIds: readonly string[]): Promise<number>;
  /** Deletes the entries and shows the snackbar with Undo. */
  deleteEntries(entryIds: readonly string[]): Promise<void>;
}

export function useEntryDeletion(): EntryDeletion {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const dispatch = useAppDispatch();
  const scope = useJournalScope();
  const deletion = useJournalMutation(
    ({ database, services }, entryIds: readonly string[]) =>
      deleteEntries(database, entryIds, services.clock.getNow()),
  );

  return {
    countReceipts: entryIds => countReceipts(scope.database, entryIds),
    async deleteEntries(entryIds) {
      const { deletionId, entryCount } = await deletion.mutateAsync(entryIds);
      const message = t('deletion.done', getCountOptions(entryCount));
      dispatch(snackbarShown({ message, undoDeletionId: deletionId }));
    },
  };
}

export function useUndoDeletion(): (deletionId: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const undo = useJournalMutation(({ database }, deletionId: string) =>
    undoDeletion(database, deletionId),
  );

  return async deletionId => {
    try {
      await undo.mutateAsync(deletionId);
      dispatch(snackbarDismissed());
    } catch {
      dispatch(snackbarShown({ message: t('deletion.undoFailed') }));
    }
  };
}
