import { createDraftReceipt, expectDraftPreview } from './steps/receipt';
import { expect, test } from './support/fixtures';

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
