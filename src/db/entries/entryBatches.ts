import type { Entry } from '../../domain/entry';
import type { DateRange, LocalDate } from '../../domain/localDate';
import type { JournalDatabase } from '../schema';
import { ENTRY_COLUMNS, IS_NOT_DELETED } from './expressions';

interface Cursor {
  date: LocalDate;
  sequenceNumber: number;
}

const BATCH_SIZE = 1000;

/** Passes the entries of `range` to `visitBatch`, oldest first. */
export async function visitEntryBatches(
  database: JournalDatabase,
  range: DateRange,
  visitBatch: (entries: Entry[]) => Promise<void>,
): Promise<void> {
  let cursor: Cursor | undefined = { date: range.start, sequenceNumber: 0 };
  while (cursor && cursor.date <= range.end) {
    const entries = await listEntriesAfter(database, cursor, range.end);
    if (entries.length > 0) {
      await visitBatch(entries);
    }
    cursor = entries.length === BATCH_SIZE ? entries.at(-1) : undefined;
  }
}

/**
 * A row-value comparison that includes the rowid seeks by date only, and would
 * scan a date's earlier entries again for each batch. The union seeks by both.
 */
function listEntriesAfter(
  database: JournalDatabase,
  cursor: Cursor,
  endDate: LocalDate,
): Promise<(Entry & Cursor)[]> {
  const entries = database
    .selectFrom('entry')
    .select([...ENTRY_COLUMNS, 'entry.sequence_number as sequenceNumber'])
    .where(IS_NOT_DELETED);
  return entries
    .where('entry.date', '=', cursor.date)
    .where('entry.sequence_number', '>', cursor.sequenceNumber)
    .unionAll(
      entries
        .where('entry.date', '>', cursor.date)
        .where('entry.date', '<=', endDate),
    )
    .orderBy('date')
    .orderBy('sequenceNumber')
    .limit(BATCH_SIZE)
    .execute();
}
