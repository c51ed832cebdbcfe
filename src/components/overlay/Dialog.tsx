import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { MOTION_DURATION_MS, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  onClose(): void;
  /** The buttons. */
  children: ReactNode;
}

/** Open for as long as it is mounted. For yes or no, use `useConfirmation`. */
export function Dialog({
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} alignment="center" onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
          <View style={styles.actions}>{children}</View>
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    maxHeight: '80%',
    marginHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
