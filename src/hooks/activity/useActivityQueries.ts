import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listActivityEntries } from '../../db/entries/activityEntries';
import {
  getFilteredTotals,
  listFilteredEntryIds,
} from '../../db/entries/filteredEntries';
import type { ActivityEntry } from '../../domain/activity/activityEntry';
import type { EntryFilter } from '../../domain/entry';
import type { Totals } from '../../domain/totals';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalQuery } from '../journal/useJournalQuery';
import { type PagedRows, usePagedRows } from './usePagedRows';

export function useActivityEntries(
  filter: EntryFilter,
): PagedRows<ActivityEntry> {
  return usePagedRows<ActivityEntry>(
    ['activityEntries', filter],
    (database, request) => listActivityEntries(database, filter, request),
  );
}

/**
 * The totals read every match, so they wait for the list's first page, and do
 * not delay a write on another screen.
 */
export function useFilteredTotals(
  filter: EntryFilter,
  hasFirstPage: boolean,
): UseQueryResult<Totals> {
  const isFocused = useIsFocused();
  return useJournalQuery(
    ['filteredTotals', filter],
    ({ database }) => getFilteredTotals(database, filter),
    { enabled: hasFirstPage && isFocused },
  );
}

/** Reads the ids of all matching entries on demand. */
export function useEntryIdLookup(): UseMutationResult<
  string[],
  Error,
  EntryFilter
> {
  const { database, services } = useJournalScope();
  return useMutation({
    mutationFn: filter => listFilteredEntryIds(database, filter),
    onError: error => services.crashReporter.reportError(error),
  });
}
