import type { Page } from '@playwright/test';
import type { Phone } from '../support/phone';
import { printPdfPages } from './pdf';

export async function openStatementExport(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export a statement' }).click();
}

export async function shareStatement(page: Page) {
  await page.getByRole('button', { name: 'Share statement' }).click();
}

/** Shares the open statement, and returns the text of each page of its PDF. */
export async function printStatement(phone: Phone, outputPath?: string) {
  await shareStatement(phone.page);
  const { text } = await phone.waitForSharedFile();
  return printPdfPages(phone.page, text, outputPath);
}
