import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { openJournal, type OpenJournalResult } from '../../workflows/journal';

interface JournalConnection {
  state: OpenJournalResult | { status: 'opening' };
  retryOpen(): void;
}

/** Keeps the journal of `userId` open while the caller is mounted. */
export function useOpenJournal(userId: string): JournalConnection {
  const services = useServices();
  const [state, setState] = useState<JournalConnection['state']>({
    status: 'opening',
  });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const opening = openJournal(services, userId);
    void opening.then(setState);
    return () => {
      setState({ status: 'opening' });
      opening
        .then(result =>
          result.status === 'open' ? result.journal.close() : undefined,
        )
        .catch(services.crashReporter.reportError);
    };
  }, [services, userId, attemptCount]);

  return { state, retryOpen: () => setAttemptCount(count => count + 1) };
}
