import type { BackupStatus } from '../../domain/backup/backup';
import { getReminderCutoff } from '../../domain/backup/reminderCutoff';
import type { LocalDate } from '../../domain/localDate';
import { IS_NOT_DELETED } from '../entries/expressions';
import { getJournalDateSpan } from '../entries/journalDateSpan';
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

export async function isBackupReminderDue(
  database: JournalDatabase,
  today: LocalDate,
): Promise<boolean> {
  const status = await getBackupStatus(database);
  const cutoff = getReminderCutoff(status, today);
  if (cutoff === null) {
    return false;
  }
  if (status.lastBackupAt === null) {
    const dateSpan = await getJournalDateSpan(database);
    return dateSpan !== null && dateSpan.start <= cutoff;
  }
  return hasEntryCreatedAfter(database, status.lastBackupAt, cutoff);
}

/**
 * Looks for an entry created after `instant` and dated up to `lastDate`.
 * `created_at` has no index, so the scan starts at the newest row and stops at
 * the first that matches or precedes `instant`.
 */
async function hasEntryCreatedAfter(
  database: JournalDatabase,
  instant: Date,
  lastDate: LocalDate,
): Promise<boolean> {
  const timestamp = instant.toISOString();
  const row = await database
    .selectFrom('entry')
    .select('created_at')
    .where(expression =>
      expression.or([
        expression('created_at', '<=', timestamp),
        expression.and([IS_NOT_DELETED, expression('date', '<=', lastDate)]),
      ]),
    )
    .orderBy('sequence_number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined && row.created_at > timestamp;
}

function parseInstant(timestamp: string | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}
