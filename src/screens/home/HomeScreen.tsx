import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverview } from '../../hooks/figures/useOverview';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { BackupReminder } from '../backup/BackupReminder';
import { HomeDetails } from './HomeDetails';
import { HomeHeader } from './HomeHeader';
import { NewMonthBanner } from './NewMonthBanner';
import { StaleBanner } from './StaleBanner';
import { TotalsCards } from './TotalsCards';
import { useRefreshControl } from './useManualRefresh';

/** The scroll offset at which the header's text reaches the status bar. */
const BACKDROP_OPAQUE_OFFSET = spacing.gutter;

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const overview = useOverview();
  const refreshControl = useRefreshControl(insets.top);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / BACKDROP_OPAQUE_OFFSET, 0, 1),
  }));

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        refreshControl={refreshControl}
        onScroll={handleScroll}>
        <HomeHeader overview={overview} />
        <View style={styles.content}>
          {overview.status === 'stale' && <StaleBanner />}
          {overview.newMonthNotice && (
            <NewMonthBanner {...overview.newMonthNotice} />
          )}
          <TotalsCards overview={overview} />
          <BackupReminder />
          <HomeDetails overview={overview} />
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackdrop,
          { height: insets.top },
          backdropOpacity,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.lg },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
