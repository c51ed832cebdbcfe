import {
  copyFile,
  LibraryDirectoryPath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type {
  DatabaseService,
  SqlConnection,
  SqlValue,
} from '../services/database';
import { files } from './files';

/** Android's backup rules name this directory. */
const DIRECTORY_NAME = 'databases';

/** The library's own `delete` removes only the main file. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

const IMPORT_STAGING_PATH = `${files.cacheDirectory}/database-import`;

export const database: DatabaseService = {
  openDatabase,
  async exportDatabase(name, filePath) {
    await NitroSQLite.executeAsync(name, 'VACUUM INTO ?', [filePath]);
  },
  importDatabase,
  deleteDatabase,
};

/**
 * The library's `transaction` does not roll back a failed COMMIT, so only
 * `executeAsync` is used and db/dialect.ts owns transactions.
 */
async function openDatabase(name: string): Promise<SqlConnection> {
  const connection = open({ name, location: DIRECTORY_NAME });
  // `close` throws while a statement is running.
  const mutex = new Mutex();
  return {
    async execute(sql, parameters = []) {
      const { rows, rowsAffected } = await mutex.runExclusive(() =>
        connection.executeAsync<Record<string, SqlValue>>(sql, [...parameters]),
      );
      return { rows: rows._array, affectedRowCount: rowsAffected };
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

async function importDatabase(filePath: string, name: string): Promise<void> {
  const directory = getDatabaseDirectory();
  // The copy can fail on a full disk, so it precedes the deletion.
  await files.deletePath(IMPORT_STAGING_PATH);
  await copyFile(filePath, IMPORT_STAGING_PATH);
  await files.createDirectory(directory);
  // SQLite would apply an old write-ahead log to the imported file.
  await deleteDatabase(name);
  await moveFile(IMPORT_STAGING_PATH, `${directory}/${name}`);
}

async function deleteDatabase(name: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await files.deletePath(`${getDatabaseDirectory()}/${name}${suffix}`);
  }
}

/** On iOS, `RNNitroSQLite_DatabaseLocation` in Info.plist selects the parent. */
function getDatabaseDirectory(): string {
  const parentDirectory =
    Platform.OS === 'ios'
      ? `${LibraryDirectoryPath}/Application Support`
      : files.documentDirectory;
  return `${parentDirectory}/${DIRECTORY_NAME}`;
}
