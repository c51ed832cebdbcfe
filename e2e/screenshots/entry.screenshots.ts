import { openAddEntry, typeOnKeypad } from '../steps/entry';
import { test } from '../support/fixtures';

test('add entry', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  await openAddEntry(page);
  await captureScreen('entry-add-empty');

  await typeOnKeypad(page, '3×4.50');
  await page.getByRole('radio', { name: 'Bread order' }).click();
  await captureScreen('entry-add');

  await phone.setSwitches({ databaseWrite: 'fail' });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(/^Couldn't save/).waitFor();
  await captureScreen('entry-save-failed');

  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen('entry-discard');
});

test('add entry with errors', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp();
  await phone.navigate('AddEntry', { type: 'out' });
  await page.getByRole('button', { name: 'Date: Today' }).click();
  await phone.pickDate('2027-03-30');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen('entry-invalid');

  await typeOnKeypad(page, '999999999.99');
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('Stone-ground organic flour and butter for the wedding season');
  await captureScreen('entry-extremes');
});

test('edit entry', async ({ page, openApp, captureScreen }) => {
  const phone = await openApp({ hasDemoData: true });
  const [{ entryId }] = await phone.executeSql(
    'SELECT entry_id AS entryId FROM receipt WHERE number = 12',
  );
  await phone.navigate('EditEntry', { entryId });
  await page.getByRole('textbox', { name: 'Note' }).fill('Paid by transfer');
  await phone.setSwitches({ keyboardHeight: 280 });
  await captureScreen('entry-edit-keyboard');

  await phone.setSwitches({ keyboardHeight: 0 });
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('entry-delete');
});

test('edit entry without an entry', async ({
  page,
  openApp,
  captureScreen,
}) => {
  const phone = await openApp();
  await phone.setSwitches({ databaseRead: 'hang' });
  await phone.navigate('EditEntry', { entryId: 'missing' });
  await captureScreen('entry-loading');

  await phone.setSwitches({ databaseRead: 'fail' });
  await page.getByText("Couldn't open this entry").waitFor();
  await captureScreen('entry-load-failed');
});
