import initSqlJs from 'sql.js';
import { createAutosave } from './autosave';

/** Runs `statements`, and returns the values in the copy that was saved last. */
async function getSavedValues(statements: string[]) {
  const { Database } = await initSqlJs();
  const database = new Database();
  let savedBytes;
  const autosave = createAutosave(database, async bytes => {
    savedBytes = bytes;
  });
  for (const sql of ['CREATE TABLE item (value)', ...statements]) {
    database.run(sql);
    await autosave.handleStatement(sql);
  }
  return new Database(savedBytes)
    .exec('SELECT value FROM item')
    .flatMap(result => result.values.flat());
}

const INSERT = 'INSERT INTO item VALUES (7)';

test('a committed transaction is saved', async () => {
  expect(await getSavedValues(['BEGIN', INSERT, 'COMMIT'])).toEqual([7]);
});

test('an open transaction is not saved', async () => {
  expect(await getSavedValues(['BEGIN', INSERT])).toEqual([]);
});

test('an attached database stays attached until DETACH', async () => {
  const statements = ["ATTACH ':memory:' AS other", INSERT, 'DETACH other'];

  expect(await getSavedValues(statements)).toEqual([7]);
});
