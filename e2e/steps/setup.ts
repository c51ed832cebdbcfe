import { expect, type Page } from '@playwright/test';
import { chooseFile } from './controls';

export async function finishSetup(page: Page, businessName: string) {
  await page.getByRole('textbox', { name: 'Business name' }).fill(businessName);
  await page.getByRole('button', { name: 'Finish setup' }).click();
  await expect(page.getByRole('heading', { name: businessName })).toBeVisible();
}

export async function pickLogo(page: Page, filePath: string) {
  await chooseFile(page, 'Add a logo', filePath);
  await expect(page.getByRole('button', { name: 'Remove logo' })).toBeVisible();
}
