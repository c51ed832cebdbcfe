import type { UseQueryResult } from '@tanstack/react-query';
import { getLastImport, undoLastImport } from '../../db/csv/csvImport';
import type { LastImport } from '../../domain/csv/lastImport';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

export function useLastImport(): UseQueryResult<LastImport | null> {
  return useJournalQuery(['csv', 'lastImport'], ({ database }) =>
    getLastImport(database),
  );
}

export function useUndoImport(): JournalMutation {
  return useJournalMutation(({ database }) => undoLastImport(database));
}
