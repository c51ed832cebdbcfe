import { expect, type Locator, type Page } from '@playwright/test';

export async function openActivity(page: Page) {
  await page.getByRole('tab', { name: 'Activity' }).click();
}

/** A row's accessible name is its title, a comma and a signed amount. */
export function getEntryRows(page: Page) {
  return page.getByRole('button', { name: /, [+−]/ });
}

export function getEntryRow(page: Page, title: string) {
  return getEntryRows(page)
    .filter({ has: page.getByText(title, { exact: true }) })
    .first();
}

export async function searchEntries(page: Page, query: string) {
  await page.getByLabel('Search titles and notes').fill(query);
}

/** Presses and holds `row` until it is selected. */
export async function startSelection(page: Page, row: Locator) {
  await row.hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
}

/** Leaves the pointer down: `page.mouse.up()` completes the swipe. */
export async function dragRowLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  const startX = x + width - 1;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - 150, y + height / 2, { steps: 5 });
}

export async function deleteSelection(page: Page) {
  await page.getByRole('button', { name: /^Delete \(/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
}
