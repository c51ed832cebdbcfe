import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { EntryPresence } from '../../domain/figures/displayedPeriod';
import {
  type DateRange,
  getMonthRange,
  getYearRange,
  type LocalDate,
  SUPPORTED_DATE_RANGE,
} from '../../domain/localDate';
import { IS_NOT_DELETED, isDateInRange } from '../entries/expressions';
import type { JournalDatabase } from '../schema';

export async function getEntryPresence(
  database: JournalDatabase,
  today: LocalDate,
): Promise<EntryPresence> {
  const row = await database
    .selectNoFrom([
      hasEntryInRange(SUPPORTED_DATE_RANGE).as('inJournal'),
      hasEntryInRange(getYearRange(today)).as('inYear'),
      hasEntryInRange(getMonthRange(today)).as('inMonth'),
    ])
    .executeTakeFirstOrThrow();
  return {
    hasEntries: Boolean(row.inJournal),
    hasEntriesThisYear: Boolean(row.inYear),
    hasEntriesThisMonth: Boolean(row.inMonth),
  };
}

function hasEntryInRange(range: DateRange): RawBuilder<SqlBool> {
  return sql`exists (select 1 from entry where ${IS_NOT_DELETED} and ${isDateInRange(range)})`;
}
