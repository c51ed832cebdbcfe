import type { ReactNode } from 'react';
import { useSharedFileCleanup } from '../hooks/device/useSharedFileCleanup';
import { QueryProvider } from '../hooks/QueryProvider';
import { useSessionLifecycle } from '../hooks/session/useSessionLifecycle';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { AppLock } from '../screens/lock/AppLock';
import { useAppSelector } from '../store/hooks';
import { AuthNavigator } from './AuthNavigator';
import { JournalNavigator } from './JournalNavigator';
import { JournalProvider } from './JournalProvider';

export function RootNavigator(): ReactNode {
  const session = useAppSelector(state => state.session);
  useSessionLifecycle();
  useSharedFileCleanup();

  switch (session.status) {
    case 'restoring':
      return <LaunchScreen />;
    case 'signedOut':
      return (
        <QueryProvider>
          <AuthNavigator />
        </QueryProvider>
      );
    case 'signedIn':
      return (
        <QueryProvider key={session.user.id}>
          <AppLock>
            <JournalProvider userId={session.user.id}>
              <JournalNavigator />
            </JournalProvider>
          </AppLock>
        </QueryProvider>
      );
  }
}
