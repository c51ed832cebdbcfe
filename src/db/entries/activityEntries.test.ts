import fc from 'fast-check';
import { buildEntries, TEST_NOW } from '../../../dev/sampleData/factories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { listActivityEntries } from './activityEntries';
import { deleteEntries } from './deletion';

const NOW = new Date(TEST_NOW);
const FIRST_PAGE = { after: null, limit: 50 };

async function listTitles(database, filter = {}) {
  const entries = await listActivityEntries(database, filter, FIRST_PAGE);
  return entries.map(entry => entry.title);
}

async function listAllPages(database, filter, limit) {
  const entries = [];
  let page;
  do {
    const after = entries.at(-1) ?? null;
    page = await listActivityEntries(database, filter, { after, limit });
    entries.push(...page);
  } while (page.length === limit);
  return entries;
}

function createDatabaseWithReceipt() {
  return createTestDatabase({
    profile: {},
    entries: [{ title: 'Bread' }],
    receipts: [{ title: 'Cake order', customerName: 'Corner Café' }],
  });
}

describe('paging', () => {
  test('orders by date, then by creation, newest first', async () => {
    const database = await createTestDatabase({
      entries: [
        { title: 'First', date: '2027-03-24' },
        { title: 'Second', date: '2027-03-24' },
        { title: 'Backdated', date: '2027-03-01' },
      ],
    });

    expect(await listTitles(database)).toEqual([
      'Second',
      'First',
      'Backdated',
    ]);
  });

  test('omits deleted entries', async () => {
    const database = await createTestDatabase({
      entries: [{ title: 'Kept' }, { id: 'deleted' }],
    });
    await deleteEntries(database, ['deleted'], NOW);

    expect(await listTitles(database)).toEqual(['Kept']);
  });

  test("includes the receipt's number and customer", async () => {
    const database = await createDatabaseWithReceipt();

    const entries = await listActivityEntries(database, {}, FIRST_PAGE);

    expect(entries.map(entry => entry.receipt)).toEqual([
      { number: 1, customerName: 'Corner Café' },
      null,
    ]);
  });

  test('a day that spans two pages has its whole net on both', async () => {
    const database = await createTestDatabase({
      entries: buildEntries(3, () => ({ amountMinor: 500 })),
    });

    const entries = await listAllPages(database, {}, 2);

    expect(entries.map(entry => entry.dayNetMinor)).toEqual([
      1500n,
      1500n,
      1500n,
    ]);
  });

  test('pages of any size equal an in-memory filter and sort', async () => {
    const typeArbitrary = fc.constantFrom('in', 'out');
    const titleArbitrary = fc.constantFrom('rice', 'rice cakes', 'tea');
    const entryArbitrary = fc.record({
      type: typeArbitrary,
      title: titleArbitrary,
      date: fc.integer({ min: 1, max: 5 }).map(day => `2027-03-0${day}`),
    });
    const filterArbitrary = fc.record(
      {
        type: typeArbitrary,
        title: titleArbitrary,
        range: fc.constant({ start: '2027-03-02', end: '2027-03-04' }),
        searchQuery: fc.constantFrom('ice', 'a'),
      },
      { requiredKeys: [] },
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { minLength: 20, maxLength: 40 }),
        filterArbitrary,
        fc.integer({ min: 1, max: 7 }),
        async (fields, filter, limit) => {
          const { type, title, range, searchQuery = '' } = filter;
          const entries = fields.map((entry, index) => ({
            ...entry,
            id: String(index),
          }));
          const expectedIds = entries
            .filter(entry => !type || entry.type === type)
            .filter(entry => !title || entry.title === title)
            .filter(
              ({ date }) =>
                !range || (range.start <= date && date <= range.end),
            )
            .filter(entry => entry.title.includes(searchQuery))
            .sort((left, right) => left.date.localeCompare(right.date))
            .reverse()
            .map(entry => entry.id);
          const database = await createTestDatabase({ entries });

          const listedEntries = await listAllPages(database, filter, limit);

          expect(listedEntries.map(entry => entry.id)).toEqual(expectedIds);
        },
      ),
    );
  });
});

describe('search', () => {
  const TITLES = [
    'Äpfel',
    '10% off',
    'a_b',
    'axb',
    'Baker’s dozen',
    'カキ',
    'カギ',
  ];

  test.each([
    ['äpfel', ['Äpfel']],
    ['apfel', ['Äpfel']],
    ['PFE', ['Äpfel']],
    ['%', ['10% off']],
    ['a_b', ['a_b']],
    ["baker's", ['Baker’s dozen']],
    ['ｶｷﾞ', ['カギ']],
    ["' or 1=1 --", []],
  ])('%j finds %j', async (searchQuery, expectedTitles) => {
    const database = await createTestDatabase({
      entries: TITLES.map(title => ({ title })),
    });

    expect(await listTitles(database, { searchQuery })).toEqual(expectedTitles);
  });

  test('matches the note', async () => {
    const database = await createTestDatabase({
      entries: [{ title: 'Stock', note: 'Flour, butter' }, { title: 'Rent' }],
    });

    expect(await listTitles(database, { searchQuery: 'butter' })).toEqual([
      'Stock',
    ]);
  });

  test.each(['corner cafe', 'r-0001'])(
    '%j matches the receipt',
    async searchQuery => {
      const database = await createDatabaseWithReceipt();

      expect(await listTitles(database, { searchQuery })).toEqual([
        'Cake order',
      ]);
    },
  );
});

test('the title filter matches every spelling and no longer title', async () => {
  const database = await createTestDatabase({
    entries: ['Rice', 'rice ', 'RICE', 'Rice cakes'].map(title => ({ title })),
  });

  expect(await listTitles(database, { title: 'Rice' })).toEqual([
    'RICE',
    'rice ',
    'Rice',
  ]);
});
