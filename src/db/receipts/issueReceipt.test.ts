import { TEST_NOW, TEST_TODAY } from '../../../dev/sampleData/factories';
import {
  buildItem,
  createDraftReceipt,
  createIssuedReceipt,
  exhaustQuota,
} from '../../../dev/sampleData/receiptFactories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { formatReceiptNumber } from '../../domain/receiptNumber';
import { saveEntitlement } from '../entitlement/entitlement';
import { deleteEntries, undoDeletion } from '../entries/deletion';
import { issueReceipt } from './issueReceipt';
import { getRemainingQuota } from './quota';
import { getSale } from './sales';

const now = new Date(TEST_NOW);
const PRO_UNTIL_MARCH_30 = { plan: 'pro', proExpiresAt: '2027-03-30T00:00Z' };
let database;

beforeEach(async () => {
  database = await createTestDatabase({ profile: {} });
});

async function getReceiptNumber(entryId) {
  const { number } = (await getSale(database, entryId)).receipt;
  return number && formatReceiptNumber(number);
}

describe('numbering', () => {
  test('follows the order of issuing, not of drafting', async () => {
    const olderDraftId = await createDraftReceipt(database);
    await createIssuedReceipt(database);

    await issueReceipt(database, olderDraftId, now);

    expect(await getReceiptNumber(olderDraftId)).toBe('R-0002');
  });

  test('does not reuse the number of a purged receipt', async () => {
    await saveEntitlement(database, PRO_UNTIL_MARCH_30, now);
    await createIssuedReceipt(database);
    await createIssuedReceipt(database);
    const thirdId = await createIssuedReceipt(database);
    await database.deleteFrom('entry').where('id', '=', thirdId).execute();

    expect(await getReceiptNumber(await createIssuedReceipt(database))).toBe(
      'R-0004',
    );
  });

  test('continues from 9999 to R-10000', async () => {
    await database
      .updateTable('receipt_counter')
      .set({ last_number: 9999 })
      .execute();

    expect(await getReceiptNumber(await createIssuedReceipt(database))).toBe(
      'R-10000',
    );
  });

  test('adds the number to the search text', async () => {
    await createIssuedReceipt(database);

    const rows = await database
      .selectFrom('entry')
      .select('search_text')
      .execute();
    expect(rows).toEqual([{ search_text: 'bread\nr-0001' }]);
  });
});

describe('quota', () => {
  test('refuses a fourth free receipt and keeps its draft', async () => {
    await exhaustQuota(database);
    const entryId = await createDraftReceipt(database);

    expect(await issueReceipt(database, entryId, now)).toBe('quotaExceeded');
    expect(await getReceiptNumber(entryId)).toBeNull();
  });

  test('admits only three of four concurrent drafts', async () => {
    const entryIds = await Promise.all(
      [1, 2, 3, 4].map(() => createDraftReceipt(database)),
    );

    const results = await Promise.all(
      entryIds.map(id => issueReceipt(database, id, now)),
    );

    expect(results).toEqual(['issued', 'issued', 'issued', 'quotaExceeded']);
  });

  test('counts a receipt once however often it is issued', async () => {
    const entryId = await createIssuedReceipt(database);

    await issueReceipt(database, entryId, now);

    expect(await getRemainingQuota(database, TEST_TODAY)).toBe(2);
    expect(await getReceiptNumber(entryId)).toBe('R-0001');
  });

  test('starts again in the next month', async () => {
    await exhaustQuota(database);
    const entryId = await createDraftReceipt(database);

    expect(
      await issueReceipt(database, entryId, new Date('2027-04-01T00:00')),
    ).toBe('issued');
  });

  test('counts 2027-01-31T23:30Z in February in Tokyo', async () => {
    setTimeZone('Asia/Tokyo');
    const entryId = await createDraftReceipt(database);

    await issueReceipt(database, entryId, new Date('2027-01-31T23:30Z'));

    expect(await getRemainingQuota(database, '2027-01-31')).toBe(3);
    expect(await getRemainingQuota(database, '2027-02-01')).toBe(2);
  });

  test('is not refunded by a deletion', async () => {
    await deleteEntries(database, [await createIssuedReceipt(database)], now);

    expect(await getRemainingQuota(database, TEST_TODAY)).toBe(2);
  });

  test('is not used on Pro', async () => {
    await saveEntitlement(database, PRO_UNTIL_MARCH_30, now);

    await createIssuedReceipt(database);

    expect(await getRemainingQuota(database, TEST_TODAY)).toBe(3);
  });

  test.each([
    ['2027-03-29T23:59Z', 'issued'],
    ['2027-03-30T00:00Z', 'quotaExceeded'],
  ])(
    'with Pro until 30 March, a fourth receipt at %s is %s',
    async (instant, expectedResult) => {
      await exhaustQuota(database);
      await saveEntitlement(database, PRO_UNTIL_MARCH_30, now);
      const entryId = await createDraftReceipt(database);

      expect(await issueReceipt(database, entryId, new Date(instant))).toBe(
        expectedResult,
      );
    },
  );
});

test('Undo restores R-0003 with the same items and quota', async () => {
  const items = [buildItem(), buildItem({ description: 'Bun' })];
  await createIssuedReceipt(database);
  await createIssuedReceipt(database);
  const entryId = await createIssuedReceipt(database, { items });
  const { deletionId } = await deleteEntries(database, [entryId], now);

  await undoDeletion(database, deletionId);

  expect((await getSale(database, entryId)).receipt).toMatchObject({
    number: 3,
    items,
  });
  expect(await getRemainingQuota(database, TEST_TODAY)).toBe(0);
});
