import { expectPaywall, purchasePro } from './steps/billing';
import { printPdfPages } from './steps/pdf';
import {
  createDraftReceipt,
  expectDraftPreview,
  openReceipt,
  shareReceipt,
} from './steps/receipt';
import { openStatementExport } from './steps/statement';
import { expect, test } from './support/fixtures';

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

test('check 12: Statement Export opens the Paywall on the free plan', async ({
  page,
  openApp,
}) => {
  await openApp();

  await openStatementExport(page);

  await expectPaywall(page);
});
