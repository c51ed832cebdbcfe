import type { DateRange } from '../../domain/localDate';
import type { Totals } from '../../domain/totals';
import {
  IS_NOT_DELETED,
  isDateInRange,
  parseTotalsRow,
  TOTALS_COLUMNS,
} from '../entries/expressions';
import type { JournalDatabase } from '../schema';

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

export async function getRangeTotals(
  database: JournalDatabase,
  range: DateRange,
): Promise<Totals> {
  const row = await database
    .selectFrom('entry')
    .select(TOTALS_COLUMNS)
    .where(IS_NOT_DELETED)
    .where(isDateInRange(range))
    .executeTakeFirstOrThrow();
  return parseTotalsRow(row);
}
