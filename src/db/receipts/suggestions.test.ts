import { TEST_NOW } from '../../../dev/sampleData/factories';
import {
  buildItem,
  createDraftReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { deleteEntries } from '../entries/deletion';
import { listRecentCustomers, listRecentItems } from './suggestions';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('lists each customer once, newest first', async () => {
  for (const customerName of ['Mill Deli', 'Corner Café', null, 'Mill Deli']) {
    await createDraftReceipt(database, { customerName });
  }

  expect(await listRecentCustomers(database)).toEqual([
    { text: 'Mill Deli' },
    { text: 'Corner Café' },
  ]);
});

test('lists each item once, with the price on its newest receipt', async () => {
  for (const unitPriceMinor of [400, 600, 500]) {
    await createDraftReceipt(database, {
      items: [buildItem({ description: 'Rye', unitPriceMinor })],
    });
  }

  expect(await listRecentItems(database)).toEqual([
    { text: 'Rye', unitPriceMinor: 500 },
  ]);
});

test('omits the receipts of deleted sales', async () => {
  const entryId = await createDraftReceipt(database, {
    customerName: 'Mill Deli',
    items: [buildItem()],
  });

  await deleteEntries(database, [entryId], new Date(TEST_NOW));

  expect(await listRecentCustomers(database)).toEqual([]);
  expect(await listRecentItems(database)).toEqual([]);
});

test('reads entries and line items through indexes', async () => {
  const plan = await getQueryPlan(database, listRecentItems);

  expect(plan).toMatch(/SEARCH entry USING/);
  expect(plan).toMatch(/SEARCH line_item USING/);
});
