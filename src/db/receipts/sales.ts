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
    const entry = await getEntry(transaction, entryId);
    return entry?.type === 'in'
      ? { ...entry, receipt: await getReceipt(transaction, entryId) }
      : null;
  });
}

/** Like `getSale`, but rejects where that returns null. */
export async function requireSale(
  database: JournalDatabase,
  entryId: string,
): Promise<Sale> {
  const sale = await getSale(database, entryId);
  if (sale === null) {
    throw new Error(`Entry ${entryId} is missing, deleted or money out`);
  }
  return sale;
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
