import { issueReceipt } from '../../src/db/receipts/issueReceipt';
import { saveReceipt } from '../../src/db/receipts/saveReceipt';
import type { JournalDatabase } from '../../src/db/schema';
import type { EntryFields } from '../../src/domain/entry';
import { toLocalNoon } from '../../src/domain/localDate';
import type { LineItem } from '../../src/domain/receipt/receipt';
import { buildItem, buildReceiptInput } from './receiptFactories';

export interface ReceiptSeed extends Partial<Omit<EntryFields, 'type'>> {
  customerName?: string;
  /** Their sum is the default of `amountMinor`. */
  items?: readonly Omit<LineItem, 'totalMinor'>[];
  showNote?: boolean;
  /** Unless true, the receipt is issued on its date. */
  isDraft?: boolean;
}

export async function seedReceipt(
  database: JournalDatabase,
  seed: ReceiptSeed,
): Promise<void> {
  const { customerName, items = [], showNote, isDraft, ...sale } = seed;
  const input = buildReceiptInput({
    sale,
    customerName,
    showNote,
    items: items.map(buildItem),
  });
  const now = toLocalNoon(input.sale.date);

  const entryId = await saveReceipt(database, input, now);
  if (!isDraft && (await issueReceipt(database, entryId, now)) !== 'issued') {
    throw new Error(`The receipt dated ${input.sale.date} exceeds the quota`);
  }
}
