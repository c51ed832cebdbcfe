import { PortalProvider } from '@gorhom/portal';
import {
  type PropsWithChildren,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { createEmitter, type Unsubscribe } from '../../services/emitter';
import { createRequiredContext } from '../../services/requiredContext';
import { createThemedStyles } from '../../styles/ThemeContext';

interface OverlayRegistry {
  /** Marks an overlay as open, until the returned function is called. */
  registerOverlay(onClose: () => void): Unsubscribe;
  /** Calls `onClose` of every open overlay. */
  closeOverlays(): void;
}

const [OverlayContext, useOverlayRegistry] =
  createRequiredContext<OverlayRegistry>('OverlayContext');

export { useOverlayRegistry };

/**
 * Draws sheets, dialogs and the snackbar above `children`, and hides
 * `children` from screen readers while a sheet or dialog is open. A native
 * `Modal` would cover the app lock on iOS.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const registry = useMemo((): OverlayRegistry => {
    const closeRequests = createEmitter();
    return {
      registerOverlay(onClose) {
        const unsubscribe = closeRequests.subscribe(onClose);
        setOpenOverlayCount(count => count + 1);
        return () => {
          unsubscribe();
          setOpenOverlayCount(count => count - 1);
        };
      },
      closeOverlays: closeRequests.emit,
    };
  }, []);

  return (
    <OverlayContext value={registry}>
      <PortalProvider>
        <View
          aria-hidden={openOverlayCount > 0}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Opaque, because Android's window keeps the launch screen as its background.
  content: { flex: 1, backgroundColor: colors.background },
}));
