import {
  openPeriodSheet,
  scrollToCenter,
  selectCustomRange,
  selectPeriod,
} from '../steps/home';
import { test } from '../support/fixtures';
import { EXTREME_ENTRIES, LOSS_ENTRIES } from './figureSamples';

test('home', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await page.getByText('Top sources').waitFor();
  await captureScreen('home');

  await scrollToCenter(page.getByText('Top costs'));
  await captureScreen('home-scrolled');

  await openPeriodSheet(page);
  await captureScreen('home-period-sheet');
  await page.keyboard.press('Escape');

  await selectPeriod(page, 'Today');
  await captureScreen('home-today');

  await selectPeriod(page, 'This week');
  await scrollToCenter(page.getByText('Top sources'));
  await captureScreen('home-week');

  await selectCustomRange(phone, { start: '2026-04-01', end: '2027-03-31' });
  await scrollToCenter(page.getByText('Top sources'));
  await captureScreen('home-twelve-months');

  await selectCustomRange(phone, { start: '1990-01-01', end: '2027-03-31' });
  await captureScreen('home-decades');
});

test('home while loading, then empty', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp({ switches: { databaseAggregate: 'hang' } });
  await captureScreen('home-loading');

  await phone.setSwitches({ databaseAggregate: 'fail' });
  await page.getByText("Couldn't update your figures").waitFor();
  await captureScreen('home-failed-without-totals');

  await phone.setSwitches({ databaseAggregate: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Log your first sale or cost').waitFor();
  await captureScreen('home-empty');
});

test('home after a failed refresh', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp({ hasDemoData: true });
  await page.getByRole('button', { name: 'Log again' }).first().click();
  await phone.setSwitches({ databaseAggregate: 'fail' });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText("Couldn't update your figures").waitFor();
  await captureScreen('home-failed');
});

test('home in a new month', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await phone.setSwitches({ now: '2027-04-01T09:41' });
  await phone.relaunch();
  await page.getByText('Nothing logged in April').waitFor();
  await captureScreen('home-new-month');

  await phone.setSwitches({ now: '2028-01-01T09:41' });
  await phone.relaunch();
  await page.getByText('See last month').waitFor();
  await captureScreen('home-new-year');
});

test('home with a loss', async ({ page, openApp, captureScreen }) => {
  await openApp({ entries: LOSS_ENTRIES });
  await page.getByText('Top costs').waitFor();
  await captureScreen('home-loss');
});

test('home with a future cost', async ({ page, openApp, captureScreen }) => {
  await openApp({
    entries: [...LOSS_ENTRIES, { date: '2027-03-31', type: 'out' }],
  });
  await page.getByText('So far').waitFor();
  await captureScreen('home-future-cost');
});

test('home with extreme values', async ({ page, openApp, captureScreen }) => {
  await openApp({
    entries: EXTREME_ENTRIES,
    profile: {
      name: 'The Riverside Wholesale Grain, Provisions and Catering Company',
      currency: 'NGN',
    },
  });
  await page.getByText('Top sources').waitFor();
  await captureScreen('home-extremes');

  await scrollToCenter(page.getByText('Top sources'));
  await captureScreen('home-extremes-scrolled');

  await page.getByRole('button', { name: 'See all sources' }).click();
  await page.getByText('from 2 sources').waitFor();
  await captureScreen('groups-extremes');
});

test('all groups', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await page.getByRole('button', { name: 'See all costs' }).click();
  await selectPeriod(page, 'This year');
  await page.getByText('kinds of cost').waitFor();
  await captureScreen('groups');

  await selectCustomRange(phone, { start: '2020-01-01', end: '2020-01-31' });
  await page.getByText('No money out for this period').waitFor();
  await captureScreen('groups-empty');

  await phone.setSwitches({ databaseAggregate: 'fail' });
  await selectPeriod(page, 'Last month');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('groups-failed');
});
