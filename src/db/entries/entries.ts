import { v4 as createUuid } from 'uuid';
import type { Entry, EntryFields, EntryWithReceipt } from '../../domain/entry';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import {
  createSearchText,
  type SearchableReceipt,
  toEntryColumns,
} from './entryRow';
import { ENTRY_COLUMNS, IS_NOT_DELETED } from './expressions';
import { recordTitleUse } from './recentTitles';

/** Returns null if the entry is missing or deleted. */
export async function getEntry(
  database: JournalDatabase,
  id: string,
): Promise<EntryWithReceipt | null> {
  const row = await database
    .selectFrom('entry')
    .leftJoin('receipt', 'receipt.entry_id', 'entry.id')
    .select(ENTRY_COLUMNS)
    .select(({ exists, selectFrom }) => [
      'receipt.id as receiptId',
      'receipt.number',
      'receipt.customer_name as customerName',
      exists(
        selectFrom('line_item')
          .select('line_item.receipt_id')
          .whereRef('line_item.receipt_id', '=', 'receipt.id'),
      ).as('hasLineItems'),
    ])
    .where('entry.id', '=', id)
    .where(IS_NOT_DELETED)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { receiptId, number, customerName, hasLineItems, ...entry } = row;
  const receipt = { number, customerName, hasLineItems: Boolean(hasLineItems) };
  return { ...entry, receipt: receiptId === null ? null : receipt };
}

/** `receipt` only goes into the search text. The caller stores it. */
export function createEntry(
  database: JournalDatabase,
  fields: EntryFields,
  now: Date,
  receipt: SearchableReceipt | null = null,
): Promise<Entry> {
  return runInTransaction(database, async transaction => {
    const id = createUuid();
    const timestamp = now.toISOString();
    await transaction
      .insertInto('entry')
      .values({
        ...toEntryColumns(fields, receipt),
        id,
        created_at: timestamp,
        updated_at: timestamp,
      })
      .execute();
    await recordTitleUse(transaction, fields, now);
    return { ...fields, id };
  });
}

/**
 * Stores `entry` and rebuilds its search text from its current receipt. A
 * change to money out deletes the receipt.
 */
export function updateEntry(
  database: JournalDatabase,
  entry: Entry,
  now: Date,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    if (entry.type === 'out') {
      await transaction
        .deleteFrom('receipt')
        .where('entry_id', '=', entry.id)
        .execute();
    }
    const storedEntry = await getEntry(transaction, entry.id);
    if (storedEntry === null) {
      throw new Error(`Entry ${entry.id} is missing or deleted`);
    }
    await transaction
      .updateTable('entry')
      .set({
        ...toEntryColumns(entry, storedEntry.receipt),
        updated_at: now.toISOString(),
      })
      .where('id', '=', entry.id)
      .execute();
    if (entry.title !== storedEntry.title || entry.type !== storedEntry.type) {
      await recordTitleUse(transaction, entry, now);
    }
  });
}

/** Rebuilds the search text of `entry` after a change to its `receipt`. */
export async function updateSearchText(
  database: JournalDatabase,
  entry: Entry,
  receipt: SearchableReceipt | null,
  now: Date,
): Promise<void> {
  await database
    .updateTable('entry')
    .set({
      search_text: createSearchText(entry, receipt),
      updated_at: now.toISOString(),
    })
    .where('id', '=', entry.id)
    .execute();
}
