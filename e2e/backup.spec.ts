import { pickBackupFile, shareBackup } from './steps/backup';
import { expectHomeTotals } from './steps/home';
import { test } from './support/fixtures';

test('a restore and its undo persist across launches', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ entries: [{ amountMinor: 2500 }] });
  await phone.navigate('Backup');
  const backupFile = await shareBackup(phone);
  await phone.executeSql('UPDATE entry SET amount_minor = 900');

  await phone.navigate('Restore');
  await pickBackupFile(page, backupFile);
  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('button', { name: 'Replace journal' }).click();
  await page.getByText('Your journal is restored').waitFor();
  await phone.relaunch();
  await expectHomeTotals(page, { moneyIn: '$25.00' });

  await phone.navigate('Backup');
  await page.getByRole('button', { name: 'Undo restore' }).click();
  await page.getByRole('button', { name: 'Yes, undo it' }).click();
  await page.getByText('Restore undone').waitFor();
  await phone.relaunch();
  await expectHomeTotals(page, { moneyIn: '$9.00' });
});
