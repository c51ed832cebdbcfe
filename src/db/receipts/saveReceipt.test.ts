import {
  buildEntry,
  buildProfile,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import {
  buildItem,
  createDraftReceipt,
  createIssuedReceipt,
  exhaustQuota,
} from '../../../dev/sampleData/receiptFactories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createEntry } from '../entries/entries';
import { saveBusinessProfile } from '../profile/businessProfile';
import { getReceiptDocument } from './receiptDocument';
import { getSale } from './sales';

const now = new Date(TEST_NOW);
let database;

beforeEach(async () => {
  database = await createTestDatabase({ profile: {} });
});

test('stores a new sale with a draft receipt and its items in order', async () => {
  const items = [
    buildItem({ description: 'Rye' }),
    buildItem({ description: 'Bun' }),
  ];

  const entryId = await createDraftReceipt(database, {
    customerName: 'Corner Café',
    items,
  });

  expect(await getSale(database, entryId)).toMatchObject({
    type: 'in',
    amountMinor: 900,
    receipt: { number: null, customerName: 'Corner Café', items },
  });
});

test('a second save replaces the items and the amount', async () => {
  const entryId = await createDraftReceipt(database, {
    items: [buildItem(), buildItem()],
  });
  const items = [buildItem({ unitPriceMinor: 200 })];

  await createDraftReceipt(database, { entryId, items });

  expect(await getSale(database, entryId)).toMatchObject({
    amountMinor: 200,
    receipt: { items },
  });
});

test('adds the customer to the search text of a new entry', async () => {
  await createDraftReceipt(database, { customerName: 'Corner Café' });

  const rows = await database
    .selectFrom('entry')
    .select('search_text')
    .execute();
  expect(rows).toEqual([{ search_text: 'bread\ncorner cafe' }]);
});

test('logs the sale when the quota is exhausted', async () => {
  await exhaustQuota(database);

  const entryId = await createDraftReceipt(database);

  expect(await getSale(database, entryId)).not.toBeNull();
});

test('an issued receipt keeps its number and takes the current business details', async () => {
  const entryId = await createIssuedReceipt(database);
  const business = buildProfile({ name: 'Mill Deli' });
  await saveBusinessProfile(database, business);

  await createDraftReceipt(database, { entryId });

  expect(await getReceiptDocument(database, entryId, now)).toMatchObject({
    isDraft: false,
    number: 1,
    business,
  });
});

test('rejects an amount that differs from the sum of the items', async () => {
  const overrides = { items: [buildItem()], sale: { amountMinor: 1 } };

  await expect(createDraftReceipt(database, overrides)).rejects.toThrow(
    'differs from the sum',
  );
});

test('rejects a money-out entry', async () => {
  const cost = await createEntry(database, buildEntry({ type: 'out' }), now);

  await expect(
    createDraftReceipt(database, { entryId: cost.id }),
  ).rejects.toThrow('money out');
});
