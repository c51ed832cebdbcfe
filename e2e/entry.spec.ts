import { signUp } from './steps/auth';
import { addEntry, openAddEntry } from './steps/entry';
import { expectHomeTotals } from './steps/home';
import { finishSetup } from './steps/setup';
import { buildCredentials } from './support/accounts';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('a new owner sees the profit after a restart without the server', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ isSignedIn: false });
  await signUp(page, buildCredentials());
  await finishSetup(page, 'Corner Café');
  await addEntry(page, { type: 'in', amount: '100', title: 'Catering' });
  await page.getByRole('button', { name: 'Not now' }).click();
  await addEntry(page, { type: 'out', amount: '30.50', title: 'Stock' });

  await page.route(`${API_URL}/**`, route => route.abort('connectionrefused'));
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await phone.relaunch();

  await expectHomeTotals(page, { profit: '$69.50' });
});

test('the action bar is above a 300-high keyboard at 360 x 640', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const phone = await openApp({ entries: [{ id: 'entry-1' }] });
  await phone.navigate('EditEntry', { entryId: 'entry-1' });
  await page.getByRole('textbox', { name: 'Title' }).clear();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(/^Add a title/).waitFor();

  await phone.setSwitches({ keyboardHeight: 300 });

  for (const name of ['Delete', 'Send receipt', 'Save']) {
    await expect(async () => {
      const box = await page.getByRole('button', { name }).boundingBox();
      expect(box.y).toBeGreaterThan(0);
      expect(box.y + box.height).toBeLessThanOrEqual(640 - 300);
    }).toPass();
  }
});

test('a hardware keyboard types a calculation into the amount', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openAddEntry(page);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();

  await page.keyboard.type('3*4,50');

  await expect(page.getByText('$13.50')).toBeVisible();
});

test('a repeated Save focuses the title once it is the only invalid field', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openAddEntry(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: '5', exact: true }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
});

test('every digit of an amount is visible at font scale 2 and width 360', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp({
    profile: { currency: 'NGN' },
    entries: [{ amountMinor: 1_234_567_890 }],
    switches: { fontScale: 2 },
  });

  const amount = page
    .getByRole('button', { name: /^Profit/ })
    .getByText('₦12,345,678.90');

  await expect(amount).toBeInViewport({ ratio: 1 });
  expect(
    await amount.evaluate(element => element.scrollWidth - element.clientWidth),
  ).toBe(0);
});

test('the date is visible above the keypad at 360 x 640', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp({ entries: [{ title: 'Bread' }] });

  await openAddEntry(page);
  await page
    .getByText('Bread', { exact: true })
    .filter({ visible: true })
    .last()
    .click();

  await expect(
    page.getByRole('button', { name: 'Date: Today' }),
  ).toBeInViewport({ ratio: 1 });
});
