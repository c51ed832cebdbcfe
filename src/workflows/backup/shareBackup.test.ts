import { TEST_NOW } from '../../../dev/sampleData/factories';
import { listStoredFiles } from '../../../dev/testing/backupFiles';
import { createTestScope } from '../../../dev/testing/testScope';
import { getBackupStatus } from '../../db/backup/backupStatus';
import { shareBackup } from './shareBackup';

async function getLastBackupAt({ database }) {
  return (await getBackupStatus(database)).lastBackupAt;
}

test('shares one file that is named after the date', async () => {
  const scope = await createTestScope();
  await shareBackup(scope);
  expect(scope.services.sharing.sharedFiles).toMatchObject([
    { fileName: 'salejot-backup-2027-03-24.salejot' },
  ]);
});

test('records the time of the backup', async () => {
  const scope = await createTestScope();
  await shareBackup(scope);
  expect(await getLastBackupAt(scope)).toEqual(new Date(TEST_NOW));
});

test('leaves no copy on the phone', async () => {
  const scope = await createTestScope();
  await shareBackup(scope);
  expect(await listStoredFiles(scope)).toEqual([]);
});

test('replaces the partial file of an interrupted export', async () => {
  const scope = await createTestScope();
  const { files, sharing } = scope.services;
  await files.createDirectory(scope.fileDirectory);
  await files.writeFile(`${scope.fileDirectory}/export.sqlite`, 'SQL', 'utf8');

  await shareBackup(scope);

  expect(sharing.sharedFiles).toHaveLength(1);
});

test('does not share a file that fails verification', async () => {
  const scope = await createTestScope();
  const { files, sharing } = scope.services;
  const { writeBytes } = files;
  jest
    .spyOn(files, 'writeBytes')
    .mockImplementation((path, bytes) =>
      writeBytes(path, bytes.slice(0, 8192)),
    );

  await expect(shareBackup(scope)).rejects.toThrow(/malformed/);

  expect(sharing.sharedFiles).toEqual([]);
  expect(await listStoredFiles(scope)).toEqual([]);
});

test.each(['fileWrite', 'share'])(
  'records no backup if %s fails',
  async operation => {
    const scope = await createTestScope({ switches: { [operation]: 'fail' } });
    await expect(shareBackup(scope)).rejects.toThrow(operation);
    expect(await getLastBackupAt(scope)).toBeNull();
  },
);
