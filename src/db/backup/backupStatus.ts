import type { BackupStatus } from '../../domain/backup/backup';
import { getReminderRange } from '../../domain/backup/reminderRange';
import type { LocalDate } from '../../domain/localDate';
import { selectFilteredEntries } from '../entries/filteredEntries';
import type { JournalDatabase } from '../schema';

export async function getBackupStatus(
  database: JournalDatabase,
): Promise<BackupStatus> {
  const row = await database
    .selectFrom('backup_status')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    exportedAt: parseInstant(row.exported_at),
    lastBackupAt: parseInstant(row.last_backup_at),
    reminderDismissedAt: parseInstant(row.reminder_dismissed_at),
  };
}

export async function recordExport(
  database: JournalDatabase,
  now: Date,
): Promise<void> {
  await database
    .updateTable('backup_status')
    .set({ exported_at: now.toISOString() })
    .execute();
}

/** Makes the last export count as the last backup. */
export async function recordBackup(database: JournalDatabase): Promise<void> {
  await database
    .updateTable('backup_status')
    .set(({ ref }) => ({ last_backup_at: ref('exported_at') }))
    .execute();
}

export async function dismissBackupReminder(
  database: JournalDatabase,
  now: Date,
): Promise<void> {
  await database
    .updateTable('backup_status')
    .set({ reminder_dismissed_at: now.toISOString() })
    .execute();
}

/** Searches a date index, and stops at the first entry without a backup. */
export async function isBackupReminderDue(
  database: JournalDatabase,
  today: LocalDate,
): Promise<boolean> {
  const status = await getBackupStatus(database);
  const range = getReminderRange(status, today);
  if (range === null) {
    return false;
  }
  const row = await selectFilteredEntries(database, { range })
    .select('entry.date')
    .where('entry.created_at', '>', status.lastBackupAt?.toISOString() ?? '')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

function parseInstant(timestamp: string | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}
