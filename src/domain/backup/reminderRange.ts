import {
  addDaysToDate,
  type DateRange,
  type LocalDate,
  SUPPORTED_DATE_RANGE,
  toLocalDate,
} from '../localDate';
import type { BackupStatus } from './backup';

const REMINDER_DAY_COUNT = 30;

/**
 * Returns the dates on which an entry without a backup makes the reminder due,
 * or null while a backup or a dismissal is recent.
 */
export function getReminderRange(
  { lastBackupAt, reminderDismissedAt }: BackupStatus,
  today: LocalDate,
): DateRange | null {
  const end = addDaysToDate(today, -REMINDER_DAY_COUNT);
  const isSuppressed = [lastBackupAt, reminderDismissedAt].some(
    instant => instant !== null && toLocalDate(instant) > end,
  );
  if (isSuppressed) {
    return null;
  }
  const start = lastBackupAt
    ? toLocalDate(lastBackupAt)
    : SUPPORTED_DATE_RANGE.start;
  return { start, end };
}
