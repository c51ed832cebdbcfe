import { test } from '../support/fixtures';

test('setup', async ({ page, openApp, captureScreen }) => {
  await openApp({ profile: null, switches: { imagePick: 'fail' } });
  const nameField = page.getByRole('textbox', { name: 'Business name' });
  await nameField.fill('Fern & Flour Bakery');
  await captureScreen('setup');

  await nameField.clear();
  await page.getByRole('button', { name: 'Add a logo' }).click();
  await page.getByRole('button', { name: 'Finish setup' }).click();
  await captureScreen('setup-invalid');

  await page.getByRole('button', { name: /^Currency/ }).click();
  await captureScreen('setup-currencies');

  await page.getByRole('textbox', { name: /^Search/ }).fill('doubloon');
  await captureScreen('setup-currencies-no-match');
});

test('settings', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-scrolled');

  await page.getByRole('button', { name: /Appearance/ }).click();
  await captureScreen('settings-appearance');
  await page.getByRole('button', { name: 'Close' }).click();

  await phone.navigate('BusinessProfile');
  await captureScreen('settings-business-profile');

  await phone.navigate('About');
  await captureScreen('settings-about');
});

test('launch', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({
    switches: { databaseOpen: 'hang' },
    waitsForLaunch: false,
  });
  await captureScreen('launch');

  await phone.setSwitches({ databaseOpen: 'fail' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('launch-failed');
});
