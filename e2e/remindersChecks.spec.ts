import { openRemindersOffer } from './steps/reminders';
import { expect, test } from './support/fixtures';

test('check 10: a denied permission leaves the reminders off, with a note', async ({
  page,
  openApp,
}) => {
  await openApp({ profile: null, switches: { notificationAnswer: 'denied' } });
  await openRemindersOffer(page);

  await page.getByRole('button', { name: 'Turn on reminders' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  for (const name of ['Weekly profit summary', 'Nudge on days you forget']) {
    await expect(page.getByRole('switch', { name })).not.toBeChecked();
  }
  await expect(
    page.getByText('Notifications are off for Salejot'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Open phone settings' }).click();
  await page.waitForFunction(
    () => window.salejot.services.notifications.settingsOpenCount === 1,
  );
});
