import {
  buildEntries,
  TEST_NOW,
  TEST_TODAY,
} from '../../../dev/sampleData/factories';
import {
  buildItem,
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { getRemainingQuota } from '../receipts/quota';
import { getReceiptDocument } from '../receipts/receiptDocument';
import { countReceipts, deleteEntries, undoDeletion } from './deletion';
import { listFilteredEntryIds } from './filteredEntries';

const NOW = new Date(TEST_NOW);
const ENTRIES = [{ id: 'a' }, { id: 'b' }];

test('undo after deleting A and then B restores only B', async () => {
  const database = await createTestDatabase({ entries: ENTRIES });
  await deleteEntries(database, ['a'], NOW);
  const { deletionId } = await deleteEntries(database, ['b'], NOW);

  await undoDeletion(database, deletionId);

  expect(await listFilteredEntryIds(database, {})).toEqual(['b']);
});

test('a deletion excludes entries that are already deleted', async () => {
  const database = await createTestDatabase({ entries: ENTRIES });
  await deleteEntries(database, ['a'], NOW);

  const { entryCount } = await deleteEntries(database, ['a', 'b'], NOW);

  expect(entryCount).toBe(1);
});

test("deletes more ids than SQLite's parameter limit", async () => {
  const database = await createTestDatabase({ entries: buildEntries(33_000) });
  const entryIds = await listFilteredEntryIds(database, {});

  const { entryCount } = await deleteEntries(database, entryIds, NOW);

  expect(entryCount).toBe(33_000);
});

test('undo restores an issued receipt unchanged and uses no quota', async () => {
  const database = await createTestDatabase({ profile: {} });
  const entryId = await createIssuedReceipt(database, {
    items: [buildItem(), buildItem({ description: 'Rye' })],
  });
  const originalDocument = await getReceiptDocument(database, entryId, NOW);
  const { deletionId } = await deleteEntries(database, [entryId], NOW);

  await undoDeletion(database, deletionId);

  expect(await getReceiptDocument(database, entryId, NOW)).toEqual(
    originalDocument,
  );
  expect(await getRemainingQuota(database, TEST_TODAY)).toBe(2);
});

test('countReceipts counts only the receipts of the given entries', async () => {
  const database = await createTestDatabase({ profile: {}, entries: ENTRIES });
  const entryId = await createDraftReceipt(database);
  await createDraftReceipt(database);

  expect(await countReceipts(database, ['a', entryId])).toBe(1);
});
