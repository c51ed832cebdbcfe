import { useState } from 'react';
import { useJournalRefresh } from './useJournalRefresh';

interface ManualRefresh {
  /** False during the automatic refresh that follows a write. */
  isRefreshing: boolean;
  startRefresh(): Promise<void>;
}

export function useManualRefresh(): ManualRefresh {
  const refreshJournal = useJournalRefresh();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshJournal();
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh };
}
