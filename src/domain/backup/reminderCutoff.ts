import { addDaysToDate, type LocalDate, toLocalDate } from '../localDate';
import type { BackupStatus } from './backup';

const REMINDER_DAY_COUNT = 30;

/**
 * Returns the last date on which an entry without a backup makes the reminder
 * due, or null while a backup or a dismissal is recent.
 */
export function getReminderCutoff(
  { lastBackupAt, reminderDismissedAt }: BackupStatus,
  today: LocalDate,
): LocalDate | null {
  const cutoff = addDaysToDate(today, -REMINDER_DAY_COUNT);
  const isSuppressed = [lastBackupAt, reminderDismissedAt].some(
    instant => instant !== null && toLocalDate(instant) > cutoff,
  );
  return isSuppressed ? null : cutoff;
}
