import { issueReceipt } from '../../src/db/receipts/issueReceipt';
import { saveReceipt } from '../../src/db/receipts/saveReceipt';
import type { JournalDatabase } from '../../src/db/schema';
import type { EntryFields } from '../../src/domain/entry';
import { calculateLineTotal } from '../../src/domain/lineItems';
import { toLocalNoon } from '../../src/domain/localDate';
import { type LineItem, sumLineTotals } from '../../src/domain/receipt/receipt';
import { buildEntry } from './factories';

const FRACTION_DIGIT_COUNT = 2;

export interface ReceiptSeed extends Partial<Omit<EntryFields, 'type'>> {
  customerName?: string;
  /** If there are any, their sum replaces `amountMinor`. */
  items?: readonly Omit<LineItem, 'totalMinor'>[];
  showNote?: boolean;
  /** Unless true, the receipt is issued on its date. */
  isDraft?: boolean;
}

export async function seedReceipt(
  database: JournalDatabase,
  seed: ReceiptSeed,
): Promise<void> {
  const {
    customerName = null,
    items: seedItems = [],
    showNote = false,
    isDraft = false,
    ...saleFields
  } = seed;
  const items = seedItems.map(item => ({
    ...item,
    totalMinor: calculateLineTotal(item, FRACTION_DIGIT_COUNT),
  }));
  const sale = buildEntry(saleFields);
  if (items.length > 0) {
    sale.amountMinor = sumLineTotals(items);
  }
  const now = toLocalNoon(sale.date);
  const receipt = { customerName, showNote, items };

  const entryId = await saveReceipt(database, { sale, receipt }, now);
  if (!isDraft && (await issueReceipt(database, entryId, now)) !== 'issued') {
    throw new Error(`The receipt dated ${sale.date} exceeds the free quota`);
  }
}
