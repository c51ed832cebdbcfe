import {
  deleteSelection,
  dragRowLeft,
  getEntryRow,
  getEntryRows,
  openActivity,
  searchEntries,
  startSelection,
} from '../steps/activity';
import { test } from '../support/fixtures';

const LONG_TITLE =
  'Three-tier wedding cake with sugar flowers, boxed, delivered';
const MARCH = { start: '2027-03-01', end: '2027-03-31' };

test('activity and its filters', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await openActivity(page);
  await getEntryRows(page).first().waitFor();
  await captureScreen('activity');

  await page.getByRole('button', { name: 'Dates' }).click();
  await captureScreen('activity-dates');
  await page.getByRole('button', { name: 'Close' }).click();

  await searchEntries(page, 'zucchini');
  await page.getByText('No entries match').waitFor();
  await captureScreen('activity-no-results');

  const filter = { type: 'in', title: 'Market stall', range: MARCH } as const;
  await phone.navigate('Tabs', { screen: 'Activity', params: { filter } });
  await page
    .getByText(/^\d+ entries$/)
    .filter({ visible: true })
    .last()
    .waitFor();
  await captureScreen('activity-filtered');

  await dragRowLeft(page, getEntryRows(page).first());
  await captureScreen('activity-swipe');
});

test('activity without rows', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await page.getByText('Log your first sale or cost').waitFor();
  await phone.setSwitches({ databaseRead: 'hang' });
  await openActivity(page);
  await captureScreen('activity-loading');

  await phone.setSwitches({ databaseRead: 'fail' });
  await page.getByText("Couldn't load your entries").waitFor();
  await captureScreen('activity-failed');

  await phone.setSwitches({ databaseRead: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('Nothing logged yet').waitFor();
  await captureScreen('activity-empty');

  await phone.navigate('RecentlyDeleted');
  await page.getByText('Nothing deleted').waitFor();
  await captureScreen('recently-deleted-empty');
});

test('activity with extreme values', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const amountMinor = 99_999_999_999;
  await openApp({
    entries: [{ title: LONG_TITLE, amountMinor: 450, type: 'out' }],
    receipts: [
      { title: 'Cake order', customerName: 'Corner Café', isDraft: true },
      { title: LONG_TITLE, amountMinor, note: LONG_TITLE },
    ],
  });
  await openActivity(page);
  await searchEntries(page, 'cake');
  await page.getByText('3 entries').last().waitFor();
  await captureScreen('activity-extremes');
});

test('selection and deletion', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await openActivity(page);
  await startSelection(page, getEntryRow(page, 'Bread order'));
  await page.getByRole('checkbox', { name: 'Delivery' }).first().click();
  await page.getByRole('checkbox', { name: 'Stock' }).first().click();
  await captureScreen('activity-selection');

  await page.getByRole('button', { name: 'Delete (3)' }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('activity-confirm-deletion');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel' })
    .click();

  await deleteSelection(page);
  await page.getByText('3 entries deleted').waitFor();
  await captureScreen('activity-undo');

  await page.getByText('3 entries deleted').waitFor({ state: 'hidden' });
  await phone.navigate('RecentlyDeleted');
  await page.getByText('30 days left').waitFor();
  await captureScreen('recently-deleted');

  await getEntryRow(page, 'Stock').click();
  await page.getByText('Restore all 3 deleted together').waitFor();
  await captureScreen('recently-deleted-entry');

  await page.getByRole('button', { name: 'Delete for good' }).click();
  await captureScreen('recently-deleted-confirm-purge');
});
