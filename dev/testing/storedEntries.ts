import { ENTRY_COLUMNS } from '../../src/db/entries/expressions';
import type { JournalDatabase } from '../../src/db/schema';

/** Returns every entry, deleted ones included, in the order of creation. */
export function listStoredEntries({ database }: { database: JournalDatabase }) {
  return database
    .selectFrom('entry')
    .select(ENTRY_COLUMNS)
    .orderBy('sequence_number')
    .execute();
}
