import { signIn, signUp } from '../steps/auth';
import { requestSession } from '../support/accounts';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test('Welcome and Create account', async ({ page, openApp, captureScreen }) => {
  await openApp({ isSignedIn: false });
  await captureScreen('welcome');

  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreen('create-account');

  await page.getByRole('button', { name: 'Back' }).click();
  await signUp(page, { email: 'owner@example', password: 'short' });
  await captureScreen('create-account-invalid');
});

test('Welcome after a revocation', async ({
  page,
  request,
  openApp,
  credentials,
  captureScreen,
}) => {
  await openApp({ switches: { locale: 'en-UG' } });
  const { token } = await requestSession(request, '/auth/login', credentials);
  await request.put(`${API_URL}/account/password`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { currentPassword: credentials.password, newPassword: 'a new one' },
  });
  await page.getByText('still on this phone').waitFor();
  await captureScreen('welcome-revoked');
});

test('Welcome after a keystore error', async ({ openApp, captureScreen }) => {
  await openApp({ switches: { secureStorage: 'fail' } });
  await captureScreen('welcome-keystore-error');
});

test('Sign in', async ({ page, openApp, credentials, captureScreen }) => {
  const phone = await openApp({ isSignedIn: false });
  await signIn(page, { ...credentials, password: 'incorrect' });
  await page.getByText("don't match").waitFor();
  await captureScreen('sign-in-refused');

  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await phone.setSwitches({ isOnline: false });
  await captureScreen('sign-in-offline');

  await phone.setSwitches({ isOnline: true });
  await page.evaluate(() => {
    window.salejot.services.accountsApi.logIn = () => new Promise(() => {});
  });
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await page.getByText('Still trying').waitFor();
  await captureScreen('sign-in-slow');
});

test('Forgot password', async ({
  page,
  request,
  openApp,
  credentials: { email },
  captureScreen,
}) => {
  const dailyResetLimit = 5;
  const submitButton = page.getByRole('button', { name: 'Send reset link' });
  const phone = await openApp({ isSignedIn: false });
  await phone.navigate('ForgotPassword', { email });
  await captureScreen('forgot-password');

  await submitButton.click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
  await captureScreen('forgot-password-sent');

  for (let count = 1; count < dailyResetLimit; count++) {
    await request.post(`${API_URL}/auth/reset`, { data: { email } });
  }
  await page.getByRole('button', { name: 'Try again' }).click();
  await submitButton.click();
  await page.getByText('Too many tries').waitFor();
  await captureScreen('forgot-password-rate-limited');
});
