import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { EntryFilter } from '../../domain/entry';

const NO_IDS: ReadonlySet<string> = new Set();

export interface EntrySelection {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Keeps its identity, so that memoised rows skip each search keystroke. */
  toggleEntry(entryId: string): void;
  selectEntries(entryIds: readonly string[]): void;
  clearSelection(): void;
}

/**
 * The selection is cleared when `filter` changes or the screen loses focus, so
 * `selectedIds` never includes an entry outside the list.
 */
export function useEntrySelection(filter: EntryFilter): EntrySelection {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const [previousFilter, setPreviousFilter] = useState(filter);

  if (filter !== previousFilter) {
    setPreviousFilter(filter);
    setSelectedIds(NO_IDS);
  }
  useFocusEffect(useCallback(() => () => setSelectedIds(NO_IDS), []));

  const toggleEntry = useCallback(
    (entryId: string) => setSelectedIds(ids => toggleId(ids, entryId)),
    [],
  );

  return {
    isSelecting: selectedIds.size > 0,
    selectedIds,
    toggleEntry,
    selectEntries: entryIds => setSelectedIds(new Set(entryIds)),
    clearSelection: () => setSelectedIds(NO_IDS),
  };
}

function toggleId(ids: ReadonlySet<string>, id: string): ReadonlySet<string> {
  const nextIds = new Set(ids);
  if (nextIds.has(id)) {
    nextIds.delete(id);
  } else {
    nextIds.add(id);
  }
  return nextIds;
}
