import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps {
  title: string;
  /** Leaves out the title and the close button; `title` is still spoken. */
  isHeaderHidden?: boolean;
  /** Takes the whole height, and leaves scrolling and padding to `children`. */
  isFullHeight?: boolean;
  /** Stays in view below `children` while they scroll. */
  actions?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function BottomSheet({
  title,
  isHeaderHidden = false,
  isFullHeight = false,
  actions,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;
  const bottomInsetStyle = { paddingBottom: insets.bottom + spacing.md };

  return (
    <Overlay label={title} alignment="flex-end" onClose={onClose}>
      <KeyboardStickyView
        enabled={!isFullHeight}
        offset={{ opened: insets.bottom }}
        style={[heightStyle, { marginTop: insets.top + spacing.md }]}>
        <Animated.View
          entering={SlideInDown.duration(MOTION_DURATION_MS)}
          exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
          style={[styles.sheet, heightStyle]}>
          {!isHeaderHidden && (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="xmark"
                label={t('shared.close')}
                onPress={onClose}
              />
            </View>
          )}
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !actions && bottomInsetStyle,
              ]}>
              {children}
            </ScrollView>
          )}
          {actions && (
            <View style={[styles.content, styles.actions, bottomInsetStyle]}>
              {actions}
            </View>
          )}
        </Animated.View>
      </KeyboardStickyView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  sheet: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  actions: { paddingTop: spacing.md },
}));
