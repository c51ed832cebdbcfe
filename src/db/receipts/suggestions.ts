import { sql } from 'kysely';
import type {
  ItemSuggestion,
  Suggestion,
} from '../../domain/receipt/suggestions';
import { IS_NOT_DELETED } from '../entries/expressions';
import type { JournalDatabase } from '../schema';

/** Bounds both queries, so their time does not grow with the journal. */
const RECENT_RECEIPT_COUNT = 1000;

/** In SQLite, `cross join` keeps the left table as the outer loop. */
const RECENT_RECEIPTS = sql`(
  select receipt.rowid as creation_order, receipt.id, receipt.customer_name
  from receipt
  cross join entry on entry.id = receipt.entry_id
  where ${IS_NOT_DELETED}
  order by receipt.rowid desc
  limit ${RECENT_RECEIPT_COUNT}
)`;

/** Returns the customers of recent receipts, newest first. */
export async function listRecentCustomers(
  database: JournalDatabase,
): Promise<Suggestion[]> {
  const { rows } = await sql<Suggestion>`
    select customer_name as text
    from ${RECENT_RECEIPTS}
    where customer_name is not null
    group by customer_name
    order by max(creation_order) desc
  `.execute(database);
  return rows;
}

/** Returns the items of recent receipts with their last price, newest first. */
export async function listRecentItems(
  database: JournalDatabase,
): Promise<ItemSuggestion[]> {
  // SQLite reads the bare price column from the row that has the maximum.
  const { rows } = await sql<ItemSuggestion>`
    select description as text, unit_price_minor as unitPriceMinor
    from ${RECENT_RECEIPTS} as recent_receipt
    cross join line_item on line_item.receipt_id = recent_receipt.id
    group by description
    order by max(creation_order) desc, line_index
  `.execute(database);
  return rows;
}
