import { type Migration, Migrator, sql } from 'kysely';
import type { JournalDatabase } from '../schema';
import { VERSION_1_STATEMENTS } from './version1/statements';

/**
 * Element n migrates version n to version n + 1. A released element never
 * changes: a schema change appends one.
 */
const SCHEMA_MIGRATIONS: readonly (readonly string[])[] = [
  VERSION_1_STATEMENTS,
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `Schema version ${schemaVersion} is newer than the supported version ${supportedVersion}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/** Applies the pending migrations in a transaction. */
export async function migrateDatabase(
  database: JournalDatabase,
  migrations = SCHEMA_MIGRATIONS,
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(schemaVersion, migrations.length);
  }
  if (schemaVersion === migrations.length) {
    return;
  }
  const migrationsByName = Object.fromEntries(
    migrations.map((statements, index) => [
      String(index + 1).padStart(4, '0'),
      createMigration(index + 1, statements),
    ]),
  );
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => migrationsByName },
  }).migrateToLatest();
  if (error !== undefined) {
    throw error;
  }
}

async function getSchemaVersion(database: JournalDatabase): Promise<number> {
  const { rows } = await sql<{
    user_version: number;
  }>`PRAGMA user_version`.execute(database);
  return rows[0]?.user_version ?? 0;
}

function createMigration(
  version: number,
  statements: readonly string[],
): Migration {
  return {
    async up(database) {
      for (const statement of statements) {
        await sql.raw(statement).execute(database);
      }
      await sql`PRAGMA user_version = ${sql.lit(version)}`.execute(database);
    },
  };
}
