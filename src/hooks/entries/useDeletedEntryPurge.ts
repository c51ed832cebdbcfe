import { useEffect } from 'react';
import { getPurgeCutoff } from '../../domain/activity/deletedEntry';
import { purgeEntries } from '../../workflows/activity/purgeEntries';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalRefresh } from '../journal/useJournalRefresh';
import { useCalendar } from '../locale/useCalendar';

/**
 * Purges expired entries at launch and whenever the date changes. It is not a
 * journal mutation, which would run every query again even if nothing expired.
 */
export function useDeletedEntryPurge(): void {
  const scope = useJournalScope();
  const refreshJournal = useJournalRefresh();
  const { today } = useCalendar();

  useEffect(() => {
    const { clock, crashReporter } = scope.services;
    const cutoff = getPurgeCutoff(clock.getNow());
    purgeEntries(scope, { kind: 'expired', cutoff })
      .then(entryCount => (entryCount > 0 ? refreshJournal() : undefined))
      .catch(crashReporter.reportError);
  }, [scope, refreshJournal, today]);
}
