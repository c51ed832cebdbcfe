import type { DateRange } from '../../domain/localDate';
import type { JournalDatabase } from '../schema';
import { IS_NOT_DELETED } from './expressions';

/** Returns the dates of the oldest and newest entry, or null without entries. */
export async function getJournalDateSpan(
  database: JournalDatabase,
): Promise<DateRange | null> {
  const dates = database
    .selectFrom('entry')
    .select('entry.date')
    .where(IS_NOT_DELETED)
    .limit(1);
  const { start, end } = await database
    .selectNoFrom([
      dates.orderBy('entry.date', 'asc').as('start'),
      dates.orderBy('entry.date', 'desc').as('end'),
    ])
    .executeTakeFirstOrThrow();
  return start && end ? { start, end } : null;
}
