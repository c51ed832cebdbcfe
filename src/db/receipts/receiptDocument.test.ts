import {
  buildLogo,
  buildProfile,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import {
  buildItem,
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { saveEntitlement } from '../entitlement/entitlement';
import { deleteEntries } from '../entries/deletion';
import { saveBusinessProfile } from '../profile/businessProfile';
import { getReceiptDocument } from './receiptDocument';

const now = new Date(TEST_NOW);
const PRO_UNTIL_MAY = { plan: 'pro', proExpiresAt: '2027-05-01T00:00Z' };
const afterExpiry = new Date('2027-06-01T00:00Z');
let database;

beforeEach(async () => {
  database = await createTestDatabase({ profile: {} });
});

test('a draft has the next number and the current profile', async () => {
  const entryId = await createDraftReceipt(database);
  await createIssuedReceipt(database);
  const business = buildProfile({ name: 'Mill Deli' });
  await saveBusinessProfile(database, business);

  expect(await getReceiptDocument(database, entryId, now)).toMatchObject({
    isDraft: true,
    number: 2,
    business,
  });
});

test('an issued receipt keeps its details, currency and logo after a profile edit', async () => {
  const logo = buildLogo();
  const business = buildProfile({
    addressText: '14 Mill Lane',
    contactLine: 'hello@example.com',
    logoId: logo.id,
  });
  await saveBusinessProfile(database, business, logo);
  const entryId = await createIssuedReceipt(database);

  await saveBusinessProfile(
    database,
    buildProfile({ name: 'Mill Deli', currency: 'EUR' }),
  );

  expect(await getReceiptDocument(database, entryId, now)).toMatchObject({
    business,
  });
});

test('line totals still match the amount after a currency change', async () => {
  const items = [buildItem({ quantityThousandths: 500, unitPriceMinor: 201 })];
  const entryId = await createDraftReceipt(database, { items });

  await saveBusinessProfile(database, buildProfile({ currency: 'JPY' }));

  expect(await getReceiptDocument(database, entryId, now)).toMatchObject({
    sale: { amountMinor: 101 },
    items: [{ totalMinor: 101 }],
  });
});

test('a deleted sale has no document', async () => {
  const entryId = await createIssuedReceipt(database);
  await deleteEntries(database, [entryId], now);

  expect(await getReceiptDocument(database, entryId, now)).toBeNull();
});

describe('app mark', () => {
  async function hasAppMark(entryId, instant) {
    return (await getReceiptDocument(database, entryId, instant)).hasAppMark;
  }

  test('is set on the free plan', async () => {
    expect(await hasAppMark(await createIssuedReceipt(database), now)).toBe(
      true,
    );
  });

  test('is cleared by an upgrade and does not return on expiry', async () => {
    const entryId = await createIssuedReceipt(database);
    await saveEntitlement(database, PRO_UNTIL_MAY, now);

    expect(await hasAppMark(entryId, afterExpiry)).toBe(false);
  });

  test('stays off a receipt issued on Pro after expiry', async () => {
    await saveEntitlement(database, PRO_UNTIL_MAY, now);

    expect(
      await hasAppMark(await createIssuedReceipt(database), afterExpiry),
    ).toBe(false);
  });

  test('follows the current plan on a draft', async () => {
    await saveEntitlement(database, PRO_UNTIL_MAY, now);
    const entryId = await createDraftReceipt(database);

    expect(await hasAppMark(entryId, now)).toBe(false);
    expect(await hasAppMark(entryId, afterExpiry)).toBe(true);
  });
});
