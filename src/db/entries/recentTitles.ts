import { sql } from 'kysely';
import type { EntryFields, EntryType, RecentTitle } from '../../domain/entry';
import { createTitleKey } from '../../domain/searchText';
import type { JournalDatabase } from '../schema';

const RECENT_TITLE_COUNT = 8;

export async function recordTitleUse(
  database: JournalDatabase,
  { type, title }: Pick<EntryFields, 'type' | 'title'>,
  now: Date,
): Promise<void> {
  await sql`
    insert into recent_title (type, title_key, use_order, use_count, last_used_at)
    values (
      ${type},
      ${createTitleKey(title)},
      (select coalesce(max(use_order), 0) + 1 from recent_title),
      1,
      ${now.toISOString()}
    )
    on conflict (type, title_key) do update set
      use_order = excluded.use_order,
      use_count = use_count + 1,
      last_used_at = excluded.last_used_at
  `.execute(database);
}

/**
 * Returns the most recently used titles, of both types unless `type` is given.
 * Spelling and amount come from each title's newest entry, so a title whose
 * entries were all deleted or renamed is left out.
 */
export async function listRecentTitles(
  database: JournalDatabase,
  type?: EntryType,
): Promise<RecentTitle[]> {
  const { rows } = await sql<RecentTitle>`
    select entry.type, entry.title, entry.amount_minor as amountMinor
    from recent_title
    cross join entry on entry.sequence_number = (
      select candidate.sequence_number
      from entry as candidate
      where candidate.deleted = 0
        and candidate.title_key = recent_title.title_key
        and candidate.type = recent_title.type
      order by candidate.date desc, candidate.sequence_number desc
      limit 1
    )
    where recent_title.type = coalesce(${type ?? null}, recent_title.type)
    order by recent_title.use_order desc
    limit ${RECENT_TITLE_COUNT}
  `.execute(database);
  return rows;
}
