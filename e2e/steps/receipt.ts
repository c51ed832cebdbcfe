import { expect, type Page } from '@playwright/test';
import { openActivity } from './activity';

interface TypedItem {
  description: string;
  quantity: string;
  unitPrice: string;
}

interface TypedReceipt {
  customer?: string;
  items?: TypedItem[];
  /** For a receipt without items. */
  amount?: string;
}

export async function openNewReceipt(page: Page) {
  await openActivity(page);
  await page.getByRole('button', { name: 'New receipt' }).click();
}

export async function addItem(page: Page, item: TypedItem) {
  await page.getByRole('button', { name: 'Add item' }).click();
  await page
    .getByLabel(/^Item \d+ description$/)
    .last()
    .fill(item.description);
  await page
    .getByLabel(/^Item \d+ quantity$/)
    .last()
    .fill(item.quantity);
  await page
    .getByLabel(/^Item \d+ unit price$/)
    .last()
    .fill(item.unitPrice);
}

export async function fillReceipt(
  page: Page,
  { customer, items = [], amount }: TypedReceipt,
) {
  if (customer !== undefined) {
    await page.getByRole('textbox', { name: 'Customer' }).fill(customer);
  }
  for (const item of items) {
    await addItem(page, item);
  }
  if (amount !== undefined) {
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  }
}

export async function pressPreview(page: Page) {
  await page.getByRole('button', { name: 'Preview', exact: true }).click();
}

/** Logs a sale through New receipt, and ends on the preview of its draft. */
export async function createDraftReceipt(page: Page, receipt: TypedReceipt) {
  await openNewReceipt(page);
  await fillReceipt(page, receipt);
  await pressPreview(page);
  await expectDraftPreview(page);
}

export async function expectDraftPreview(page: Page) {
  await expect(page.getByText('Receipt not shared yet.')).toBeVisible();
}

export async function shareReceipt(page: Page, format: 'image' | 'PDF') {
  await page.getByRole('button', { name: `Share as ${format}` }).click();
}

/** Opens the preview of the newest receipt in Activity. */
export async function openReceipt(page: Page) {
  await openActivity(page);
  await page
    .getByRole('button', { name: /^View (draft )?receipt for / })
    .first()
    .click();
  await expect(page.getByText('Total paid')).toBeVisible();
}
