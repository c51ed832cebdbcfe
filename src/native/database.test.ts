import { Platform } from 'react-native';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { contentByPath } from '../../dev/testing/native/fsMock';
import { database } from './database';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { executeAsync: jest.fn() },
  open: jest.fn(() => {
    let isBusy = false;
    return {
      async executeAsync(sql: string, parameters: unknown[]) {
        isBusy = true;
        await new Promise(resolve => setImmediate(() => resolve(undefined)));
        isBusy = false;
        return { rows: { _array: [{ sql, parameters }] }, rowsAffected: 2 };
      },
      close() {
        if (isBusy) {
          throw new Error('Database is busy with another operation');
        }
      },
    };
  }),
}));

const IOS_PATH = '/Library/Application Support/databases/journal.sqlite';
const ANDROID_PATH = '/Documents/databases/journal.sqlite';

beforeEach(() => {
  contentByPath.clear();
  contentByPath.set('/Caches', null);
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('openDatabase uses the directory that the backup rules include', async () => {
  await database.openDatabase('journal.sqlite');

  expect(open).toHaveBeenLastCalledWith({
    name: 'journal.sqlite',
    location: 'databases',
  });
});

test('openDatabase rejects when the library throws synchronously', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('Database journal.sqlite is already open');
  });

  await expect(database.openDatabase('journal.sqlite')).rejects.toThrow(
    'already open',
  );
});

test('execute returns the rows and the affected row count', async () => {
  const { execute } = await database.openDatabase('journal.sqlite');

  expect(await execute('SELECT ?', [7])).toEqual({
    rows: [{ sql: 'SELECT ?', parameters: [7] }],
    affectedRowCount: 2,
  });
});

test('close waits for a running statement', async () => {
  const { execute, close } = await database.openDatabase('journal.sqlite');
  void execute('SELECT 1');

  await expect(close()).resolves.toBeUndefined();
});

test('exportDatabase binds the target path as a parameter', async () => {
  await database.exportDatabase('journal.sqlite', "/Caches/owner's.sqlite");

  expect(NitroSQLite.executeAsync).toHaveBeenCalledWith(
    'journal.sqlite',
    'VACUUM INTO ?',
    ["/Caches/owner's.sqlite"],
  );
});

test.each([
  ['ios', IOS_PATH],
  ['android', ANDROID_PATH],
] as const)('importDatabase on %s writes to %s', async (platform, path) => {
  jest.replaceProperty(Platform, 'OS', platform);
  contentByPath.set('/Caches/backup', 'imported').set(path, 'previous');

  await database.importDatabase('/Caches/backup', 'journal.sqlite');

  expect(contentByPath.get(path)).toBe('imported');
});

test('importDatabase deletes the previous write-ahead log', async () => {
  contentByPath.set('/Caches/backup', 'imported').set(`${IOS_PATH}-wal`, 'log');

  await database.importDatabase('/Caches/backup', 'journal.sqlite');

  expect(contentByPath.has(`${IOS_PATH}-wal`)).toBe(false);
});

test('importDatabase keeps the previous database when the copy fails', async () => {
  contentByPath.set(IOS_PATH, 'previous');

  await expect(
    database.importDatabase('/Caches/missing', 'journal.sqlite'),
  ).rejects.toThrow('ENOENT');
  expect(contentByPath.get(IOS_PATH)).toBe('previous');
});

test('deleteDatabase deletes the main, -wal and -shm files', async () => {
  for (const suffix of ['', '-wal', '-shm']) {
    contentByPath.set(IOS_PATH + suffix, 'pages');
  }

  await database.deleteDatabase('journal.sqlite');

  expect([...contentByPath.keys()]).toEqual(['/Caches']);
});
