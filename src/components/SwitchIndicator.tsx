import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS, radius } from '../styles/metrics';
import { createThemedStyles } from '../styles/ThemeContext';

const THUMB_OFFSET = 20;

/** Draws a switch. The surrounding control has the role and takes presses. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_OFFSET : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.controlOutline,
  },
  trackOn: { backgroundColor: colors.switchTrack },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colors.switchThumb,
  },
}));
