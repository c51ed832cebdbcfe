import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { syncReminders } from '../../workflows/reminders/syncReminders';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useLocale } from '../locale/useLocale';
import { useMoney } from '../locale/useMoney';
import { useAppLock } from '../lock/useAppLock';

/**
 * Syncs the reminders after every write and on return to the foreground. The
 * sync runs in an effect, because a write waits for every journal query.
 */
export function useReminderSync(): void {
  const scope = useJournalScope();
  const revision = useJournalRevision();
  const { weekStartsOn, formatShortRange } = useLocale();
  const { formatMoney } = useMoney();
  const areFiguresHidden = useAppLock().isEnabled;

  useEffect(() => {
    if (revision === undefined) {
      return undefined;
    }
    const controller = new AbortController();

    function startSync(): void {
      void syncReminders(scope, {
        weekStartsOn,
        formatShortRange,
        formatMoney,
        areFiguresHidden,
        signal: controller.signal,
      });
    }

    startSync();
    const unsubscribe = scope.services.appLifecycle.onChange(state => {
      if (state === 'active') {
        startSync();
      }
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [
    scope,
    revision,
    weekStartsOn,
    formatShortRange,
    formatMoney,
    areFiguresHidden,
  ]);
}

/** Returns a value that changes after every write to the journal. */
function useJournalRevision(): string | undefined {
  return useJournalQuery(['revision'], async () => createUuid()).data;
}
