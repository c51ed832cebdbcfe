import type { Page } from '@playwright/test';
import type { Phone } from '../support/phone';

/** Presses Back up now on the Backup screen, and returns the shared file. */
export async function shareBackup(phone: Phone): Promise<Buffer> {
  await phone.page.getByRole('button', { name: 'Back up now' }).click();
  await phone.page.getByText('Backup made').waitFor();
  return Buffer.from((await phone.waitForSharedFile()).bytes);
}

export async function pickBackupFile(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await fileChooser.setFiles({
    name: 'salejot-backup.salejot',
    mimeType: 'application/octet-stream',
    buffer,
  });
}
