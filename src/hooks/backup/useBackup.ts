import type { UseQueryResult } from '@tanstack/react-query';
import {
  dismissBackupReminder,
  getBackupStatus,
  isBackupReminderDue,
} from '../../db/backup/backupStatus';
import { getJournalSummary } from '../../db/backup/journalSummary';
import type { BackupStatus, JournalSummary } from '../../domain/backup/backup';
import {
  type JournalMutation,
  useJournalMutation,
} from '../journal/useJournalMutation';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useCalendar } from '../locale/useCalendar';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useJournalQuery(['backup', 'status'], ({ database }) =>
    getBackupStatus(database),
  );
}

export function useJournalSummary(): UseQueryResult<JournalSummary | null> {
  return useJournalQuery(['backup', 'summary'], ({ database }) =>
    getJournalSummary(database),
  );
}

/** False while it loads, and if the journal cannot be read. */
export function useIsBackupReminderDue(): boolean {
  const { today } = useCalendar();
  const { data: isDue = false } = useJournalQuery(
    ['backup', 'isReminderDue', today],
    ({ database }) => isBackupReminderDue(database, today),
  );
  return isDue;
}

export function useDismissBackupReminder(): JournalMutation {
  return useJournalMutation(({ database, services }) =>
    dismissBackupReminder(database, services.clock.getNow()),
  );
}
