import type { EntryWithReceipt } from '../../domain/entry';
import type { Sale } from '../../domain/receipt/receipt';
import { getEntry } from '../entries/entries';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';

/** Returns null if the entry is missing, deleted or money out. */
export function getSale(
  database: JournalDatabase,
  entryId: string,
): Promise<Sale | null> {
  return runInTransaction(database, async transaction => {
    const entry = await getSaleEntry(transaction, entryId);
    return (
      entry && { ...entry, receipt: await getReceipt(transaction, entryId) }
    );
  });
}

/** Rejects if the entry is missing, deleted or money out. */
export async function requireSaleEntry(
  database: JournalDatabase,
  entryId: string,
): Promise<EntryWithReceipt> {
  const entry = await getSaleEntry(database, entryId);
  if (entry === null) {
    throw new Error(`Entry ${entryId} is missing, deleted or money out`);
  }
  return entry;
}

async function getSaleEntry(
  database: JournalDatabase,
  entryId: string,
): Promise<EntryWithReceipt | null> {
  const entry = await getEntry(database, entryId);
  return entry?.type === 'in' ? entry : null;
}

async function getReceipt(
  database: JournalDatabase,
  entryId: string,
): Promise<Sale['receipt']> {
  const row = await database
    .selectFrom('receipt')
    .select(['id', 'number', 'customer_name', 'show_note'])
    .where('entry_id', '=', entryId)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const items = await database
    .selectFrom('line_item')
    .select([
      'description',
      'quantity_thousandths as quantityThousandths',
      'unit_price_minor as unitPriceMinor',
      'total_minor as totalMinor',
    ])
    .where('receipt_id', '=', row.id)
    .orderBy('line_index')
    .execute();
  return {
    number: row.number,
    customerName: row.customer_name,
    showNote: row.show_note === 1,
    items,
  };
}
