import { PortalProvider } from '@gorhom/portal';
import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../services/requiredContext';
import { createThemedStyles } from '../../styles/ThemeContext';

/** Marks an overlay as open, until the returned function is called. */
type RegisterOverlay = () => () => void;

const [OverlayContext, useOverlayRegistration] =
  createRequiredContext<RegisterOverlay>('OverlayContext');

export { useOverlayRegistration };

/**
 * Draws sheets, dialogs and the snackbar above `children`, and hides
 * `children` from screen readers while a sheet or dialog is open. A native
 * `Modal` would cover the app lock on iOS.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [openOverlayCount, setOpenOverlayCount] = useState(0);
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOpenOverlayCount(count => count + 1);
    return () => setOpenOverlayCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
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
