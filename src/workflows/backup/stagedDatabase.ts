import { Mutex } from 'async-mutex';
import { attachSource, detachSource } from '../../db/backup/sourceDatabase';
import {
  verifyApplicationId,
  verifyBackupFile,
} from '../../db/backup/verifyBackupFile';
import { openJournalDatabase } from '../../db/openJournalDatabase';
import type { JournalDatabase } from '../../db/schema';
import { getStagedDatabaseName, type JournalScope } from '../journal';

/** The staged database cannot be replaced or deleted while it is open. */
const stagingMutex = new Mutex();

/** Copies `filePath` to the staged database, then verifies and migrates it. */
export function stageFile(
  { services, databaseName }: JournalScope,
  filePath: string,
): Promise<void> {
  const stagedName = getStagedDatabaseName(databaseName);
  return stagingMutex.runExclusive(async () => {
    const byteCount = await services.files.getByteCount(filePath);
    await services.database.importDatabase(filePath, stagedName);
    const staged = await openJournalDatabase(
      services.database,
      stagedName,
      database => verifyBackupFile(database, byteCount),
    );
    await staged.destroy();
  });
}

/**
 * Opens the staged database, and keeps every other statement off the journal
 * until `operation` ends. `operation` must query the journal only through the
 * scope that it receives.
 */
export function runWithStagedDatabase<Result>(
  scope: JournalScope,
  operation: (scope: JournalScope, staged: JournalDatabase) => Promise<Result>,
): Promise<Result> {
  const { services, databaseName } = scope;
  return stagingMutex.runExclusive(async () => {
    const staged = await openJournalDatabase(
      services.database,
      getStagedDatabaseName(databaseName),
      verifyApplicationId,
    );
    try {
      return await scope.database
        .connection()
        .execute(database => operation({ ...scope, database }, staged));
    } finally {
      await staged.destroy().catch(services.crashReporter.reportError);
    }
  });
}

/** Attaches `source` to the journal while `operation` runs. */
export async function runWithSource<Result>(
  { database, services }: JournalScope,
  source: JournalDatabase,
  operation: () => Promise<Result>,
): Promise<Result> {
  await attachSource(database, source);
  try {
    return await operation();
  } finally {
    // Rejecting here would present a committed restore as a failed one.
    await detachSource(database).catch(services.crashReporter.reportError);
  }
}

/** Never rejects: the next `stageFile` replaces an orphaned file. */
export function deleteStagedDatabase({
  services,
  databaseName,
}: JournalScope): Promise<void> {
  const stagedName = getStagedDatabaseName(databaseName);
  return stagingMutex
    .runExclusive(() => services.database.deleteDatabase(stagedName))
    .catch(services.crashReporter.reportError);
}
