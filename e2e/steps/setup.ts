import { expect, type Page } from '@playwright/test';

export async function finishSetup(page: Page, businessName: string) {
  await page.getByRole('textbox', { name: 'Business name' }).fill(businessName);
  await page.getByRole('button', { name: 'Finish setup' }).click();
  await expect(page.getByRole('heading', { name: businessName })).toBeVisible();
}

export async function pickLogo(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a logo' }).click();
  await (await fileChooser).setFiles(filePath);
  await expect(page.getByRole('button', { name: 'Remove logo' })).toBeVisible();
}
