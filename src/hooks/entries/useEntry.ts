import type { UseQueryResult } from '@tanstack/react-query';
import { createEntry, getEntry, updateEntry } from '../../db/entries/entries';
import { hasEntries } from '../../db/entries/entryCount';
import type { Entry, EntryFields, EntryWithReceipt } from '../../domain/entry';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';

/** The data is null if the entry is missing or deleted. */
export function useEntry(
  entryId: string,
): UseQueryResult<EntryWithReceipt | null> {
  return useJournalQuery(['entry', entryId], ({ database }) =>
    getEntry(database, entryId),
  );
}

export function useHasEntries(): UseQueryResult<boolean> {
  return useJournalQuery(['hasEntries'], ({ database }) =>
    hasEntries(database),
  );
}

export function useCreateEntry(): JournalMutation<EntryFields, Entry> {
  return useJournalMutation(({ database, services }, fields: EntryFields) =>
    createEntry(database, fields, services.clock.getNow()),
  );
}

export function useUpdateEntry(): JournalMutation<Entry> {
  return useJournalMutation(({ database, services }, entry: Entry) =>
    updateEntry(database, entry, services.clock.getNow()),
  );
}
