import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeToEdgeScrollView } from '../../components/layout/EdgeToEdgeScrollView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useOverview } from '../../hooks/figures/useOverview';
import { spacing } from '../../styles/metrics';
import { BackupReminder } from '../backup/BackupReminder';
import { HomeDetails } from './HomeDetails';
import { HomeHeader } from './HomeHeader';
import { NewMonthBanner } from './NewMonthBanner';
import { StaleBanner } from './StaleBanner';
import { TypeTotalCards } from './TypeTotalCards';

export function HomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const overview = useOverview();
  const refreshControl = useRefreshControl(insets.top);

  return (
    <EdgeToEdgeScrollView refreshControl={refreshControl}>
      <HomeHeader overview={overview} />
      <View style={styles.content}>
        {overview.status === 'stale' && <StaleBanner />}
        {overview.newMonthNotice && (
          <NewMonthBanner {...overview.newMonthNotice} />
        )}
        <TypeTotalCards overview={overview} />
        <BackupReminder />
        <HomeDetails overview={overview} />
      </View>
    </EdgeToEdgeScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.lg },
});
