import { sql } from 'kysely';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { TABLES_BY_POLICY } from './replaceRows';

test('every table has exactly one restore policy', async () => {
  const database = await createTestDatabase();
  const tables = await database.introspection.getTables();

  expect(Object.values(TABLES_BY_POLICY).flat().sort()).toEqual(
    tables.map(table => table.name).sort(),
  );
});

test('a copied table follows the tables that it refers to', async () => {
  const database = await createTestDatabase();
  const { copied } = TABLES_BY_POLICY;

  for (const [index, table] of copied.entries()) {
    const { rows } =
      await sql`select * from pragma_foreign_key_list(${table})`.execute(
        database,
      );
    expect(copied.slice(0, index)).toEqual(
      expect.arrayContaining(rows.map(foreignKey => foreignKey.table)),
    );
  }
});
