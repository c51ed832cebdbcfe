import type { Page } from '@playwright/test';
import { expectPaywall } from '../steps/billing';
import { test } from '../support/fixtures';

/** Longer than the app's timeout for a purchase. */
const OUTCOME_TIMEOUT_MS = 45_000;

async function pressAndWait(page: Page, buttonName: string, text: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page
    .getByText(text)
    .filter({ visible: true })
    .waitFor({ timeout: OUTCOME_TIMEOUT_MS });
}

test('paywall reasons', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  for (const reason of ['upgrade', 'receiptQuota', 'statement'] as const) {
    await phone.navigate('Paywall', { reason });
    await expectPaywall(page);
    await captureScreen(`paywall-${reason}`);
  }

  await pressAndWait(page, 'Subscribe', "You're on Salejot Pro");
  await captureScreen('paywall-success');
});

test('paywall without prices', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ switches: { products: 'hang' } });
  await phone.navigate('Paywall', { reason: 'receiptQuota' });
  await captureScreen('paywall-loading');

  await phone.setSwitches({ products: 'fail' });
  await page.getByText("Couldn't load the prices").waitFor();
  await captureScreen('paywall-prices-failed');

  await phone.setSwitches({ products: 'empty' });
  await pressAndWait(page, 'Retry', "Subscriptions aren't available yet");
  await captureScreen('paywall-unavailable');

  await phone.setSwitches({ isOnline: false });
  await page.getByText("You're offline").waitFor();
  await captureScreen('paywall-offline');
});

test('paywall outcomes', async ({ page, openApp, captureScreen }) => {
  test.slow();
  const phone = await openApp({ switches: { purchase: 'cancel' } });
  await phone.navigate('Paywall', { reason: 'upgrade' });
  await pressAndWait(page, 'Subscribe', 'Purchase cancelled');
  await captureScreen('paywall-cancelled');

  await pressAndWait(page, 'Restore', 'No subscription found');
  await captureScreen('paywall-nothing-to-restore');

  await phone.setSwitches({ purchase: 'fail' });
  await pressAndWait(page, 'Subscribe', "The purchase didn't go through");
  await captureScreen('paywall-purchase-failed');

  await phone.setSwitches({ purchase: 'hang' });
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await captureScreen('paywall-busy');

  await page
    .getByText("The store hasn't answered yet")
    .waitFor({ timeout: OUTCOME_TIMEOUT_MS });
  await captureScreen('paywall-timed-out');
});

test('plan and subscription', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await phone.navigate('Tabs', { screen: 'Settings' });
  await page.getByText('1 of 3 receipts left').waitFor();
  await captureScreen('plan-card-free');

  await pressAndWait(page, 'Free plan', 'Pro adds');
  await captureScreen('subscription-free');

  await phone.setSwitches({ hasRestorablePurchase: true });
  await pressAndWait(page, 'Restore purchase', 'Salejot Pro is active');
  await captureScreen('subscription-pro');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen('plan-card-pro');

  await pressAndWait(page, 'Salejot Pro', 'Included in your plan');
  await phone.setSwitches({ isOnline: false, now: '2028-03-25T09:41' });
  await pressAndWait(page, 'Restore purchase', "You're offline");
  await captureScreen('subscription-expired-offline');
});
