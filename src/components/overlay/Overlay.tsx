import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';
import { useOverlayRegistry } from './OverlayHost';

interface OverlayProps {
  label: string;
  alignment: 'center' | 'flex-end';
  /** Called for the backdrop, Android's back button and VoiceOver's escape. */
  onClose(): void;
  children: ReactNode;
}

/**
 * The backdrop and modal behaviour of sheets and dialogs. `children` render in
 * `OverlayHost`, so they do not see a context that a screen provides.
 */
export function Overlay({
  label,
  alignment,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const { registerOverlay } = useOverlayRegistry();
  const closeOverlay = useEffectEvent(onClose);
  // The host renders its portals as a list, without adding keys.
  const portalKey = useId();
  useAnnouncement(label);
  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(() => closeOverlay());
  }, [registerOverlay]);

  return (
    <Portal>
      <View
        key={portalKey}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, { justifyContent: alignment }]}>
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.backdrop}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
