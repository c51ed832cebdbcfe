import {
  buildStatementSeed,
  WIDEST_STATEMENT_SEED,
} from '../dev/sampleData/statementSeeds';
import { expectNoPageOverflow } from './steps/pdf';
import { openStatementExport, printStatement } from './steps/statement';
import { expect, test } from './support/fixtures';

const ENTRY_ROW_PATTERN = /^Mar \d+ [a-z ]+ \d+\.\d\d$/gim;

test('a statement of 120 entries has whole rows, a header on each page and totals once', async ({
  page,
  openApp,
}) => {
  const phone = await openApp(buildStatementSeed(120));
  await openStatementExport(page);

  const pageTexts = await printStatement(phone);

  expectNoPageOverflow(pageTexts);
  for (const pageText of pageTexts) {
    expect(pageText).toContain('Fern & Flour Bakery');
    expect(pageText).toContain('Date Title Receipt Money in Money out');
  }
  expect(pageTexts.join('\n').match(ENTRY_ROW_PATTERN)).toHaveLength(120);
  expect(pageTexts.join('\n').match(/Profit/g)).toHaveLength(1);
});

test('the widest statement prints with no page overflow or wrapped amount', async ({
  openApp,
}) => {
  // A4 and dates with a year leave the narrowest title column.
  const phone = await openApp({
    ...WIDEST_STATEMENT_SEED,
    switches: { locale: 'en-GB' },
  });
  const range = { start: '2026-04-01', end: '2027-03-31' };
  await phone.navigate('StatementExport', { range });

  const pageTexts = await printStatement(phone);

  expectNoPageOverflow(pageTexts);
  expect(pageTexts.join().match(/(?<!,)999,999,999\.99/g)).toHaveLength(120);
});
