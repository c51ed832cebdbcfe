import fc from 'fast-check';
import { buildEntries, TEST_TODAY } from '../../../dev/sampleData/factories';
import { createTestScope } from '../../../dev/testing/testScope';
import { MAX_AMOUNT_MINOR } from '../../domain/entry';
import { addDaysToDate } from '../../domain/localDate';
import { createLocale } from '../../domain/locale';
import { createMoneyFormatter } from '../../domain/moneyFormat';
import { calculateProfit } from '../../domain/totals';
import { refreshOverview } from '../figures/refreshOverview';
import { shareStatement } from './shareStatement';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const ENTRY_COLUMN_COUNT = 5;

function requestStatement(scope, overrides) {
  return shareStatement(scope, {
    range: MARCH,
    locale: createLocale(scope.services.localization.getDeviceLocale()),
    onProgress() {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

async function getSharedHtml(scope, overrides) {
  await requestStatement(scope, overrides);
  return scope.services.sharing.sharedFiles[0].text;
}

function createProScope(seed) {
  return createTestScope({ isPro: true, ...seed });
}

function listTexts(html) {
  return [...html.matchAll(/<bdi>(.*?)<\/bdi>/g)].map(match => match[1]);
}

function listEntryRows(html) {
  return html
    .match(/<tr>.*?<\/tr>/gs)
    .map(listTexts)
    .filter(cells => cells.length === ENTRY_COLUMN_COUNT);
}

test('refuses the free plan', async () => {
  const scope = await createTestScope();

  expect(await requestStatement(scope)).toBe('proRequired');
  expect(scope.services.sharing.sharedFiles).toEqual([]);
});

test('refuses an expired subscription', async () => {
  const scope = await createProScope();
  scope.setSwitches({ now: '2028-03-25T09:00' });

  expect(await requestStatement(scope)).toBe('proRequired');
});

test('refuses a range of 367 days', async () => {
  const scope = await createProScope();
  const range = { start: '2026-01-01', end: '2027-01-02' };

  expect(await requestStatement(scope, { range })).toBe('rangeTooLong');
});

test('lists the entries of the range, oldest first', async () => {
  const scope = await createProScope({
    entries: [
      { date: '2027-04-01' },
      { date: '2027-03-31', title: 'Cake', amountMinor: 16_000 },
      { date: '2027-03-01', title: 'Rent', amountMinor: 65_000, type: 'out' },
      { date: '2027-02-28' },
    ],
  });

  expect(listEntryRows(await getSharedHtml(scope))).toEqual([
    ['Mar 1', 'Rent', '', '', '650.00'],
    ['Mar 31', 'Cake', '', '160.00', ''],
  ]);
});

test('prints the year of each date if the range spans two years', async () => {
  const scope = await createProScope({ entries: [{}] });
  const range = { start: '2026-03-24', end: '2027-03-24' };

  const [[dateText]] = listEntryRows(await getSharedHtml(scope, { range }));

  expect(dateText).toBe('Mar 24, 2027');
});

test('prints the number of an issued receipt and none for a draft', async () => {
  const scope = await createProScope({ receipts: [{}, { isDraft: true }] });

  const rows = listEntryRows(await getSharedHtml(scope));

  expect(rows.map(([, , number]) => number)).toEqual(['R-0001', '']);
});

test('omits notes', async () => {
  const scope = await createProScope({ entries: [{ note: 'Pays late' }] });

  expect(await getSharedHtml(scope)).not.toContain('Pays late');
});

test('escapes user text', async () => {
  const text = 'Tea & <Cake>';
  const scope = await createProScope({
    profile: { name: text },
    entries: [{ title: text }],
  });

  const html = await getSharedHtml(scope);

  expect(html).not.toContain('<Cake>');
  expect(html).toContain('Tea &amp; &lt;Cake&gt;');
});

test('labels a negative profit as a loss', async () => {
  const scope = await createProScope({ entries: [{ type: 'out' }] });

  const html = await getSharedHtml(scope);

  expect(html).toContain('Loss');
  expect(html).not.toContain('Profit');
});

test('yields to the event loop after each progress report', async () => {
  const scope = await createProScope({ entries: buildEntries(2000) });
  const events = [];

  await requestStatement(scope, {
    onProgress() {
      events.push('progress');
      setTimeout(() => events.push('timer'), 0);
    },
  });

  expect(events.join()).toMatch(/^(progress,timer,){10,}progress(,timer)?$/);
});

test("prints Home's totals for any entries", async () => {
  const formatMoney = createMoneyFormatter('en-US', 'USD');
  const entryArbitrary = fc.record({
    type: fc.constantFrom('in', 'out'),
    amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
    date: fc
      .integer({ min: -26, max: 10 })
      .map(dayOffset => addDaysToDate(TEST_TODAY, dayOffset)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary), async entries => {
      const scope = await createProScope({ entries });
      const { figures } = await refreshOverview(scope, {
        selectedPeriod: { kind: 'thisMonth' },
        calendar: { today: TEST_TODAY, weekStartsOn: 0 },
      });

      const html = await getSharedHtml(scope);

      expect(html.match(/class="figure.*?<\/p>/gs).flatMap(listTexts)).toEqual([
        formatMoney(figures.inMinor),
        formatMoney(figures.outMinor),
        formatMoney(calculateProfit(figures)),
      ]);
    }),
    { numRuns: 20 },
  );
});
