import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { BAR_MAX_FONT_SCALE, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

interface LogAgainSwipeableProps {
  isEnabled: boolean;
  onLogAgain(): void;
  children: ReactNode;
}

/** Acts on release and closes again, so a recycled row is never left open. */
export function LogAgainSwipeable({
  isEnabled,
  onLogAgain,
  children,
}: LogAgainSwipeableProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    swipeableRef.current?.close();
    onLogAgain();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={handleSwipe}>
      {children}
    </Swipeable>
  );
}

function renderAction(progress: SharedValue<number>): ReactNode {
  return <LogAgainAction progress={progress} />;
}

function LogAgainAction({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Fully opaque at half the width, from where a release triggers the action.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, fadeStyle]}>
      <Icon name="rotate-right" size={14} color="onFill" />
      <AppText
        variant="label"
        weight="semiBold"
        color="onFill"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {t('activity.logAgain')}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.moneyInFill,
  },
}));
