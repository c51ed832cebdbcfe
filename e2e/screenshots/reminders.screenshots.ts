import { openRemindersOffer } from '../steps/reminders';
import { test } from '../support/fixtures';

test('reminders', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ profile: null });
  await openRemindersOffer(page);
  await captureScreen('reminders-offer');

  await page.getByRole('button', { name: 'Turn on reminders' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('reminders-settings');

  await page.getByRole('button', { name: 'Summary day and time' }).click();
  await captureScreen('reminders-summary-time');
  await page.getByRole('button', { name: 'Close' }).click();

  await phone.setSwitches({
    lifecycleState: 'background',
    notificationPermission: 'denied',
  });
  await phone.setSwitches({ lifecycleState: 'active' });
  await page.getByRole('button', { name: 'Open phone settings' }).waitFor();
  await captureScreen('reminders-denied');
});

test('reminders loading', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.evaluate(() => {
    window.salejot.services.notifications.getPermissionStatus = () =>
      new Promise(() => {});
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('receipts left this month').waitFor();

  await captureScreen('reminders-loading');
});

test('reminders read failure', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.evaluate(() => {
    window.salejot.services.notifications.getPermissionStatus = () =>
      Promise.reject(new Error('Permission read failed'));
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText("Couldn't load your reminders.").waitFor();

  await captureScreen('reminders-load-failed');
});
