import { createTestDatabase } from '../../../dev/testing/testDatabase';
import {
  listDeletedEntries,
  purgeDeletedEntries,
  restoreDeletedEntries,
} from './deletedEntries';
import { deleteEntries } from './deletion';
import { listFilteredEntryIds } from './filteredEntries';

const FIRST_DELETION_TIME = new Date('2027-03-01T10:00:00Z');
const SECOND_DELETION_TIME = new Date('2027-03-02T10:00:00Z');

/** Entry `d` is deleted first, then `b` and `c` together; `a` is kept. */
async function createDatabaseWithDeletions() {
  const database = await createTestDatabase({
    entries: [
      { id: 'a', title: 'Rice' },
      { id: 'b', title: 'Rice' },
      { id: 'c', title: 'Tea' },
      { id: 'd', title: 'Tea' },
    ],
  });
  await deleteEntries(database, ['d'], FIRST_DELETION_TIME);
  await deleteEntries(database, ['b', 'c'], SECOND_DELETION_TIME);
  return database;
}

async function listColumn(database, table, column) {
  const rows = await database.selectFrom(table).select(column).execute();
  return rows.map(row => row[column]).sort();
}

test('a page continues within a deletion and then into the earlier one', async () => {
  const database = await createDatabaseWithDeletions();
  const [after] = await listDeletedEntries(database, { after: null, limit: 1 });

  const page = await listDeletedEntries(database, { after, limit: 5 });

  expect([after, ...page].map(entry => entry.id)).toEqual(['c', 'b', 'd']);
});

test('restoring one entry leaves the rest of its deletion deleted', async () => {
  const database = await createDatabaseWithDeletions();

  await restoreDeletedEntries(database, { kind: 'entry', entryId: 'c' });

  expect((await listFilteredEntryIds(database, {})).sort()).toEqual(['a', 'c']);
});

describe('purgeDeletedEntries', () => {
  test.each([
    [{ kind: 'all' }, ['a']],
    [{ kind: 'entry', entryId: 'b' }, ['a', 'c', 'd']],
    [{ kind: 'expired', cutoff: FIRST_DELETION_TIME }, ['a', 'b', 'c']],
  ])('with filter %j leaves %j', async (filter, expectedIds) => {
    const database = await createDatabaseWithDeletions();

    await purgeDeletedEntries(database, filter);

    expect(await listColumn(database, 'entry', 'id')).toEqual(expectedIds);
  });

  test('ignores an entry that is not deleted', async () => {
    const database = await createDatabaseWithDeletions();

    await purgeDeletedEntries(database, { kind: 'entry', entryId: 'a' });

    expect(await listColumn(database, 'entry', 'id')).toContain('a');
  });

  test('removes a recent title with its last entry', async () => {
    const database = await createDatabaseWithDeletions();

    await purgeDeletedEntries(database, { kind: 'all' });

    expect(await listColumn(database, 'recent_title', 'title_key')).toEqual([
      'rice',
    ]);
  });

  test('keeps the recent title of an entry that can still be restored', async () => {
    const database = await createDatabaseWithDeletions();

    await purgeDeletedEntries(database, { kind: 'entry', entryId: 'd' });

    expect(await listColumn(database, 'recent_title', 'title_key')).toContain(
      'tea',
    );
  });
});
