import {
  buildItem,
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { createTestScope } from '../../../dev/testing/testScope';
import { createLocale } from '../../domain/locale';
import { shareReceipt } from './shareReceipt';

async function shareAsPdf(scope, entryId) {
  const { localization, sharing } = scope.services;
  const locale = createLocale(localization.getDeviceLocale());
  await shareReceipt(scope, { entryId, format: 'pdf', locale });
  return sharing.sharedFiles[0];
}

async function getSharedHtml(receiptOverrides, scopeOptions) {
  const scope = await createTestScope(scopeOptions);
  const entryId = await createIssuedReceipt(scope.database, receiptOverrides);
  return (await shareAsPdf(scope, entryId)).text;
}

test('rejects a draft', async () => {
  const scope = await createTestScope();
  const entryId = await createDraftReceipt(scope.database);

  await expect(shareAsPdf(scope, entryId)).rejects.toThrow('no issued receipt');
});

test('escapes user text in every field', async () => {
  const text = 'Tea & <Cake>';
  const html = await getSharedHtml(
    {
      customerName: text,
      items: [buildItem({ description: text })],
      sale: { note: text },
      showNote: true,
    },
    { profile: { name: text, addressText: text, contactLine: text } },
  );

  expect(html).not.toContain('<Cake>');
  expect(html.match(/Tea &amp; &lt;Cake&gt;/g)).toHaveLength(6);
});

test('sets a content security policy that allows no script or request', async () => {
  expect(await getSharedHtml()).toContain(
    'default-src &#39;none&#39;; img-src data:;',
  );
});

test('omits the note unless showNote is set', async () => {
  const html = await getSharedHtml({ sale: { note: 'Pays late' } });

  expect(html).not.toContain('Pays late');
});

test('prints the title as the only line of a receipt without items', async () => {
  const html = await getSharedHtml({ sale: { title: 'Cake order' } });

  expect(html).toContain('Cake order');
  expect(html).not.toContain('Quantity');
});

test('prints 1.50 for three lines of 0.5 × 0.99', async () => {
  const item = buildItem({ quantityThousandths: 500, unitPriceMinor: 99 });

  const html = await getSharedHtml({ items: [item, item, item] });

  expect(html.match(/\$0\.50/g)).toHaveLength(3);
  expect(html).toContain('$1.50');
});

test('inlines the logo as a data URI', async () => {
  const logo = { id: 'logo', width: 1, height: 1, pngBase64: 'bG9nbw==' };

  expect(await getSharedHtml({}, { logo })).toContain(
    'src="data:image/png;base64,bG9nbw=="',
  );
});

test.each([
  [false, true],
  [true, false],
])(
  'with isPro %s, the presence of the app mark is %s',
  async (isPro, expected) => {
    const html = await getSharedHtml({}, { isPro });

    expect(html.includes('Made with Salejot')).toBe(expected);
  },
);

test.each([
  ['en-US', '612pt 792pt'],
  ['de-DE', '595pt 842pt'],
])('in %s, the page size is %s', async (locale, expectedSize) => {
  expect(await getSharedHtml({}, { switches: { locale } })).toContain(
    `size: ${expectedSize}`,
  );
});
