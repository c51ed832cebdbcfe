import { LARGEST_RECEIPT } from '../dev/sampleData/largestReceipt';
import { buildItem } from '../dev/sampleData/receiptFactories';
import { expectNoPageOverflow, printPdfPages } from './steps/pdf';
import { openReceipt, shareReceipt } from './steps/receipt';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const ARABIC_WORD = 'قهوة';

async function printReceipt(phone: Phone) {
  await openReceipt(phone.page);
  await shareReceipt(phone.page, 'PDF');
  const { text } = await phone.waitForSharedFile();
  return printPdfPages(phone.page, text);
}

test('the PDF prints markup, Japanese, Arabic and ₦ as typed', async ({
  openApp,
}) => {
  const items = ['翻訳料', `${ARABIC_WORD} 250`].map(description =>
    buildItem({ description }),
  );
  const phone = await openApp({
    profile: { currency: 'NGN' },
    receipts: [{ customerName: 'Tea & <Cake>', items }],
  });

  const [pageText] = await printReceipt(phone);

  for (const expectedText of ['Tea & <Cake>', '翻訳料', '₦9.00']) {
    expect(pageText).toContain(expectedText);
  }
  // Extraction yields the visual or the logical order, depending on the font.
  const visualOrder = [...ARABIC_WORD].reverse().join('');
  expect(pageText).toMatch(new RegExp(`250 ${visualOrder}|${ARABIC_WORD}`));
});

test('the largest receipt prints completely, with no page overflow', async ({
  openApp,
}) => {
  const phone = await openApp({ receipts: [LARGEST_RECEIPT] });

  const pageTexts = await printReceipt(phone);

  expectNoPageOverflow(pageTexts);
  expect(pageTexts.join().match(/#/g)).toHaveLength(50);
  expect(pageTexts.join().match(/Total paid/g)).toHaveLength(1);
  expect(pageTexts.at(-1)).toContain('Last line');
});

test('the shared image is a white PNG in the dark theme', async ({
  page,
  openApp,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const phone = await openApp({
    receipts: [{ isDraft: true }],
    logoSize: { width: 256, height: 256 },
  });
  await openReceipt(page);

  await shareReceipt(page, 'image');

  const { fileName, bytes } = await phone.waitForSharedFile();
  const marginPixel = await page.evaluate(async pngBytes => {
    const image = await createImageBitmap(new Blob([pngBytes]));
    const context = new OffscreenCanvas(16, 16).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return [...context.getImageData(8, 8, 1, 1).data];
  }, bytes);
  expect(fileName).toBe('Receipt-R-0001.png');
  expect(marginPixel).toEqual([255, 255, 255, 255]);
});
