import { Kysely, sql } from 'kysely';
import type { DatabaseService } from '../services/database';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrations/migrateDatabase';
import type { JournalDatabase, JournalSchema } from './schema';

const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  // Android 12 and older give SQLite no temporary directory.
  'PRAGMA temp_store = MEMORY',
];

/**
 * Opens the database `name` and migrates it. On failure the file is left as it
 * was and the connection is closed, so that the call can be repeated.
 * `verifyFile` runs before anything is written, and rejects to refuse the file.
 */
export async function openJournalDatabase(
  databaseService: DatabaseService,
  name: string,
  verifyFile?: (database: JournalDatabase) => Promise<void>,
): Promise<JournalDatabase> {
  const connection = await databaseService.openDatabase(name);
  const database = new Kysely<JournalSchema>({
    dialect: createDialect(connection),
  });
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await sql.raw(pragma).execute(database);
    }
    await verifyFile?.(database);
    await migrateDatabase(database);
    // This pragma writes to the file, so it follows the version check.
    await sql`PRAGMA journal_mode = WAL`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
