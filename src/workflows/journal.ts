import { Mutex } from 'async-mutex';
import { NewerSchemaError } from '../db/migrations/migrateDatabase';
import { openJournalDatabase } from '../db/openJournalDatabase';
import type { JournalDatabase } from '../db/schema';
import type { Services } from '../services/Services';

/** One user's open database and private directory. */
export interface Journal {
  database: JournalDatabase;
  databaseName: string;
  /** Absolute path. It may not exist yet, and is deleted with the account. */
  fileDirectory: string;
  close(): Promise<void>;
}

/** The dependencies of a workflow on the open journal. */
export interface JournalScope extends Omit<Journal, 'close'> {
  services: Services;
}

export type OpenJournalResult =
  { status: 'open'; journal: Journal } | { status: 'newerVersion' | 'failed' };

/**
 * Held from opening a journal until it has closed. Closing is asynchronous,
 * and the phone can neither reopen nor delete a database that is still open.
 */
const journalMutex = new Mutex();

export async function openJournal(
  services: Services,
  userId: string,
): Promise<OpenJournalResult> {
  const releaseMutex = await journalMutex.acquire();
  try {
    const databaseName = getJournalDatabaseName(userId);
    const database = await openJournalDatabase(services.database, databaseName);
    const journal: Journal = {
      database,
      databaseName,
      fileDirectory: getFileDirectory(services, userId),
      close: () => database.destroy().finally(releaseMutex),
    };
    return { status: 'open', journal };
  } catch (error) {
    releaseMutex();
    services.crashReporter.reportError(error);
    return {
      status: error instanceof NewerSchemaError ? 'newerVersion' : 'failed',
    };
  }
}

/** Waits for the journal to close, then deletes its databases and files. */
export function deleteJournal(
  services: Services,
  userId: string,
): Promise<void> {
  return journalMutex.runExclusive(async () => {
    const databaseName = getJournalDatabaseName(userId);
    await services.database.deleteDatabase(databaseName);
    await services.database.deleteDatabase(getStagedDatabaseName(databaseName));
    await services.files.deletePath(getFileDirectory(services, userId));
  });
}

export function getJournalDatabaseName(userId: string): string {
  return `journal-${userId}.sqlite`;
}

/** Names the database in which a backup file is checked before it is used. */
export function getStagedDatabaseName(databaseName: string): string {
  return `staged-${databaseName}`;
}

function getFileDirectory(services: Services, userId: string): string {
  return `${services.files.documentDirectory}/users/${userId}`;
}
