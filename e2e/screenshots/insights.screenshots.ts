import { scrollToCenter, selectPeriod } from '../steps/home';
import { test } from '../support/fixtures';
import { EXTREME_ENTRIES, LOSS_ENTRIES } from './figureSamples';

test('insights', async ({ page, openApp, captureScreen }) => {
  await openApp({ hasDemoData: true });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Biggest cost').waitFor();
  await captureScreen('insights');

  await selectPeriod(page, 'Last month');
  await scrollToCenter(page.getByText('Strongest weekday'));
  await captureScreen('insights-scrolled');
});

test('insights while loading, then empty', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp({ switches: { databaseAggregate: 'hang' } });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await captureScreen('insights-loading');

  await phone.setSwitches({ databaseAggregate: 'fail' });
  await page.getByText("Couldn't update your insights").waitFor();
  await captureScreen('insights-failed');

  await phone.setSwitches({ databaseAggregate: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Insights appear after a few entries.').waitFor();
  await captureScreen('insights-empty');
});

test('insights with a loss', async ({ page, openApp, captureScreen }) => {
  await openApp({ entries: LOSS_ENTRIES });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Biggest cost').waitFor();
  await captureScreen('insights-loss');
});

test('insights with extreme values', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ entries: EXTREME_ENTRIES, profile: { currency: 'NGN' } });
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByText('Biggest cost').waitFor();
  await captureScreen('insights-extremes');
});
