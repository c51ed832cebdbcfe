import { buildEntries, buildEntry } from '../../../dev/sampleData/factories';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createEntry, updateEntry } from '../entries/entries';
import { getLastImport, saveImport, undoLastImport } from './csvImport';

const IMPORT_TIME = new Date('2027-03-25T10:00Z');
const LATER_TIME = new Date('2027-03-25T11:00Z');

let database;

beforeEach(async () => {
  database = await createTestDatabase({ entries: [{ title: 'Existing' }] });
});

function importTitles(...titles) {
  const entries = titles.map(title => ({
    ...buildEntry({ title }),
    id: title,
  }));
  return saveImport(
    database,
    { fileName: 'sales.csv', entries },
    IMPORT_TIME,
    jest.fn(),
  );
}

async function listTitles() {
  return (await listStoredEntries({ database })).map(entry => entry.title);
}

test('a failure in a later batch rolls back the whole import', async () => {
  const entries = [...buildEntries(1000), buildEntry({ amountMinor: 0 })];
  await expect(
    saveImport(
      database,
      { fileName: 'sales.csv', entries },
      IMPORT_TIME,
      jest.fn(),
    ),
  ).rejects.toThrow('CHECK');
  expect(await listTitles()).toEqual(['Existing']);
});

test('getLastImport counts removable and changed entries', async () => {
  await importTitles('Tea', 'Cake', 'Jam');
  await updateEntry(database, { ...buildEntry(), id: 'Tea' }, LATER_TIME);
  expect(await getLastImport(database)).toEqual({
    fileName: 'sales.csv',
    importedAt: IMPORT_TIME,
    removableCount: 2,
    changedCount: 1,
  });
});

describe('undoLastImport', () => {
  test('deletes only the entries of the last import', async () => {
    await importTitles('Tea');
    await importTitles('Cake', 'Jam');
    await createEntry(database, buildEntry({ title: 'Later' }), IMPORT_TIME);
    await undoLastImport(database);
    expect(await listTitles()).toEqual(['Existing', 'Tea', 'Later']);
  });

  test('keeps an edited entry', async () => {
    await importTitles('Tea', 'Cake');
    await updateEntry(
      database,
      { ...buildEntry({ title: 'Chai' }), id: 'Tea' },
      LATER_TIME,
    );
    await undoLastImport(database);
    expect(await listTitles()).toEqual(['Existing', 'Chai']);
  });

  test('keeps an entry with a receipt', async () => {
    await importTitles('Tea', 'Cake');
    await database
      .insertInto('receipt')
      .values({
        id: 'receipt',
        entry_id: 'Cake',
        status: 'draft',
        watermark: 1,
      })
      .execute();
    await undoLastImport(database);
    expect(await listTitles()).toEqual(['Existing', 'Cake']);
  });

  test('keeps a later entry that reuses a purged sequence number', async () => {
    await importTitles('Tea', 'Cake');
    await database.deleteFrom('entry').where('id', '=', 'Cake').execute();
    await createEntry(database, buildEntry({ title: 'Later' }), LATER_TIME);
    await undoLastImport(database);
    expect(await listTitles()).toEqual(['Existing', 'Later']);
  });
});
