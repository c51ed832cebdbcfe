import { sql } from 'kysely';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { migrateDatabase, NewerSchemaError } from './migrateDatabase';
import { VERSION_1_STATEMENTS } from './version1/statements';

const ADD_COLUMN = "ALTER TABLE entry ADD COLUMN label TEXT DEFAULT 'new'";

function getFirstRow(database) {
  return database.selectFrom('entry').selectAll().executeTakeFirst();
}

describe('migrateDatabase', () => {
  it('applies a pending migration to existing rows', async () => {
    const database = await createTestDatabase({ entries: [{ title: 'Rye' }] });
    await migrateDatabase(database, [VERSION_1_STATEMENTS, [ADD_COLUMN]]);
    expect(await getFirstRow(database)).toMatchObject({
      title: 'Rye',
      label: 'new',
    });
  });

  it('rolls back a migration that fails', async () => {
    const database = await createTestDatabase({ entries: [{}] });
    await expect(
      migrateDatabase(database, [
        VERSION_1_STATEMENTS,
        [ADD_COLUMN, 'DROP TABLE missing'],
      ]),
    ).rejects.toThrow(/no such table/);
    expect(await getFirstRow(database)).not.toHaveProperty('label');
  });

  it('refuses a newer schema version', async () => {
    const database = await createTestDatabase();
    await sql`PRAGMA user_version = 99`.execute(database);
    await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
  });
});
