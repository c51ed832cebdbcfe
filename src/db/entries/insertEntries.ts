import { sql } from 'kysely';
import { v4 as createUuid } from 'uuid';
import type { EntryFields } from '../../domain/entry';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { toEntryColumns } from './entryRow';

type NewEntry = EntryFields & { id?: string };

const BATCH_SIZE = 1000;

/**
 * Inserts many entries in one transaction. An entry without an id gets one.
 * Awaits `onProgress` after each batch, with the fraction that is inserted.
 */
export function insertEntries(
  database: JournalDatabase,
  entries: readonly NewEntry[],
  now: Date,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<void> {
  const timestamp = now.toISOString();
  return runInTransaction(database, async transaction => {
    for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
      const rows = entries.slice(offset, offset + BATCH_SIZE).map(toRowValues);
      // One JSON parameter is cheaper to compile and bind than one per value.
      await sql`
        insert into entry (
          id, type, amount_minor, title, title_key, date, note, search_text,
          created_at, updated_at
        )
        select
          value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
          value ->> 5, value ->> 6, value ->> 7, ${timestamp}, ${timestamp}
        from json_each(${JSON.stringify(rows)})
      `.execute(transaction);
      await onProgress?.((offset + rows.length) / entries.length);
    }
  });
}

/** Returns the values of `entry` in the order of the insert's column list. */
function toRowValues(entry: NewEntry): unknown[] {
  const columns = toEntryColumns(entry);
  return [
    entry.id ?? createUuid(),
    columns.type,
    columns.amount_minor,
    columns.title,
    columns.title_key,
    columns.date,
    columns.note,
    columns.search_text,
  ];
}
