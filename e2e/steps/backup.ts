import type { Page } from '@playwright/test';
import type { Phone } from '../support/phone';
import { chooseFile } from './controls';

/** Presses Back up now on the Backup screen, and returns the shared file. */
export async function shareBackup(phone: Phone): Promise<Buffer> {
  await phone.page.getByRole('button', { name: 'Back up now' }).click();
  await phone.page.getByText('Backup made').waitFor();
  return Buffer.from((await phone.waitForSharedFile()).bytes);
}

export async function pickBackupFile(page: Page, buffer: Buffer) {
  await chooseFile(page, /^Choose (a|another) file$/, {
    name: 'salejot-backup.salejot',
    mimeType: 'application/octet-stream',
    buffer,
  });
}
