import { TEST_NOW, TEST_TODAY } from '../../../dev/sampleData/factories';
import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { listActivityEntries } from './activityEntries';
import {
  countDeletedEntries,
  listDeletedEntries,
  purgeDeletedEntries,
  restoreDeletedEntries,
} from './deletedEntries';
import { countReceipts, deleteEntries } from './deletion';
import {
  getDayNets,
  getFilteredTotals,
  listFilteredEntryIds,
} from './filteredEntries';

const NOW = new Date(TEST_NOW);
const TABLE_SCAN_PATTERN = /^SCAN (entry|receipt|line_item)$/m;
const ANY_SCAN_PATTERN = /^SCAN (entry|receipt)/m;
const SORT_PATTERN = /TEMP B-TREE FOR .*ORDER BY/;

/** Every subset of the four filter properties. Each matches the seeded entry. */
const FILTERS = [
  { type: 'in' },
  { range: { start: '2027-03-01', end: '2027-03-31' } },
  { title: 'Bread' },
  { searchQuery: 'bre' },
].reduce(
  (filters, property) =>
    filters.flatMap(filter => [filter, { ...filter, ...property }]),
  [{}],
);

async function explainOperation(operation, ...parameters) {
  const database = await createTestDatabase({
    entries: [{ id: 'kept' }, { id: 'deleted' }],
  });
  await deleteEntries(database, ['deleted'], NOW);
  return getQueryPlan(database, observedDatabase =>
    operation(observedDatabase, ...parameters),
  );
}

describe.each(FILTERS)('with filter %j', filter => {
  const indexName = filter.title ? 'entry_title_index' : 'entry_activity_index';

  test('the first page is read in index order', async () => {
    const request = { after: null, limit: 50 };

    const plan = await explainOperation(listActivityEntries, filter, request);

    expect(plan).toContain(`entry USING INDEX ${indexName}`);
    expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
    expect(plan).not.toMatch(SORT_PATTERN);
  });

  test('a later page seeks to its cursor and needs no sort', async () => {
    const request = {
      after: { date: TEST_TODAY, sequenceNumber: 9 },
      limit: 50,
    };

    const plan = await explainOperation(listActivityEntries, filter, request);

    expect(plan).toMatch(new RegExp(`USING INDEX ${indexName} .*date<`));
    expect(plan).toMatch(/date=\? AND (rowid|sequence_number)<\?/);
    expect(plan).not.toMatch(ANY_SCAN_PATTERN);
    expect(plan).not.toMatch(SORT_PATTERN);
  });

  test('the day nets seek to each date', async () => {
    const dates = ['2027-03-23', TEST_TODAY];

    const plan = await explainOperation(getDayNets, filter, dates);

    expect(plan).toMatch(/^SEARCH entry .*date=\?/);
  });

  test.each([getFilteredTotals, listFilteredEntryIds])(
    '%p uses an index',
    async operation => {
      const accessMethod = filter.title || filter.range ? 'SEARCH' : 'SCAN';

      const plan = await explainOperation(operation, filter);

      expect(plan).toMatch(new RegExp(`^${accessMethod} entry USING .*INDEX`));
    },
  );
});

describe('deletion', () => {
  test.each([countReceipts, deleteEntries])(
    '%p seeks to each id',
    async operation => {
      const plan = await explainOperation(operation, ['kept'], NOW);

      expect(plan).toMatch(/^SEARCH .*id=\?/);
      expect(plan).not.toMatch(ANY_SCAN_PATTERN);
    },
  );

  test('the first page of deleted entries is read in index order', async () => {
    const plan = await explainOperation(listDeletedEntries, {
      after: null,
      limit: 50,
    });

    expect(plan).toBe('SCAN entry USING INDEX entry_deleted_index');
  });

  test('a later page seeks to its cursor within one deletion', async () => {
    const after = { deletedAt: NOW.toISOString(), sequenceNumber: 9 };

    const plan = await explainOperation(listDeletedEntries, {
      after,
      limit: 50,
    });

    expect(plan).toMatch(/deleted_at=\? AND (rowid|sequence_number)<\?/);
    expect(plan).not.toMatch(SORT_PATTERN);
  });

  describe.each([
    countDeletedEntries,
    restoreDeletedEntries,
    purgeDeletedEntries,
  ])('%p', operation => {
    test.each([
      [{ kind: 'all' }, /INDEX entry_delet(ed|ion)_index/],
      [{ kind: 'entry', entryId: 'deleted' }, '(id=?)'],
      [{ kind: 'deletion', deletionId: 'any' }, '(deletion_id=?)'],
      [{ kind: 'expired', cutoff: NOW }, '(deleted_at<?)'],
    ])('finds %j by index', async (filter, expectedStep) => {
      const plan = await explainOperation(operation, filter);

      expect(plan).toMatch(expectedStep);
      expect(plan).not.toMatch(TABLE_SCAN_PATTERN);
    });
  });
});
