import type { Insertable } from 'kysely';
import { v4 as createUuid } from 'uuid';
import type { Entry, EntryFields } from '../../domain/entry';
import {
  type LineItem,
  type ReceiptFields,
  type ReceiptInput,
  sumLineTotals,
} from '../../domain/receipt/receipt';
import { createEntry, updateEntry } from '../entries/entries';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { copyBusinessDetails } from './issueDetails';
import { requireSaleEntry } from './sales';
import type { ReceiptTables } from './tables';

/**
 * Stores a sale with its receipt, and returns the entry's id. A new receipt is a
 * draft. An issued one keeps its number and takes the current business details.
 */
export function saveReceipt(
  database: JournalDatabase,
  { entryId, sale, receipt }: ReceiptInput,
  now: Date,
): Promise<string> {
  return runInTransaction(database, async transaction => {
    assertAmountMatchesItems(sale.amountMinor, receipt.items);
    const fields: EntryFields = { ...sale, type: 'in' };
    if (entryId === undefined) {
      return createSale(transaction, fields, receipt, now);
    }
    await updateSale(transaction, { ...fields, id: entryId }, receipt, now);
    return entryId;
  });
}

async function createSale(
  database: JournalDatabase,
  fields: EntryFields,
  receipt: ReceiptFields,
  now: Date,
): Promise<string> {
  const draft = { ...receipt, number: null };
  const entry = await createEntry(database, fields, now, draft);
  const row = createDraftRow(entry.id, receipt);
  await database.insertInto('receipt').values(row).execute();
  await insertLineItems(database, row.id, receipt.items);
  return entry.id;
}

async function updateSale(
  database: JournalDatabase,
  entry: Entry,
  receipt: ReceiptFields,
  now: Date,
): Promise<void> {
  await requireSaleEntry(database, entry.id);
  const storedReceipt = await upsertReceipt(database, entry.id, receipt);
  await database
    .deleteFrom('line_item')
    .where('receipt_id', '=', storedReceipt.id)
    .execute();
  await insertLineItems(database, storedReceipt.id, receipt.items);
  if (storedReceipt.status === 'issued') {
    await copyBusinessDetails(database, entry.id);
  }
  await updateEntry(database, entry, now);
}

function assertAmountMatchesItems(
  amountMinor: number,
  items: readonly LineItem[],
): void {
  if (items.length > 0 && amountMinor !== sumLineTotals(items)) {
    throw new Error('sale.amountMinor differs from the sum of receipt.items');
  }
}

function createDraftRow(
  entryId: string,
  { customerName, showNote }: ReceiptFields,
): Insertable<ReceiptTables['receipt']> {
  return {
    id: createUuid(),
    entry_id: entryId,
    status: 'draft',
    customer_name: customerName,
    show_note: showNote ? 1 : 0,
    watermark: 0,
  };
}

function upsertReceipt(
  database: JournalDatabase,
  entryId: string,
  receipt: ReceiptFields,
): Promise<{ id: string; status: 'draft' | 'issued' }> {
  const row = createDraftRow(entryId, receipt);
  const changes = {
    customer_name: row.customer_name,
    show_note: row.show_note,
  };
  return database
    .insertInto('receipt')
    .values(row)
    .onConflict(conflict => conflict.column('entry_id').doUpdateSet(changes))
    .returning(['id', 'status'])
    .executeTakeFirstOrThrow();
}

async function insertLineItems(
  database: JournalDatabase,
  receiptId: string,
  items: readonly LineItem[],
): Promise<void> {
  const rows = items.map((item, index) => ({
    id: createUuid(),
    receipt_id: receiptId,
    line_index: index,
    description: item.description,
    quantity_thousandths: item.quantityThousandths,
    unit_price_minor: item.unitPriceMinor,
    total_minor: item.totalMinor,
  }));
  if (rows.length > 0) {
    await database.insertInto('line_item').values(rows).execute();
  }
}
