import { type ReactNode, useMemo } from 'react';
import { JournalContext } from '../hooks/journal/JournalContext';
import { useOpenJournal } from '../hooks/journal/useOpenJournal';
import { JournalErrorScreen } from '../screens/launch/JournalErrorScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { useServices } from '../services/ServicesContext';

interface JournalProviderProps {
  userId: string;
  children: ReactNode;
}

/** Renders `children` once the journal of `userId` is open. */
export function JournalProvider({
  userId,
  children,
}: JournalProviderProps): ReactNode {
  const services = useServices();
  const { state, retryOpen } = useOpenJournal(userId);
  const scope = useMemo(
    () => (state.status === 'open' ? { ...state.journal, services } : null),
    [state, services],
  );

  switch (state.status) {
    case 'opening':
      return <LaunchScreen />;
    case 'open':
      return <JournalContext value={scope}>{children}</JournalContext>;
    default:
      return <JournalErrorScreen cause={state.status} onRetry={retryOpen} />;
  }
}
