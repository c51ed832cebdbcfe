import type { Page } from '@playwright/test';
import { requestResetLink, signIn } from './steps/auth';
import { attachScreenshot } from './steps/feedback';
import { expectHomeTotals } from './steps/home';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

const NEW_PASSWORD = 'a brand new password';
const JPEG_SIGNATURE = '\xff\xd8\xff';

async function resetPasswordByMail(page: Page, email: string) {
  const mail = await waitForMail(({ to }) => to === email);
  await page.goto(mail.text.match(/http\S+\/auth\/reset\/confirm\S+/)![0]);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('heading', { name: 'Password changed' }).waitFor();
}

test('a password reset signs out another phone live and keeps its journal', async ({
  page,
  openApp,
  openSecondPhone,
  credentials: { email },
}) => {
  const phone = await openApp({ isSignedIn: false });
  const { page: otherPage } = await openSecondPhone({
    entries: [{ amountMinor: 6950 }],
  });
  await phone.navigate('SignIn');

  await requestResetLink(page, email);
  await resetPasswordByMail(page, email);

  await expect(otherPage.getByText('Your password was reset')).toBeVisible();
  await signIn(otherPage, { email, password: NEW_PASSWORD });
  await expectHomeTotals(otherPage, { profit: '$69.50' });
});

test('feedback with a picture reaches the support address', async ({
  page,
  openApp,
  credentials: { email },
}) => {
  const phone = await openApp();
  // Chromium exposes a multipart body only for an intercepted request.
  await page.route(`${API_URL}/feedback`, route => route.continue());
  await phone.navigate('Feedback');
  await page.getByLabel('Your message').fill('Café totals <b>overlap</b>');
  await attachScreenshot(page);

  const [request] = await Promise.all([
    page.waitForRequest(`${API_URL}/feedback`),
    page.getByRole('button', { name: 'Send', exact: true }).click(),
  ]);

  expect(request.postDataBuffer()?.toString('latin1')).toContain(
    `Content-Type: image/jpeg\r\n\r\n${JPEG_SIGNATURE}`,
  );
  expect(await waitForMail(({ text }) => text.includes(email))).toMatchObject({
    to: 'support@example.com',
    text: expect.stringContaining('Café totals <b>overlap</b>'),
  });
});

test('a deleted account cannot sign in', async ({
  page,
  openApp,
  credentials,
}) => {
  const phone = await openApp();
  await phone.navigate('DeleteAccount');
  await page.getByLabel('Your password').fill(credentials.password);
  await page.getByRole('button', { name: 'Delete account and' }).click();
  await page.getByText('your journal have been deleted').waitFor();

  await signIn(page, credentials);

  await expect(page.getByText("password don't match")).toBeVisible();
});
