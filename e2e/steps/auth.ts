import type { Page } from '@playwright/test';
import type { Credentials } from '../../src/domain/account/fieldRules';

/** Starts on Welcome, and does not wait for the server's answer. */
export function signUp(page: Page, credentials: Credentials) {
  return submitCredentials(page, 'Create account', credentials);
}

/** Starts on Welcome, and does not wait for the server's answer. */
export function signIn(page: Page, credentials: Credentials) {
  return submitCredentials(page, 'Sign in', credentials);
}

async function submitCredentials(
  page: Page,
  buttonName: string,
  { email, password }: Credentials,
) {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button.click();
}

/** Starts on Sign in. */
export async function requestResetLink(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send reset link' }).click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}
