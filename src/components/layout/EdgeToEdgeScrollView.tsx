import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/metrics';
import { useTheme } from '../../styles/ThemeContext';
import type { ScreenProps } from './Screen';

/** The scroll offset at which a header's text reaches the status bar. */
const BACKDROP_OPAQUE_OFFSET = spacing.gutter;

/** Starts under the status bar, which gets a backdrop once the content scrolls. */
export function EdgeToEdgeScrollView({
  backgroundColor = 'background',
  refreshControl,
  children,
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>): ReactNode {
  const fill = { backgroundColor: useTheme().colors[backgroundColor] };
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / BACKDROP_OPAQUE_OFFSET, 0, 1),
  }));

  return (
    <View style={[styles.container, fill]}>
      <Animated.ScrollView
        refreshControl={refreshControl}
        onScroll={handleScroll}>
        {children}
      </Animated.ScrollView>
      <Animated.View
        style={[styles.backdrop, fill, { height: insets.top }, backdropOpacity]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
