import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationProvider } from '../../components/overlay/ConfirmationProvider';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { AppLockProvider, useAppLock } from '../../hooks/lock/useAppLock';
import { LaunchScreen } from '../launch/LaunchScreen';
import { LockScreen } from './LockScreen';

/** Draws the lock above `children`, which stay mounted and keep their state. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  return (
    <AppLockProvider>
      <LockLayers>{children}</LockLayers>
    </AppLockProvider>
  );
}

function LockLayers({ children }: PropsWithChildren): ReactNode {
  const { status } = useAppLock();
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  const isHidden = status !== 'open';
  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.inert]}>
        {children}
      </View>
      {status === 'covered' && (
        <View style={StyleSheet.absoluteFill}>
          <LaunchScreen />
        </View>
      )}
      {status === 'locked' && (
        <View style={StyleSheet.absoluteFill}>
          {/* The journal's overlay host is below the lock. */}
          <OverlayHost>
            <ConfirmationProvider>
              <LockScreen />
            </ConfirmationProvider>
          </OverlayHost>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
