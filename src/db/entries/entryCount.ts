import { sql } from 'kysely';
import type { EntryType } from '../../domain/entry';
import type { JournalDatabase } from '../schema';
import { IS_NOT_DELETED } from './expressions';

/** Stops reading at `minCount` entries, unlike a count of them all. */
export async function hasEntries(
  database: JournalDatabase,
  { minCount = 1, type }: { minCount?: number; type?: EntryType } = {},
): Promise<boolean> {
  let query = database
    .selectFrom('entry')
    .select(sql.lit(1).as('found'))
    .where(IS_NOT_DELETED);
  if (type !== undefined) {
    query = query.where('type', '=', type);
  }
  const row = await query
    .limit(1)
    .offset(minCount - 1)
    .executeTakeFirst();
  return row !== undefined;
}
