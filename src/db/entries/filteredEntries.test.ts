import { buildEntries, TEST_TODAY } from '../../../dev/sampleData/factories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { MAX_AMOUNT_MINOR } from '../../domain/entry';
import {
  getDayNets,
  getFilteredTotals,
  listFilteredEntryIds,
} from './filteredEntries';

const ENTRIES = [
  { id: 'a', title: 'Rice', amountMinor: 900, date: '2027-03-01' },
  { id: 'b', title: 'Tea', amountMinor: 50, date: '2027-03-01' },
  { id: 'c', title: 'Rice', amountMinor: 200, date: '2027-03-02', type: 'out' },
];
const DATES = ['2027-03-01', '2027-03-02'];

test('getFilteredTotals counts and sums only the matching entries', async () => {
  const database = await createTestDatabase({ entries: ENTRIES });

  expect(await getFilteredTotals(database, { title: 'rice' })).toEqual({
    inMinor: 900n,
    outMinor: 200n,
    entryCount: 2,
  });
});

test('listFilteredEntryIds returns only the matching ids', async () => {
  const database = await createTestDatabase({ entries: ENTRIES });

  const entryIds = await listFilteredEntryIds(database, { searchQuery: 'ric' });

  expect(entryIds.sort()).toEqual(['a', 'c']);
});

describe('getDayNets', () => {
  test('subtracts money out from money in on each date', async () => {
    const database = await createTestDatabase({ entries: ENTRIES });

    const dayNets = await getDayNets(database, {}, DATES);

    expect(Object.fromEntries(dayNets)).toEqual({
      '2027-03-01': 950n,
      '2027-03-02': -200n,
    });
  });

  test('sums only the entries that match the filter', async () => {
    const database = await createTestDatabase({ entries: ENTRIES });

    const dayNets = await getDayNets(database, { title: 'Tea' }, DATES);

    expect(Object.fromEntries(dayNets)).toEqual({ '2027-03-01': 50n });
  });

  test('is exact above 2^53', async () => {
    const entryCount = 90_073;
    const database = await createTestDatabase({
      entries: buildEntries(entryCount, () => ({
        amountMinor: MAX_AMOUNT_MINOR,
      })),
    });

    const dayNets = await getDayNets(database, {}, [TEST_TODAY]);

    expect(dayNets.get(TEST_TODAY)).toBe(
      BigInt(entryCount) * BigInt(MAX_AMOUNT_MINOR),
    );
  });
});
