import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useJournalRefresh } from '../../hooks/journal/useJournalRefresh';
import { useTheme } from '../../styles/ThemeContext';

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

/** Returns the `refreshControl` of a scroll view that shows journal data. */
export function useRefreshControl(
  progressViewOffset = 0,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isRefreshing, startRefresh } = useManualRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      progressViewOffset={progressViewOffset}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
