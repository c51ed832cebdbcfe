import { sql } from 'kysely';
import type { BackupErrorCode } from '../../domain/backup/backup';
import { NewerSchemaError } from '../migrations/migrateDatabase';
import { APPLICATION_ID } from '../migrations/version1/statements';
import type { JournalDatabase } from '../schema';

export class BackupFileError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = 'BackupFileError';
    this.code = code;
  }
}

/** Rejects unless `database`, a file of `byteCount` bytes, is a valid journal. */
export async function verifyBackupFile(
  database: JournalDatabase,
  byteCount: number,
): Promise<void> {
  if (byteCount === 0) {
    throw new BackupFileError('empty', 'File size is 0');
  }
  await verifyApplicationId(database);
  // SQLite reads the missing end of a last page as zeros, which can pass
  // `integrity_check`.
  const pageSize = Number(await readPragma(database, 'page_size'));
  if (byteCount % pageSize !== 0) {
    throw new BackupFileError(
      'damaged',
      `File size ${byteCount} is not a multiple of page_size ${pageSize}`,
    );
  }
  if ((await readPragma(database, 'integrity_check')) !== 'ok') {
    throw new BackupFileError('damaged', 'integrity_check failed');
  }
  if ((await readPragma(database, 'foreign_key_check')) !== undefined) {
    throw new BackupFileError('damaged', 'foreign_key_check failed');
  }
}

/** Without this check, any SQLite file would migrate to an empty journal. */
export async function verifyApplicationId(
  database: JournalDatabase,
): Promise<void> {
  const applicationId = await readPragma(database, 'application_id');
  if (applicationId !== APPLICATION_ID) {
    throw new BackupFileError(
      'notBackup',
      `application_id is ${applicationId}, expected ${APPLICATION_ID}`,
    );
  }
}

/** Returns null if the backup file is not the cause of `error`. */
export function getBackupErrorCode(error: unknown): BackupErrorCode | null {
  if (error instanceof BackupFileError) {
    return error.code;
  }
  if (error instanceof NewerSchemaError) {
    return 'newerVersion';
  }
  // The phone's library passes on SQLite's message, but not its result code.
  const message = String(error);
  if (message.includes('file is not a database')) {
    return 'notBackup';
  }
  return /malformed|no such (table|column)/.test(message) ? 'damaged' : null;
}

/** Returns the first column of the pragma's first row, if it has a row. */
async function readPragma(
  database: JournalDatabase,
  name: string,
): Promise<unknown> {
  const { rows } = await sql<object>`PRAGMA ${sql.raw(name)}`.execute(database);
  return Object.values(rows[0] ?? {})[0];
}
