import { pickBackupFile, shareBackup } from '../steps/backup';
import { pressButton } from '../steps/controls';
import { test } from '../support/fixtures';

const USER_VERSION_OFFSET = 60;
const LONGEST_NAME =
  'The Riverside Artisan Bakery, Patisserie and Celebration Cake Company of Mill Ln';

test('first backup', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ generatedEntryCount: 200 });
  await page
    .getByRole('button', { name: 'Back up now' })
    .scrollIntoViewIfNeeded();
  await captureScreen('backup-reminder');

  await phone.setSwitches({ databaseRead: 'hang' });
  await pressButton(page, 'Back up now');
  await page.getByText('Restore a backup').waitFor();
  await captureScreen('backup-loading');

  await phone.setSwitches({ databaseRead: 'fail' });
  await page.getByText("Couldn't load your backup details").waitFor();
  await captureScreen('backup-load-failed');

  await phone.setSwitches({ databaseRead: 'succeed', fileWrite: 'hang' });
  await pressButton(page, 'Retry');
  await page.getByText('One file holds everything').waitFor();
  await captureScreen('backup-never');

  await pressButton(page, 'Back up now');
  await page.getByText('Making your backup').waitFor();
  await captureScreen('backup-busy');

  await phone.setSwitches({ fileWrite: 'fail' });
  await page.getByText("Couldn't make the backup").waitFor();
  await captureScreen('backup-failed');
});

test('backup, restore and undo', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await phone.navigate('Backup');
  await page.getByText('One file holds everything').waitFor();
  await captureScreen('backup');

  const backupFile = await shareBackup(phone);
  await captureScreen('backup-done');

  await phone.executeSql(
    "UPDATE entry SET updated_at = '2027-03-25' WHERE date = '2027-03-24'",
  );
  await pressButton(page, 'Restore a backup');
  await pickBackupFile(page, backupFile);
  await page.getByText('R-0013').waitFor();
  await captureScreen('restore-preview');

  await pressButton(page, 'Restore this backup');
  await page.getByText('Replace your journal?').waitFor();
  await captureScreen('restore-confirmation');

  await pressButton(page, 'Replace journal');
  await page.getByText('Your journal is restored').waitFor();
  await captureScreen('restore-done');

  await pressButton(page, /^Back$/);
  await page.getByText(/^Restored /).scrollIntoViewIfNeeded();
  await captureScreen('backup-after-restore');

  await pressButton(page, 'Undo restore');
  await page.getByText('Undo the restore?').waitFor();
  await captureScreen('restore-undo');
});

test('failed restore', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({
    profile: { name: LONGEST_NAME },
    receipts: [{}, {}],
  });
  await phone.navigate('Backup');
  const backupFile = await shareBackup(phone);
  await phone.executeSql('DELETE FROM business_profile');
  await phone.relaunch();
  await pressButton(page, 'Restore from a backup');
  await pickBackupFile(page, backupFile);

  await page.getByLabel('Next receipt number').fill('2');
  await pressButton(page, 'Restore this backup');
  await page.getByText('Lower numbers are taken').scrollIntoViewIfNeeded();
  await captureScreen('restore-setup-number-error');

  await page.getByLabel('Next receipt number').fill('20');
  await phone.setSwitches({ databaseWrite: 'hang' });
  await pressButton(page, 'Restore this backup');
  await page.getByText('Restoring your journal').waitFor();
  await captureScreen('restore-busy');

  await phone.setSwitches({ databaseWrite: 'fail' });
  await page.getByText("Couldn't restore").waitFor();
  await captureScreen('restore-failed');
});

test('refused files', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('Backup');
  const backupFile = await shareBackup(phone);
  await pressButton(page, 'Restore a backup');
  await page.getByText('Bring your journal back').waitFor();
  await captureScreen('restore-pick');

  await phone.setSwitches({ fileWrite: 'hang' });
  await pickBackupFile(page, backupFile);
  await page.getByText('Checking your file').waitFor();
  await captureScreen('restore-checking');

  await phone.setSwitches({ fileWrite: 'fail' });
  await page.getByText("Couldn't open this file").waitFor();
  await captureScreen('restore-refused-unreadable');

  await phone.setSwitches({ fileWrite: 'succeed' });
  const newerFile = Buffer.from(backupFile);
  newerFile.writeUInt32BE(99, USER_VERSION_OFFSET);
  for (const [name, title, file] of [
    ['empty', 'This file is empty', Buffer.alloc(0)],
    ['other-file', "isn't a Salejot backup", Buffer.from('Date,Title,Amount')],
    ['damaged', 'incomplete or damaged', backupFile.subarray(0, 5000)],
    ['newer', 'from a newer Salejot', newerFile],
  ]) {
    await pickBackupFile(page, file);
    await page.getByText(title).waitFor();
    await captureScreen(`restore-refused-${name}`);
  }
});
