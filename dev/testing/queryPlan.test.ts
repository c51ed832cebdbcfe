import { getEntry } from '../../src/db/entries/entries';
import { getQueryPlan } from './queryPlan';
import { createTestDatabase } from './testDatabase';

test('getQueryPlan names the index that a query uses', async () => {
  const plan = await getQueryPlan(await createTestDatabase(), database =>
    getEntry(database, 'id'),
  );

  expect(plan).toContain('SEARCH entry USING INDEX');
});
