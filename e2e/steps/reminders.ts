import type { Page } from '@playwright/test';
import { addEntry } from './entry';
import { finishSetup } from './setup';

/** Starts on Setup, because a seeded profile has already declined the offer. */
export async function openRemindersOffer(page: Page) {
  await finishSetup(page, 'Fern & Flour Bakery');
  await addEntry(page, { type: 'in', amount: '118.50', title: 'Market stall' });
  await page.getByRole('heading', { name: 'First entry logged' }).waitFor();
}
