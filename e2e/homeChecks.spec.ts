import { buildEntries } from '../dev/sampleData/factories';
import { addEntry } from './steps/entry';
import { expectHomeTotals, expectPeriod, getFigureAmount } from './steps/home';
import { expect, test } from './support/fixtures';

const GREYED_TEXT_COLOR = 'rgb(99, 103, 111)';

function formatDollars(amountMinor: unknown) {
  return (Number(amountMinor) / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
}

test('check 3: the totals of 2,000 entries equal a database query', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    entries: buildEntries(2000, index => ({
      type: index % 3 === 0 ? 'out' : 'in',
      amountMinor: 101 + index * 37,
      date: `2027-03-${String((index % 24) + 1).padStart(2, '0')}`,
    })),
  });

  const [{ inMinor, outMinor, profitMinor }] = await phone.executeSql(`
    SELECT
      sum(iif(type = 'in', amount_minor, 0)) AS inMinor,
      sum(iif(type = 'out', amount_minor, 0)) AS outMinor,
      sum(iif(type = 'in', amount_minor, -amount_minor)) AS profitMinor
    FROM entry
  `);

  await expectHomeTotals(page, {
    moneyIn: formatDollars(inMinor),
    moneyOut: formatDollars(outMinor),
    profit: formatDollars(profitMinor),
  });
});

test('check 8: a new month shows This year until its first entry', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ hasDemoData: true });
  await phone.setSwitches({ now: '2027-04-01T08:00' });
  await phone.relaunch();
  const banner = page.getByText('Nothing logged in April yet');
  await expectPeriod(page, 'This year');
  await expect(banner).toBeVisible();

  await addEntry(page, { type: 'in', amount: '12', title: 'Bread' });

  await expectPeriod(page, 'This month');
  await expectHomeTotals(page, { profit: '$12.00' });
  await expect(banner).toBeHidden();
});

test('check 11: a failed aggregate shows the banner and greys the totals', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({
    entries: [{ amountMinor: 10_000 }, { type: 'out', amountMinor: 3050 }],
  });
  await expectHomeTotals(page, { profit: '$69.50' });

  await phone.setSwitches({ databaseAggregate: 'fail' });
  await phone.relaunch();

  await expect(page.getByText("Couldn't update your figures")).toBeVisible();
  await expect(page.getByText('last updated 9:41 AM')).toHaveCount(3);
  for (const amount of [
    getFigureAmount(page, 'Money in', '$100.00'),
    getFigureAmount(page, 'Money out', '$30.50'),
    getFigureAmount(page, 'Profit', '$69.50'),
  ]) {
    await expect(amount).toHaveCSS('color', GREYED_TEXT_COLOR);
  }
});
