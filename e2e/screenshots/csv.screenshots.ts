import { chooseFile, pressButton } from '../steps/controls';
import { test } from '../support/fixtures';

const CASH_BOOK = `Cash book, February
Date,Item,Money in,Money out,Notes,Balance
01/02/2027,Rent,,650.00,,-650.00
02/02/2027,Market stall,118.50,,Sold out by noon,-531.50
03/02/2027,Stock,,86.40,"Flour, butter, eggs",-617.90
06/02/2027,Wedding cake,"1,240.00",,Three tiers,622.10
15/02/2027,Delivery,,12.00,,610.10
20/02/2027,Bread order,76.00,,Corner Café,686.10
Total,,"1,434.50",748.40,,`;

const FAULTY_ROWS = `
30/02/2027,Pastry class,162.00,,,
21/02/2027,Packaging,,about 45,,
22/02/2027,,23.00,,,
46440,Market stall,108.00,,,`;

const OPTIONAL_ROWS = `Date,Item,Sales,Card sales,Costs
2027-03-24,Market stall,118.50,40.00,
,Bread order,76.00,,
2027-03-24,Daily total,194.50,40.00,`;

const LONGEST_VALUES = `Date,Title,Amount
2027-03-24,Three-tier wedding cake with sugar flowers and hand delivery,-€999999999.99
2027-03-24,Market stall,118.50
2027-03-24,Wedding cake,1240`;

async function pickFile(page, content, name = 'Cash book 2027.csv') {
  await chooseFile(page, /^Choose (a|another) file$/, {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('CSV export', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await phone.navigate('CsvExport');
  await page
    .getByRole('button', { name: 'Share CSV file', disabled: false })
    .waitFor();
  await captureScreen('csv-export');

  await phone.setSwitches({ fileWrite: 'hang' });
  await pressButton(page, 'Share CSV file');
  await page.getByText('Preparing your file').waitFor();
  await captureScreen('csv-export-progress');

  await phone.setSwitches({ fileWrite: 'fail' });
  await page.getByText("Couldn't make the file").waitFor();
  await captureScreen('csv-export-failed');
});

test('CSV import', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('Spreadsheet');
  await pressButton(page, 'Export entries');
  await page.getByText('Nothing to export yet').waitFor();
  await captureScreen('csv-export-empty');

  await pressButton(page, /^Back$/);
  await pressButton(page, 'Import entries');
  await page.getByText('Bring in your sheet').waitFor();
  await captureScreen('csv-import-pick');

  await pickFile(page, Buffer.from('Käse', 'latin1'));
  await page.getByText("This isn't a CSV UTF-8 file").waitFor();
  await captureScreen('csv-import-refused');

  await pickFile(page, CASH_BOOK);
  await page.getByText('What will be added').waitFor();
  await captureScreen('csv-import-review');
  await page.getByText("It's a total").scrollIntoViewIfNeeded();
  await captureScreen('csv-import-review-end');

  await phone.setSwitches({ databaseWrite: 'hang' });
  await pressButton(page, 'Import 6 entries');
  await page.getByText('Adding your entries').waitFor();
  await captureScreen('csv-import-progress');

  await phone.setSwitches({ databaseWrite: 'succeed' });
  await page.getByText('6 entries imported').waitFor();
  await captureScreen('csv-import-done');

  await pressButton(page, /^Back$/);
  await page.getByText('Last import').waitFor();
  await captureScreen('csv-spreadsheet');
  await pressButton(page, 'Undo this import');
  await page.getByText('Remove 6 imported entries?').waitFor();
  await captureScreen('csv-undo');
});

test('CSV import questions', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('CsvImport');
  await pickFile(page, 'Date;Item;Qty;Paid\n03/04/2027;Oven;1;1.250');
  await page.getByText('Which column holds what?').waitFor();
  await captureScreen('csv-import-columns');

  await pressButton(page, /^Amount/);
  for (const [name, answer] of [
    ['column-sheet', 'Paid'],
    ['question-date', 'Day first'],
    ['question-number', 'Like 1.234,50'],
    ['question-direction', 'Money out'],
  ]) {
    const option = page.getByRole('radio', { name: answer });
    await option.waitFor();
    await captureScreen(`csv-import-${name}`);
    await option.click();
    await pressButton(page, 'Continue');
  }
});

test('CSV import with refused rows and matches', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp({
    entries: [
      { title: 'Rent', type: 'out', amountMinor: 65000, date: '2027-02-01' },
    ],
  });
  await phone.navigate('CsvImport');
  await pickFile(page, CASH_BOOK + FAULTY_ROWS);
  await page.getByText('Leave matches out').waitFor();
  await captureScreen('csv-import-matches');
  await page.getByText('See all 4').scrollIntoViewIfNeeded();
  await captureScreen('csv-import-row-errors');
  await pressButton(page, 'See all 4');
  await page.getByRole('dialog').getByText('Line 10').waitFor();
  await captureScreen('csv-import-row-errors-sheet');
});

test('CSV import of optional rows', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp();
  await phone.navigate('CsvImport');
  await pickFile(page, OPTIONAL_ROWS);
  await page.getByText('Columns not imported').waitFor();
  await captureScreen('csv-import-unused-columns');

  await pressButton(page, 'Continue');
  await page.getByText('Titled like a total').scrollIntoViewIfNeeded();
  await captureScreen('csv-import-row-questions');

  await pressButton(page, 'Rows without a date');
  await page.getByText('Use the date above').waitFor();
  await captureScreen('csv-import-question-rows');
});

test('CSV import of the longest values', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp();
  await phone.navigate('CsvImport');
  await pickFile(
    page,
    LONGEST_VALUES,
    'transactions_export_2027_01_01_to_2027_03_24_final.csv',
  );
  await page.getByText('What will be added').waitFor();
  await captureScreen('csv-import-long');
  await page
    .getByText('How they will look')
    .evaluate(label => label.scrollIntoView());
  await captureScreen('csv-import-long-sample');
});
