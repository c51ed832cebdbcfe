import { expect, type Page } from '@playwright/test';

interface TypedEntry {
  type: 'in' | 'out';
  amount: string;
  title: string;
}

export async function openAddEntry(page: Page) {
  await page.getByRole('button', { name: 'Add entry' }).click();
}

export async function typeOnKeypad(page: Page, text: string) {
  const keyNames = { '.': 'Decimal point', '×': 'Times', '+': 'Plus' };
  for (const character of text) {
    const name = keyNames[character] ?? character;
    await page.getByRole('button', { name, exact: true }).click();
  }
}

/** Logs an entry for today through the tab bar's Add button. */
export async function addEntry(
  page: Page,
  { type, amount, title }: TypedEntry,
) {
  await openAddEntry(page);
  await page
    .getByRole('radiogroup', { name: 'Money in or out' })
    .getByRole('radio', { name: `Money ${type}` })
    .click();
  await typeOnKeypad(page, amount);
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Add entry' })).toBeHidden();
}
