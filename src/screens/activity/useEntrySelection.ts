import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { EntryFilter } from '../../domain/entry';

const NO_IDS: ReadonlySet<string> = new Set();

interface SelectionState {
  filter: EntryFilter;
  entryIds: ReadonlySet<string>;
}

export interface EntrySelection {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Keeps its identity while the filter does, so that rows stay memoised. */
  toggleEntry(entryId: string): void;
  selectEntries(entryIds: readonly string[]): void;
  clearSelection(): void;
}

/**
 * A selection ends when `filter` changes or the screen loses focus, so Delete
 * never takes an entry that the list no longer holds.
 */
export function useEntrySelection(filter: EntryFilter): EntrySelection {
  const [state, setState] = useState<SelectionState | null>(null);
  const selectedIds = getSelectedIds(state, filter);

  const toggleEntry = useCallback(
    (entryId: string) =>
      setState(previousState => {
        const entryIds = new Set(getSelectedIds(previousState, filter));
        if (entryIds.has(entryId)) {
          entryIds.delete(entryId);
        } else {
          entryIds.add(entryId);
        }
        return { filter, entryIds };
      }),
    [filter],
  );

  useFocusEffect(useCallback(() => () => setState(null), []));

  return {
    isSelecting: selectedIds.size > 0,
    selectedIds,
    toggleEntry,
    selectEntries: entryIds =>
      setState({ filter, entryIds: new Set(entryIds) }),
    clearSelection: () => setState(null),
  };
}

function getSelectedIds(
  state: SelectionState | null,
  filter: EntryFilter,
): ReadonlySet<string> {
  return state?.filter === filter ? state.entryIds : NO_IDS;
}
