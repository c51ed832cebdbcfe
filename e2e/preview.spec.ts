import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('a write survives a reload while the server is unreachable', async ({
  page,
  openApp,
}) => {
  const phone = await openApp({ entries: [{ amountMinor: 100 }] });
  await phone.executeSql('UPDATE entry SET amount_minor = 250');
  await page.route(`${API_URL}/**`, route => route.abort());

  await phone.relaunch();

  await expect(
    page.getByRole('button', { name: 'Profit, $2.50' }),
  ).toBeVisible();
});

test('Escape acts as the back button', async ({ page, openApp }) => {
  const phone = await openApp();
  await phone.navigate('About');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeHidden();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the control panel loads the demo data', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Load demo data' }).click();

  await expect(
    page.getByRole('heading', { name: 'Fern & Flour Bakery' }),
  ).toBeVisible();
});

test('the control panel lists notifications in firing order', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openApp({ switches: { now: '2027-03-27T12:00' } });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^Weekly/ }).click();
  await page.getByRole('switch', { name: /^Weekly/, checked: true }).waitFor();
  await page.getByRole('switch', { name: /^Nudge/ }).click();

  await page.getByText('Notifications', { exact: true }).click();

  await expect(page.getByRole('listitem')).toContainText([
    'Sat 27 Mar, 19:00',
    'Sun 28 Mar, 09:00',
    'Sun 28 Mar, 19:00',
  ]);
});
