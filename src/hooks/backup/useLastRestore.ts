import type { UseQueryResult } from '@tanstack/react-query';
import { getLastRestore } from '../../db/backup/lastRestore';
import type { LastRestore } from '../../domain/backup/backup';
import { undoRestore } from '../../workflows/backup/restoreBackup';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null if no restore can be undone. */
export function useLastRestore(): UseQueryResult<LastRestore | null> {
  return useJournalQuery(['backup', 'lastRestore'], ({ database }) =>
    getLastRestore(database),
  );
}

export function useUndoRestore(): JournalMutation {
  return useJournalMutation(undoRestore);
}
