import { TEST_NOW } from '../../../dev/sampleData/factories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import {
  findUnreportedEntitlement,
  markEntitlementReported,
  saveEntitlement,
} from './entitlement';

const NOW = new Date(TEST_NOW);
const PRO = { plan: 'pro', proExpiresAt: '2027-04-24T09:41:00.000Z' };

async function createProDatabase() {
  const database = await createTestDatabase();
  await saveEntitlement(database, PRO, NOW);
  return database;
}

test('a new journal has nothing to report', async () => {
  const database = await createTestDatabase();

  expect(await findUnreportedEntitlement(database)).toBeUndefined();
});

test('a changed entitlement is unreported', async () => {
  const database = await createProDatabase();

  expect(await findUnreportedEntitlement(database)).toEqual(PRO);
});

test('saving a reported entitlement again leaves it reported', async () => {
  const database = await createProDatabase();
  await markEntitlementReported(database, PRO);

  await saveEntitlement(database, PRO, NOW);

  expect(await findUnreportedEntitlement(database)).toBeUndefined();
});

test('an entitlement without an expiry can be marked as reported', async () => {
  const database = await createProDatabase();
  await saveEntitlement(database, FREE_ENTITLEMENT, NOW);

  await markEntitlementReported(database, FREE_ENTITLEMENT);

  expect(await findUnreportedEntitlement(database)).toBeUndefined();
});

test('marking an outdated entitlement leaves the current one unreported', async () => {
  const database = await createProDatabase();
  const renewal = { ...PRO, proExpiresAt: '2027-05-24T09:41:00.000Z' };
  await saveEntitlement(database, renewal, NOW);

  await markEntitlementReported(database, PRO);

  expect(await findUnreportedEntitlement(database)).toEqual(renewal);
});
