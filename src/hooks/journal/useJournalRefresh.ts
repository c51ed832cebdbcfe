import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { JOURNAL_KEY_PREFIX } from './useJournalQuery';

/** Returns a function that runs every journal query again. It never rejects. */
export function useJournalRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const filters = { queryKey: [JOURNAL_KEY_PREFIX] };
    // Invalidation alone would reuse a first fetch that began before a write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }, [queryClient]);
}
