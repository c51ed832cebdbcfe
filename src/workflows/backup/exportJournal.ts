import type { JournalScope } from '../journal';

/** Writes a copy of the journal over `filePath`, a file in `fileDirectory`. */
export async function exportJournal(
  { database, databaseName, fileDirectory, services }: JournalScope,
  filePath: string,
): Promise<void> {
  await services.files.createDirectory(fileDirectory);
  // `VACUUM INTO` refuses an existing file, and fails inside a transaction.
  await services.files.deletePath(filePath);
  await database
    .connection()
    .execute(() => services.database.exportDatabase(databaseName, filePath));
}
