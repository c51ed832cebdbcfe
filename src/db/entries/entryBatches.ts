import { sql, type SqlBool } from 'kysely';
import type { Entry } from '../../domain/entry';
import type { DateRange } from '../../domain/localDate';
import type { JournalDatabase } from '../schema';
import { ENTRY_COLUMNS, IS_NOT_DELETED } from './expressions';

const BATCH_SIZE = 1000;

/** Passes the entries of `range` to `visitBatch`, oldest first. */
export async function visitEntryBatches(
  database: JournalDatabase,
  range: DateRange,
  visitBatch: (entries: Entry[]) => Promise<void>,
): Promise<void> {
  let cursor = { date: range.start, sequenceNumber: 0 };
  for (;;) {
    const rows = await database
      .selectFrom('entry')
      .select([...ENTRY_COLUMNS, 'entry.sequence_number as sequenceNumber'])
      .where(IS_NOT_DELETED)
      .where(
        sql<SqlBool>`(entry.date, entry.sequence_number) > (${cursor.date}, ${cursor.sequenceNumber})`,
      )
      .where('entry.date', '<=', range.end)
      .orderBy('entry.date')
      .orderBy('entry.sequence_number')
      .limit(BATCH_SIZE)
      .execute();
    const lastRow = rows.at(-1);
    if (lastRow === undefined) {
      return;
    }
    await visitBatch(rows);
    cursor = lastRow;
  }
}
