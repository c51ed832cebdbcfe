import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  minHeight,
  MOTION_DURATION_MS,
  radius,
  spacing,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { AppPressable, type PressHandler } from '../AppPressable';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

/** Clears the tab bar, or an action bar with one row of buttons. */
const BOTTOM_OFFSET = 68;

interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: PressHandler };
}

export function Snackbar({ message, action }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Portal>
      <KeyboardStickyView
        key="snackbar"
        offset={{ opened: insets.bottom }}
        style={[
          styles.position,
          !action && styles.nonInteractive,
          { bottom: insets.bottom + BOTTOM_OFFSET },
        ]}>
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={styles.snackbar}>
          <AppText
            role="alert"
            variant="label"
            color="onInverse"
            style={styles.message}>
            {message}
          </AppText>
          {action && (
            <AppPressable onPress={action.onPress} style={styles.action}>
              <AppText variant="bodyStrong" color="moneyInFill">
                {action.label}
              </AppText>
            </AppPressable>
          )}
        </Animated.View>
      </KeyboardStickyView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
  },
  nonInteractive: { pointerEvents: 'none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.field,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inverseTrack,
    backgroundColor: colors.inverseSurface,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
