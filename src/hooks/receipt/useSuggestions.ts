import { useMemo } from 'react';
import {
  listRecentCustomers,
  listRecentItems,
} from '../../db/receipts/suggestions';
import type { JournalDatabase } from '../../db/schema';
import {
  createSuggestionSearch,
  type ItemSuggestion,
  type Suggestion,
  type SuggestionSearch,
} from '../../domain/receipt/suggestions';
import { useJournalQuery } from '../journal/useJournalQuery';

export function useCustomerSearch(): SuggestionSearch<Suggestion> {
  return useSuggestionSearch('recentCustomers', listRecentCustomers);
}

export function useItemSearch(): SuggestionSearch<ItemSuggestion> {
  return useSuggestionSearch('recentItems', listRecentItems);
}

/** The search finds nothing while loading or after a failed read. */
function useSuggestionSearch<Candidate extends Suggestion>(
  queryName: string,
  listCandidates: (database: JournalDatabase) => Promise<Candidate[]>,
): SuggestionSearch<Candidate> {
  const { data: candidates } = useJournalQuery([queryName], ({ database }) =>
    listCandidates(database),
  );
  return useMemo(() => createSuggestionSearch(candidates ?? []), [candidates]);
}
