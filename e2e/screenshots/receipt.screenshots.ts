import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  LARGEST_RECEIPT,
  repeatToLength,
} from '../../dev/sampleData/largestReceipt';
import { buildItem } from '../../dev/sampleData/receiptFactories';
import { printPdfPages } from '../steps/pdf';
import {
  addItem,
  expectDraftPreview,
  fillReceipt,
  openNewReceipt,
  openReceipt,
  pressPreview,
  shareReceipt,
} from '../steps/receipt';
import { BUILD_DIRECTORY } from '../support/environment';
import { test } from '../support/fixtures';
import type { LaunchOptions, Phone } from '../support/phone';

const profile = {
  addressText: '14 Mill Lane, Riverside',
  contactLine: 'hello@example.com',
};

const DOCUMENT_SEEDS: Record<string, LaunchOptions> = {
  'no-items-wide-logo': {
    profile,
    logoSize: { width: 512, height: 96 },
    receipts: [
      {
        title: repeatToLength('Wedding cake and dessert table ', 60),
        amountMinor: 99_999_999_999,
      },
    ],
  },
  'scripts-tall-logo': {
    profile: { ...profile, currency: 'NGN' },
    isPro: true,
    switches: { locale: 'en-NG' },
    logoSize: { width: 160, height: 512 },
    receipts: [
      {
        customerName: 'Tea & <Cake>',
        items: ['翻訳料', 'قهوة 250'].map(description =>
          buildItem({ description }),
        ),
      },
    ],
  },
  largest: {
    profile: {
      name: repeatToLength('Fern & Flour Bakery ', 80),
      addressText: repeatToLength('14 Mill Lane\n', 200),
      contactLine: repeatToLength('hello@example.com ', 120),
    },
    receipts: [LARGEST_RECEIPT],
  },
};

/** Shares the open receipt both ways, into build/screenshots/documents. */
async function saveDocuments(phone: Phone, name: string) {
  const basePath = path.join(BUILD_DIRECTORY, 'screenshots/documents', name);
  await shareReceipt(phone.page, 'image');
  const image = await phone.waitForSharedFile(0);
  await shareReceipt(phone.page, 'PDF');
  const pdf = await phone.waitForSharedFile(1);
  await printPdfPages(phone.page, pdf.text, `${basePath}.pdf`);
  await writeFile(`${basePath}.png`, image.bytes);
}

test('new receipt', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await openNewReceipt(page);
  await page
    .getByRole('button', { name: 'Corner Café', exact: true })
    .waitFor();
  await captureScreen('receipt-editor-empty');

  await fillReceipt(page, {
    customer: 'Corner Café',
    items: [
      { description: 'Sourdough loaf', quantity: '8', unitPrice: '4.50' },
      { description: 'Cinnamon bun', quantity: '10', unitPrice: '2.80' },
    ],
  });
  await page.getByRole('button', { name: 'Add item' }).click();
  await captureScreen('receipt-editor-suggestions');

  await addItem(page, {
    description: 'Rye bread, per kg',
    quantity: '1.5',
    unitPrice: '8.00',
  });
  await page.getByLabel('Log this sale as').fill('Bread order');
  await page
    .getByRole('textbox', { name: 'Note', exact: true })
    .fill('Paid by transfer');
  await page.getByRole('switch', { name: 'Show on receipt' }).click();
  await page.getByLabel('Item 3 unit price').focus();
  await captureScreen('receipt-editor');

  await phone.setSwitches({ keyboardHeight: 300 });
  await captureScreen('receipt-editor-keyboard');
  await phone.setSwitches({ keyboardHeight: 0 });

  await pressPreview(page);
  await expectDraftPreview(page);
  await captureScreen('receipt-preview-draft');

  await phone.setSwitches({ render: 'hang' });
  await shareReceipt(page, 'PDF');
  await page.getByText('No free receipts left').waitFor();
  await captureScreen('receipt-preview-busy');

  await phone.setSwitches({ render: 'fail' });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('receipt-preview-share-failed');

  await phone.setSwitches({ render: 'succeed' });
  await saveDocuments(phone, 'receipt');
});

test('editor errors', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ entries: [{}] });
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByRole('button', { name: 'Send receipt for' }).click();
  await addItem(page, { description: '', quantity: '0', unitPrice: '1.234' });
  await pressPreview(page);
  await page.getByText('Say what you sold.').waitFor();
  await captureScreen('receipt-editor-invalid');

  await page.getByRole('button', { name: 'Remove item 1' }).click();
  await addItem(page, {
    description: 'Cake',
    quantity: '1',
    unitPrice: '999999999.99',
  });
  await pressPreview(page);
  await page.getByRole('button', { name: 'Change amount' }).waitFor();
  await captureScreen('receipt-editor-amount-change');

  await phone.setSwitches({ databaseWrite: 'fail' });
  await page.getByRole('button', { name: 'Change amount' }).click();
  await page.getByText("Couldn't save").waitFor();
  await captureScreen('receipt-editor-save-failed');
});

test('loading and failed read', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.setSwitches({ databaseRead: 'hang' });
  await phone.navigate('ReceiptPreview', { entryId: 'missing' });
  await captureScreen('receipt-loading');

  await phone.setSwitches({ databaseRead: 'fail' });
  await page.getByText("Couldn't open this receipt").waitFor();
  await captureScreen('receipt-load-failed');

  await phone.setSwitches({ databaseRead: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('This receipt is no longer here').waitFor();
  await captureScreen('receipt-missing');
});

for (const [name, seed] of Object.entries(DOCUMENT_SEEDS)) {
  test(`receipt: ${name}`, async ({ page, openApp, captureScreen }) => {
    const phone = await openApp(seed);
    await openReceipt(page);
    await captureScreen(`receipt-preview-${name}`);
    await saveDocuments(phone, `receipt-${name}`);
  });
}
