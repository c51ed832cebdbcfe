import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useManualRefresh } from '../hooks/journal/useManualRefresh';
import { useTheme } from '../styles/ThemeContext';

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
