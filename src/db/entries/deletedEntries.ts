import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type {
  DeletedEntry,
  DeletedEntryFilter,
} from '../../domain/activity/deletedEntry';
import type { PageRequest } from '../../domain/activity/pageRequest';
import { deleteUnusedLogos } from '../profile/logos';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { ENTRY_COLUMNS, IS_DELETED, IS_NOT_DELETED } from './expressions';

/** Returns one page of the deleted entries, most recently deleted first. */
export function listDeletedEntries(
  database: JournalDatabase,
  {
    after,
    limit,
  }: PageRequest<Pick<DeletedEntry, 'deletedAt' | 'sequenceNumber'>>,
): Promise<DeletedEntry[]> {
  const allRows = database
    .selectFrom('entry')
    .select([
      ...ENTRY_COLUMNS,
      'entry.sequence_number as sequenceNumber',
      'entry.deletion_id as deletionId',
      'entry.deleted_at as deletedAt',
    ])
    .$narrowType<{ deletionId: string; deletedAt: string }>()
    .where(IS_DELETED);
  // A row-value comparison would seek by `deleted_at` alone, which all entries
  // of one deletion share.
  const query =
    after === null
      ? allRows
      : allRows
          .where('entry.deleted_at', '=', after.deletedAt)
          .where('entry.sequence_number', '<', after.sequenceNumber)
          .unionAll(allRows.where('entry.deleted_at', '<', after.deletedAt));
  return query
    .orderBy('deletedAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}

export async function countDeletedEntries(
  database: JournalDatabase,
  filter: DeletedEntryFilter,
): Promise<number> {
  const { entryCount } = await database
    .selectFrom('entry')
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .where(toCondition(filter))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Restores the entries that match `filter`, and returns their count. */
export async function restoreDeletedEntries(
  database: JournalDatabase,
  filter: DeletedEntryFilter,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('entry')
    .set({ deleted: 0, deletion_id: null, deleted_at: null })
    .where(toCondition(filter))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

/**
 * Permanently deletes the entries, with their receipts and line items (by
 * cascade) and the recent titles and logos that nothing else uses.
 */
export function purgeDeletedEntries(
  database: JournalDatabase,
  filter: DeletedEntryFilter,
): Promise<{ entryCount: number; deletedLogoIds: string[] }> {
  return runInTransaction(database, async transaction => {
    const entryCount = await countDeletedEntries(transaction, filter);
    if (entryCount === 0) {
      return { entryCount, deletedLogoIds: [] };
    }
    await transaction.deleteFrom('entry').where(toCondition(filter)).execute();
    await deleteUnusedRecentTitles(transaction);
    return { entryCount, deletedLogoIds: await deleteUnusedLogos(transaction) };
  });
}

/** Keeps the title of a deleted entry, which can still be restored. */
async function deleteUnusedRecentTitles(
  database: JournalDatabase,
): Promise<void> {
  await sql`
    delete from recent_title
    where (type, title_key) in (
      select type, title_key from recent_title as candidate
      where not exists (
        select 1 from entry
        where ${IS_NOT_DELETED}
          and entry.title_key = candidate.title_key
          and entry.type = candidate.type
      )
      except
      select type, title_key from entry where ${IS_DELETED}
    )
  `.execute(database);
}

function toCondition(filter: DeletedEntryFilter): RawBuilder<SqlBool> {
  switch (filter.kind) {
    case 'all':
      return IS_DELETED;
    case 'entry':
      return sql`${IS_DELETED} and entry.id = ${filter.entryId}`;
    case 'deletion':
      return sql`${IS_DELETED} and entry.deletion_id = ${filter.deletionId}`;
    case 'expired':
      return sql`${IS_DELETED} and entry.deleted_at <= ${filter.cutoff.toISOString()}`;
  }
}
