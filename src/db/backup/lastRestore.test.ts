import { buildEntry } from '../../../dev/sampleData/factories';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { createEntry, updateEntry } from '../entries/entries';
import { getLastRestore, saveLastRestore } from './lastRestore';

const EARLIER_TIME = new Date('2027-03-25T09:00');
const RESTORED_AT = new Date('2027-03-25T10:00');
const LATER_TIME = new Date('2027-03-25T11:00');

let database;

beforeEach(async () => {
  database = await createTestDatabase({ entries: [{ id: 'restored' }] });
  await saveLastRestore(database, 0, RESTORED_AT);
});

test('counts no restored entry as changed', async () => {
  expect(await getLastRestore(database)).toEqual({
    restoredAt: RESTORED_AT,
    changedEntryCount: 0,
  });
});

test('counts an entry that was edited since', async () => {
  await updateEntry(database, { ...buildEntry(), id: 'restored' }, LATER_TIME);
  expect((await getLastRestore(database)).changedEntryCount).toBe(1);
});

test('counts a new entry even if the clock was set back', async () => {
  await createEntry(database, buildEntry(), EARLIER_TIME);
  expect((await getLastRestore(database)).changedEntryCount).toBe(1);
});
