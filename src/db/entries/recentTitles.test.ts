import {
  buildEntries,
  buildEntry,
  TEST_NOW,
} from '../../../dev/sampleData/factories';
import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createEntry, updateEntry } from './entries';
import { listRecentTitles } from './recentTitles';

const NOW = new Date(TEST_NOW);

async function listTitles(database, type) {
  return (await listRecentTitles(database, type)).map(({ title }) => title);
}

describe('listRecentTitles', () => {
  it('returns the eight last used titles, newest first', async () => {
    const database = await createTestDatabase({
      entries: buildEntries(10, index => ({ title: String(index) })),
    });
    expect(await listTitles(database, 'in')).toEqual([...'98765432']);
  });

  it('filters by type', async () => {
    const database = await createTestDatabase({
      entries: [{ title: 'Rye' }, { title: 'Rent', type: 'out' }],
    });
    expect(await listTitles(database, 'out')).toEqual(['Rent']);
  });

  it('takes the spelling and amount of the newest entry', async () => {
    const database = await createTestDatabase({
      entries: [
        { title: 'rice', amountMinor: 100 },
        { title: 'Rice', amountMinor: 200 },
      ],
    });
    expect(await listRecentTitles(database)).toEqual([
      { type: 'in', title: 'Rice', amountMinor: 200 },
    ]);
  });

  it('drops a title whose only entry was renamed', async () => {
    const database = await createTestDatabase();
    const entry = await createEntry(
      database,
      buildEntry({ title: 'Raed' }),
      NOW,
    );
    await updateEntry(database, { ...entry, title: 'Bread' }, NOW);
    expect(await listTitles(database)).toEqual(['Bread']);
  });

  it('neither scans entries nor sorts', async () => {
    const plan = await getQueryPlan(await createTestDatabase(), database =>
      listRecentTitles(database, 'in'),
    );
    expect(plan).not.toMatch(/SCAN (entry|candidate)|TEMP B-TREE/);
  });
});
