import { useEffect, useMemo } from 'react';
import {
  checkEntitlement,
  reportEntitlement,
} from '../../workflows/billing/syncEntitlement';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalRefresh } from '../journal/useJournalRefresh';
import { useSessionScope } from '../session/useSessionScope';
import { useEntitlement } from './useEntitlement';

/** Keeps the cache in sync with the store, and the server with the cache. */
export function useEntitlementSync(): void {
  const journalScope = useJournalScope();
  const { services, store } = useSessionScope();
  const scope = useMemo(
    () => ({ ...journalScope, store }),
    [journalScope, store],
  );
  const refreshJournal = useJournalRefresh();
  const { data: entitlement } = useEntitlement();
  const { reportError } = services.crashReporter;

  useEffect(() => {
    if (entitlement) {
      reportEntitlement(scope).catch(reportError);
    }
  }, [entitlement, scope, reportError]);

  useEffect(() => {
    function syncEntitlement(): void {
      checkEntitlement(scope)
        .then(hasChanged => (hasChanged ? refreshJournal() : undefined))
        .catch(reportError);
      // Retries a failed report, without waiting for a store that may hang.
      reportEntitlement(scope).catch(reportError);
    }

    syncEntitlement();
    const { accountEvents, appLifecycle, connectivity } = scope.services;
    const subscriptions = [
      appLifecycle.onChange(state => state === 'active' && syncEntitlement()),
      connectivity.onChange(isOnline => isOnline && syncEntitlement()),
      accountEvents.onPlanChanged(syncEntitlement),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [scope, refreshJournal, reportError]);
}
