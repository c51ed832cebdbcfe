import { sql } from 'kysely';
import type { JournalDatabase } from '../schema';

/**
 * Attaches the file of `source` to `database` as the schema `source`.
 * Unqualified table names still refer to `database`.
 */
export async function attachSource(
  database: JournalDatabase,
  source: JournalDatabase,
): Promise<void> {
  const { file } = await source
    .selectFrom(
      sql<{ name: string; file: string }>`pragma_database_list`.as('list'),
    )
    .select('file')
    .where('name', '=', 'main')
    .executeTakeFirstOrThrow();
  await sql`ATTACH ${file} AS source`.execute(database);
}

export async function detachSource(database: JournalDatabase): Promise<void> {
  await sql`DETACH source`.execute(database);
}

/** Counts the entries that the attached source lacks or has in an older version. */
export async function countEntriesMissingFromSource(
  database: JournalDatabase,
): Promise<number> {
  const selectCurrentCopy = sql`
    select 1 from source.entry as source_entry
    where source_entry.id = entry.id
      and source_entry.deleted = 0
      and source_entry.updated_at >= entry.updated_at`;
  // The first subquery does not change the count. It reads the source in rowid
  // order, and so spares most entries the random seek by id of the second.
  const { rows } = await sql<{ entryCount: number }>`
    select count(*) as entryCount
    from main.entry not indexed
    where entry.deleted = 0
      and not exists (
        ${selectCurrentCopy}
        and source_entry.sequence_number = entry.sequence_number
      )
      and not exists (${selectCurrentCopy})
  `.execute(database);
  return rows[0]?.entryCount ?? 0;
}

/** Returns the lowest number that neither counter has reached. */
export async function getMinReceiptNumber(
  database: JournalDatabase,
): Promise<number> {
  const { receiptNumber } = await database
    .selectFrom('receipt_counter')
    .select(
      sql<number>`
        1 + max(last_number, (select last_number from source.receipt_counter))
      `.as('receiptNumber'),
    )
    .executeTakeFirstOrThrow();
  return receiptNumber;
}
