import { sql } from 'kysely';
import { buildEntry, TEST_NOW } from '../../dev/sampleData/factories';
import { createTestDatabase } from '../../dev/testing/testDatabase';
import { createEntry } from './entries/entries';
import { runInTransaction } from './transaction';

const NOW = new Date(TEST_NOW);

describe('the Kysely driver', () => {
  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = await createTestDatabase();
    await Promise.allSettled([
      runInTransaction(database, async transaction => {
        await createEntry(
          transaction,
          buildEntry({ title: 'Rolled back' }),
          NOW,
        );
        throw new Error('Injected failure');
      }),
      createEntry(database, buildEntry({ title: 'Committed' }), NOW),
    ]);
    expect(
      await database.selectFrom('entry').select('title').execute(),
    ).toEqual([{ title: 'Committed' }]);
  });

  it('rejects with the first error when SQLite has rolled back itself', async () => {
    const database = await createTestDatabase();
    await expect(
      runInTransaction(database, transaction =>
        sql`insert or rollback into receipt_counter values (1, 0)`.execute(
          transaction,
        ),
      ),
    ).rejects.toThrow(/UNIQUE constraint/);
  });
});
