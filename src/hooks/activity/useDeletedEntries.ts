import {
  countDeletedEntries,
  listDeletedEntries,
  restoreDeletedEntries,
} from '../../db/entries/deletedEntries';
import type {
  DeletedEntry,
  DeletedEntryFilter,
} from '../../domain/activity/deletedEntry';
import { purgeEntries } from '../../workflows/activity/purgeEntries';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';
import { type PagedRows, usePagedRows } from './usePagedRows';

export function useDeletedEntries(): PagedRows<DeletedEntry> {
  return usePagedRows<DeletedEntry>(['deletedEntries'], listDeletedEntries);
}

/** Returns undefined while the count is loading or could not be read. */
export function useDeletedEntryCount(
  filter: DeletedEntryFilter,
): number | undefined {
  const { data, isSuccess } = useJournalQuery(
    ['deletedEntryCount', filter],
    ({ database }) => countDeletedEntries(database, filter),
  );
  return isSuccess ? data : undefined;
}

export function useRestoreEntries(): JournalMutation<
  DeletedEntryFilter,
  number
> {
  return useJournalMutation(({ database }, filter: DeletedEntryFilter) =>
    restoreDeletedEntries(database, filter),
  );
}

export function usePurgeEntries(): JournalMutation<DeletedEntryFilter, number> {
  return useJournalMutation(purgeEntries);
}
