import { expect, type Page } from '@playwright/test';

function getSubscribeButton(page: Page) {
  return page.getByRole('button', { name: /^Subscribe for / });
}

export async function expectPaywall(page: Page) {
  await expect(getSubscribeButton(page)).toBeVisible();
}

/** Purchases Pro on the open Paywall, and leaves its success state. */
export async function purchasePro(page: Page) {
  await getSubscribeButton(page).click();
  await page.getByRole('button', { name: /^(Continue|Back to your)/ }).click();
}
