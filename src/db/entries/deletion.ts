import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { v4 as createUuid } from 'uuid';
import type { JournalDatabase } from '../schema';
import { restoreDeletedEntries } from './deletedEntries';
import { IS_NOT_DELETED } from './expressions';

export interface Deletion {
  deletionId: string;
  entryCount: number;
}

/** Counts the receipts of `entryIds`, drafts included. */
export async function countReceipts(
  database: JournalDatabase,
  entryIds: readonly string[],
): Promise<number> {
  const { receiptCount } = await database
    .selectFrom('receipt')
    .select(({ fn }) => fn.countAll<number>().as('receiptCount'))
    .where(isAnyOf('receipt.entry_id', entryIds))
    .executeTakeFirstOrThrow();
  return receiptCount;
}

/** Soft-deletes `entryIds`. Their receipt rows remain until the purge. */
export async function deleteEntries(
  database: JournalDatabase,
  entryIds: readonly string[],
  now: Date,
): Promise<Deletion> {
  const deletionId = createUuid();
  const { numUpdatedRows } = await database
    .updateTable('entry')
    .set({ deleted: 1, deletion_id: deletionId, deleted_at: now.toISOString() })
    .where(isAnyOf('entry.id', entryIds))
    .where(IS_NOT_DELETED)
    .executeTakeFirstOrThrow();
  return { deletionId, entryCount: Number(numUpdatedRows) };
}

export async function undoDeletion(
  database: JournalDatabase,
  deletionId: string,
): Promise<void> {
  await restoreDeletedEntries(database, { kind: 'deletion', deletionId });
}

/** Binds `values` as one JSON array, which no parameter limit restricts. */
function isAnyOf(
  column: 'entry.id' | 'receipt.entry_id',
  values: readonly string[],
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}
