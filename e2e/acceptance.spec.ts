import { statSync } from 'node:fs';
import { buildEntries } from '../dev/sampleData/factories';
import {
  deleteSelection,
  getEntryRow,
  getEntryRows,
  openActivity,
  startSelection,
} from './steps/activity';
import { signUp } from './steps/auth';
import { expectPaywall, purchasePro } from './steps/billing';
import { addEntry } from './steps/entry';
import { expectHomeTotals, expectPeriod, getFigureAmount } from './steps/home';
import { printPdfPages } from './steps/pdf';
import {
  createDraftReceipt,
  expectDraftPreview,
  openReceipt,
  shareReceipt,
} from './steps/receipt';
import { openRemindersOffer } from './steps/reminders';
import { finishSetup, pickLogo } from './steps/setup';
import { openStatementExport } from './steps/statement';
import { buildCredentials } from './support/accounts';
import { expect, test } from './support/fixtures';
import { readPngSize, writeNoisePng } from './support/png';

const GREYED_TEXT_COLOR = 'rgb(99, 103, 111)';

function formatDollars(amountMinor: unknown) {
  return (Number(amountMinor) / 100).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
}

test('check 1: Setup with only a name and currency leads to an empty Home', async ({
  page,
  openApp,
}) => {
  await openApp({ isSignedIn: false });
  await signUp(page, buildCredentials());

  await finishSetup(page, 'Corner Café');

  await expectHomeTotals(page, {
    moneyIn: '$0.00',
    moneyOut: '$0.00',
    profit: '$0.00',
  });
  await expect(page.getByText('Log your first sale or cost')).toBeVisible();
});

test('check 2: 100.00 in and 30.50 out make a profit of 69.50', async ({
  page,
  openApp,
}) => {
  await openApp();

  await addEntry(page, { type: 'in', amount: '100.00', title: 'Catering' });
  await addEntry(page, { type: 'out', amount: '30.50', title: 'Stock' });

  await expectPeriod(page, 'This month');
  await expectHomeTotals(page, {
    moneyIn: '$100.00',
    moneyOut: '$30.50',
    profit: '$69.50',
  });
});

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

test('check 4: a fourth free receipt opens the Paywall and keeps the draft', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ receipts: [{}, {}, {}] });
  await createDraftReceipt(page, { amount: '42.00' });

  await shareReceipt(page, 'PDF');

  await expectPaywall(page);
  await phone.relaunch();
  await openReceipt(page);
  await expectDraftPreview(page);
});

test('check 5: a free PDF has the app mark, and has none after upgrading', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ receipts: [{ isDraft: true }] });
  await openReceipt(page);

  await shareReceipt(page, 'PDF');
  const freeFile = await phone.waitForSharedFile(0);
  await page.getByRole('button', { name: 'Go Pro' }).click();
  await purchasePro(page);
  await shareReceipt(page, 'PDF');
  const proFile = await phone.waitForSharedFile(1);

  const [freeText] = await printPdfPages(page, freeFile.text);
  const [proText] = await printPdfPages(page, proFile.text);
  expect(freeText).toContain('Made with Salejot');
  expect(proText).toContain('R-0001');
  expect(proText).not.toContain('Salejot');
});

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

test('check 7: a new receipt of 2 × 15.00 logs a sale of 30.00 with its receipt', async ({
  page,
  openApp,
}) => {
  const phone = await openApp();

  await createDraftReceipt(page, {
    items: [{ description: 'Cake', quantity: '2', unitPrice: '15.00' }],
  });

  await phone.relaunch();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(
    page.getByRole('button', { name: 'Cake, +$30.00' }),
  ).toBeVisible();
  await page
    .getByRole('button', { name: 'View draft receipt for Cake' })
    .click();
  await expectDraftPreview(page);
  await expect(page.getByText('2 × $15.00')).toBeVisible();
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

test('check 9: a 40 MB photo becomes a logo of 512 px', async ({
  page,
  openApp,
}, testInfo) => {
  const photoPath = testInfo.outputPath('photo.png');
  await writeNoisePng(photoPath, 4400, 3300);
  expect(statSync(photoPath).size).toBeGreaterThan(40 * 1024 * 1024);
  const phone = await openApp({ profile: null });

  await pickLogo(page, photoPath);
  await finishSetup(page, 'Corner Café');

  const [logo] = await phone.executeSql('SELECT png_base64 FROM logo');
  expect(readPngSize(logo.png_base64)).toEqual({ width: 512, height: 384 });
});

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

test('check 12: Statement Export opens the Paywall on the free plan', async ({
  page,
  openApp,
}) => {
  await openApp();

  await openStatementExport(page);

  await expectPaywall(page);
});
