import { sql, type SqlBool } from 'kysely';
import type { LastImport } from '../../domain/csv/lastImport';
import type { CsvEntry } from '../../domain/csv/rowEntries';
import { IS_NOT_DELETED } from '../entries/expressions';
import { insertEntries } from '../entries/insertEntries';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';

export interface NewImport {
  fileName: string;
  entries: readonly CsvEntry[];
}

/** `created_at` excludes a later entry that reuses a purged sequence number. */
const IS_FROM_LAST_IMPORT = sql<SqlBool>`
  entry.sequence_number
    between (select first_sequence_number from csv_import)
    and (select last_sequence_number from csv_import)
  and entry.created_at = (select imported_at from csv_import)`;

const IS_UNCHANGED = sql<SqlBool>`
  entry.updated_at = entry.created_at
  and not exists (select 1 from receipt where receipt.entry_id = entry.id)`;

/** Returns those of `ids` that the journal has, deleted entries included. */
export async function listKnownIds(
  database: JournalDatabase,
  ids: readonly string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select entry.id
    from json_each(${JSON.stringify(ids)}) as candidate
    cross join entry on entry.id = candidate.value
  `.execute(database);
  return rows.map(row => row.id);
}

/** Inserts the entries and records them as the last import, atomically. */
export function saveImport(
  database: JournalDatabase,
  { fileName, entries }: NewImport,
  now: Date,
  onProgress: (fraction: number) => Promise<void>,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await insertEntries(transaction, entries, now, onProgress);
    const { lastSequenceNumber } = await transaction
      .selectFrom('entry')
      .select(({ fn }) => fn.max('sequence_number').as('lastSequenceNumber'))
      .executeTakeFirstOrThrow();
    await transaction
      .replaceInto('csv_import')
      .values({
        id: 1,
        file_name: fileName,
        imported_at: now.toISOString(),
        first_sequence_number: lastSequenceNumber - entries.length + 1,
        last_sequence_number: lastSequenceNumber,
      })
      .execute();
  });
}

/** Returns null if there is no import with an entry left to remove. */
export async function getLastImport(
  database: JournalDatabase,
): Promise<LastImport | null> {
  const row = await database
    .selectFrom('csv_import')
    .select(['file_name', 'imported_at'])
    .executeTakeFirst();
  const { entryCount, removableCount } = await database
    .selectFrom('entry')
    .select(({ fn }) => [
      fn.countAll<number>().as('entryCount'),
      fn.countAll<number>().filterWhere(IS_UNCHANGED).as('removableCount'),
    ])
    .where(IS_NOT_DELETED)
    .where(IS_FROM_LAST_IMPORT)
    .executeTakeFirstOrThrow();
  if (row === undefined || removableCount === 0) {
    return null;
  }
  return {
    fileName: row.file_name,
    importedAt: new Date(row.imported_at),
    removableCount,
    changedCount: entryCount - removableCount,
  };
}

/**
 * Deletes the unchanged entries of the last import. They bypass Recently
 * deleted, where their ids would block a second import of the file.
 */
export function undoLastImport(database: JournalDatabase): Promise<void> {
  return runInTransaction(database, async transaction => {
    await transaction
      .deleteFrom('entry')
      .where(IS_NOT_DELETED)
      .where(IS_FROM_LAST_IMPORT)
      .where(IS_UNCHANGED)
      .execute();
    await transaction.deleteFrom('csv_import').execute();
  });
}
