import type { DateRange } from '../../domain/localDate';
import type { DailyTotals } from '../../domain/totals';
import {
  IS_NOT_DELETED,
  isDateInRange,
  parseTotalsRow,
  TOTALS_COLUMNS,
} from '../entries/expressions';
import type { JournalDatabase } from '../schema';

/** Returns the totals of each date in `range` that has entries, oldest first. */
export async function listDailyTotals(
  database: JournalDatabase,
  range: DateRange,
): Promise<DailyTotals[]> {
  const rows = await database
    .selectFrom('entry')
    .select(['entry.date', ...TOTALS_COLUMNS])
    .where(IS_NOT_DELETED)
    .where(isDateInRange(range))
    .groupBy('entry.date')
    .orderBy('entry.date')
    .execute();
  return rows.map(row => ({ date: row.date, ...parseTotalsRow(row) }));
}
