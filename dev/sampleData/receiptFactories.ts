import { issueReceipt } from '../../src/db/receipts/issueReceipt';
import { saveReceipt } from '../../src/db/receipts/saveReceipt';
import type { JournalDatabase } from '../../src/db/schema';
import { calculateLineTotal } from '../../src/domain/lineItems';
import { FREE_MONTHLY_RECEIPT_LIMIT } from '../../src/domain/receipt/quota';
import {
  type LineItem,
  type ReceiptFields,
  type ReceiptInput,
  sumLineTotals,
} from '../../src/domain/receipt/receipt';
import { buildEntry, TEST_NOW } from './factories';

export interface ReceiptOverrides extends Partial<ReceiptFields> {
  entryId?: string;
  sale?: Partial<ReceiptInput['sale']>;
}

export function buildItem({
  description = 'Sourdough loaf',
  quantityThousandths = 1000,
  unitPriceMinor = 450,
}: Partial<LineItem> = {}): LineItem {
  const amounts = { quantityThousandths, unitPriceMinor };
  return {
    description,
    ...amounts,
    totalMinor: calculateLineTotal(amounts, 2),
  };
}

export function buildReceiptInput({
  entryId,
  sale,
  customerName = null,
  showNote = false,
  items = [],
}: ReceiptOverrides = {}): ReceiptInput {
  const amount = items.length > 0 ? { amountMinor: sumLineTotals(items) } : {};
  return {
    entryId,
    sale: buildEntry({ ...amount, ...sale }),
    receipt: { customerName, showNote, items },
  };
}

/** Returns the id of the sale's entry. */
export function createDraftReceipt(
  database: JournalDatabase,
  overrides?: ReceiptOverrides,
): Promise<string> {
  return saveReceipt(
    database,
    buildReceiptInput(overrides),
    new Date(TEST_NOW),
  );
}

/** Returns the id of the sale's entry. */
export async function createIssuedReceipt(
  database: JournalDatabase,
  overrides?: ReceiptOverrides,
): Promise<string> {
  const entryId = await createDraftReceipt(database, overrides);
  const result = await issueReceipt(database, entryId, new Date(TEST_NOW));
  if (result !== 'issued') {
    throw new Error(`issueReceipt returned ${result}`);
  }
  return entryId;
}

export async function exhaustQuota(database: JournalDatabase): Promise<void> {
  for (let index = 0; index < FREE_MONTHLY_RECEIPT_LIMIT; index++) {
    await createIssuedReceipt(database);
  }
}
