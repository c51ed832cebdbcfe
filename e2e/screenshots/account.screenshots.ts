import { attachScreenshot } from '../steps/feedback';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('Account and its forms', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('Account');
  await captureScreen('account');

  await phone.navigate('ChangeEmail');
  await captureScreen('change-email');

  await phone.navigate('ChangePassword');
  await page.getByLabel('Current password').fill('incorrect');
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText("isn't right").waitFor();
  await captureScreen('change-password-refused');

  await page.route(`${API_URL}/account/password`, route => route.abort());
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByText("can't be reached").waitFor();
  await captureScreen('change-password-unreachable');

  await phone.navigate('DeleteAccount');
  await captureScreen('delete-account');
});

test('Send feedback', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('Feedback');
  await captureScreen('feedback');

  await page
    .getByLabel('Your message')
    .fill("I'd love to see which market day earns me the most over a year.");
  await attachScreenshot(page);
  await captureScreen('feedback-filled');

  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
  await captureScreen('feedback-sent');
});

test('Sign out', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('Tabs', { screen: 'Settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('sign-out');
});
