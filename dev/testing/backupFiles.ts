import initSqlJs from 'sql.js';
import { TABLES_BY_POLICY } from '../../src/db/backup/replaceRows';
import type { JournalDatabase } from '../../src/db/schema';
import { previewRestore } from '../../src/workflows/backup/previewRestore';
import { restoreBackup } from '../../src/workflows/backup/restoreBackup';
import { shareBackup } from '../../src/workflows/backup/shareBackup';
import { getStagedDatabaseName } from '../../src/workflows/journal';
import { createTestScope, type TestScope } from './testScope';

export async function exportBackupFile(scope: TestScope): Promise<Uint8Array> {
  await shareBackup(scope);
  return scope.services.sharing.sharedFiles.at(-1)!.bytes;
}

/** Returns the backup of another phone, whose journal `options` describes. */
export async function createBackupFile(
  options?: Parameters<typeof createTestScope>[0],
): Promise<Uint8Array> {
  return exportBackupFile(await createTestScope(options));
}

/** Returns a copy of the SQLite file `bytes` on which `sql` has run. */
export async function editSqliteFile(bytes: Uint8Array, sql: string) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes.slice());
  const editedBytes = database.run(sql).export();
  database.close();
  return editedBytes;
}

export async function previewFile(
  scope: TestScope,
  content: Uint8Array | string,
) {
  const { documentPicker } = scope.services;
  documentPicker.pickedDocument = { fileName: 'backup.salejot', content };
  return previewRestore(scope, (await documentPicker.pickDocument())!);
}

export async function restoreFile(
  scope: TestScope,
  bytes: Uint8Array,
  nextReceiptNumber = 1,
) {
  await previewFile(scope, bytes);
  await restoreBackup(scope, nextReceiptNumber);
}

/** Returns the rows that a restore copies, apart from the backup times. */
export async function readJournalRows(database: JournalDatabase) {
  const rowsByTable: Record<string, object[]> = {};
  for (const table of TABLES_BY_POLICY.copied) {
    rowsByTable[table] = await database.selectFrom(table).selectAll().execute();
  }
  delete rowsByTable.backup_status;
  return rowsByTable;
}

/** Returns every file on the phone, and the staged database if it exists. */
export async function listStoredFiles({ services, databaseName }: TestScope) {
  const { files, database } = services;
  const stagedName = getStagedDatabaseName(databaseName);
  return [
    ...(await files.listFiles(files.documentDirectory)),
    ...(await files.listFiles(files.cacheDirectory)),
    ...((await database.hasDatabase(stagedName)) ? [stagedName] : []),
  ];
}
