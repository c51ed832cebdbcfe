import {
  deleteSelection,
  getEntryRow,
  getEntryRows,
  openActivity,
  startSelection,
} from './steps/activity';
import { expectHomeTotals } from './steps/home';
import { expect, test } from './support/fixtures';

test('check 6: deleting three of five entries updates the list and the totals', async ({
  page,
  openApp,
}) => {
  await openApp({
    entries: [
      { title: 'Bread', amountMinor: 10_000 },
      { title: 'Cake', amountMinor: 20_000 },
      { title: 'Pastries', amountMinor: 40_000 },
      { title: 'Flour', amountMinor: 3000, type: 'out' },
      { title: 'Delivery', amountMinor: 500, type: 'out' },
    ],
  });
  await expectHomeTotals(page, { profit: '$665.00' });
  await openActivity(page);

  await startSelection(page, getEntryRow(page, 'Cake'));
  await page.getByRole('checkbox', { name: 'Pastries' }).click();
  await page.getByRole('checkbox', { name: 'Delivery' }).click();
  await deleteSelection(page);

  await expect(getEntryRows(page)).toHaveCount(2);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectHomeTotals(page, {
    moneyIn: '$100.00',
    moneyOut: '$30.00',
    profit: '$70.00',
  });
});
