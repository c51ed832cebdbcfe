import { sql } from 'kysely';
import type { LastRestore } from '../../domain/backup/backup';
import { IS_NOT_DELETED } from '../entries/expressions';
import type { JournalDatabase } from '../schema';
import type { SnapshotIndex } from './tables';

/** Returns null if no restore can be undone. */
export async function getLastRestore(
  database: JournalDatabase,
): Promise<LastRestore | null> {
  const row = await database
    .selectFrom('last_restore')
    .selectAll()
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  const { changedEntryCount } = await database
    .selectFrom('entry')
    .select(({ fn }) => fn.countAll<number>().as('changedEntryCount'))
    .where(IS_NOT_DELETED)
    .where(expression =>
      expression.or([
        expression('updated_at', '>', row.restored_at),
        // Finds a new entry even if the clock was set back.
        expression('sequence_number', '>', row.last_sequence_number),
      ]),
    )
    .executeTakeFirstOrThrow();
  return { restoredAt: new Date(row.restored_at), changedEntryCount };
}

/** Returns null if no restore can be undone. */
export async function getSnapshotIndex(
  database: JournalDatabase,
): Promise<SnapshotIndex | null> {
  const row = await database
    .selectFrom('last_restore')
    .select('snapshot_index')
    .executeTakeFirst();
  return row?.snapshot_index ?? null;
}

export async function saveLastRestore(
  database: JournalDatabase,
  snapshotIndex: SnapshotIndex,
  now: Date,
): Promise<void> {
  await database
    .replaceInto('last_restore')
    .values({
      id: 1,
      restored_at: now.toISOString(),
      last_sequence_number: sql`(select coalesce(max(sequence_number), 0) from entry)`,
      snapshot_index: snapshotIndex,
    })
    .execute();
}

export async function deleteLastRestore(
  database: JournalDatabase,
): Promise<void> {
  await database.deleteFrom('last_restore').execute();
}
