import path from 'node:path';
import {
  buildStatementSeed,
  WIDEST_STATEMENT_SEED,
} from '../../dev/sampleData/statementSeeds';
import {
  openStatementExport,
  printStatement,
  shareStatement,
} from '../steps/statement';
import { BUILD_DIRECTORY } from '../support/environment';
import { test } from '../support/fixtures';
import type { LaunchOptions } from '../support/phone';

const DOCUMENT_SEEDS: Record<string, LaunchOptions> = {
  demo: { hasDemoData: true, isPro: true },
  '0-entries': buildStatementSeed(0),
  '120-entries': buildStatementSeed(120),
  '15000-entries': buildStatementSeed(15_000),
  widest: WIDEST_STATEMENT_SEED,
};

const PAPER_LOCALES = { a4: 'en-GB', letter: 'en-US' };

test('statement export', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp(DOCUMENT_SEEDS.demo);
  await openStatementExport(page);
  await captureScreen('statement-export');

  await phone.setSwitches({ render: 'hang' });
  await shareStatement(page);
  await captureScreen('statement-export-busy');

  await phone.setSwitches({ render: 'fail' });
  await page.getByText("Couldn't share the statement").waitFor();
  await captureScreen('statement-export-failed');

  await page.getByRole('button', { name: /^From: / }).click();
  await phone.pickDate('2026-01-01');
  await captureScreen('statement-export-range-too-long');
});

test('long statement', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp(buildStatementSeed(2000));
  await openStatementExport(page);
  await page.getByRole('radio', { name: 'Last month' }).click();
  await page.getByText('Nothing is logged on these dates').waitFor();
  await captureScreen('statement-export-empty');

  await phone.setSwitches({ databaseAggregate: 'fail' });
  await page.getByRole('radio', { name: 'This year' }).click();
  await page.getByText("Couldn't load your totals").waitFor();
  await captureScreen('statement-export-load-failed');

  await phone.setSwitches({ databaseAggregate: 'succeed' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('2,000', { exact: true }).waitFor();
  await phone.setSwitches({ databaseAggregate: 'hang' });
  await shareStatement(page);
  await captureScreen('statement-export-progress');
});

for (const [seedName, seed] of Object.entries(DOCUMENT_SEEDS)) {
  for (const [paperName, locale] of Object.entries(PAPER_LOCALES)) {
    const fileName = `statement-${seedName}-${paperName}.pdf`;
    test(`document: ${fileName}`, async ({ page, openApp }) => {
      test.slow();
      const phone = await openApp({ ...seed, switches: { locale } });
      await openStatementExport(page);
      await printStatement(
        phone,
        path.join(BUILD_DIRECTORY, 'screenshots/documents', fileName),
      );
    });
  }
}
