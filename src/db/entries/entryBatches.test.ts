import { buildEntries, TEST_TODAY } from '../../../dev/sampleData/factories';
import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { visitEntryBatches } from './entryBatches';

const RANGE = { start: '2027-03-01', end: TEST_TODAY };

async function listVisitedEntries(entries) {
  const database = await createTestDatabase({ entries });
  const visitBatch = jest.fn();
  await visitEntryBatches(database, RANGE, visitBatch);
  return visitBatch.mock.calls.flat(2);
}

test('visits the range oldest first, both ends included', async () => {
  const dates = ['2027-03-25', '2027-03-24', '2027-03-01', '2027-02-28'];
  expect(await listVisitedEntries(dates.map(date => ({ date })))).toMatchObject(
    [{ date: '2027-03-01' }, { date: '2027-03-24' }],
  );
});

test('visits each entry once when a date spans several batches', async () => {
  const entries = buildEntries(2001, index => ({ amountMinor: index + 1 }));
  expect(await listVisitedEntries(entries)).toMatchObject(entries);
});

test('seeks to the cursor and reads in index order', async () => {
  const plan = await getQueryPlan(await createTestDatabase(), database =>
    visitEntryBatches(database, RANGE, jest.fn()),
  );
  expect(plan).toContain('entry_activity_index (date=? AND sequence_number>?)');
  expect(plan).not.toContain('TEMP B-TREE');
});
