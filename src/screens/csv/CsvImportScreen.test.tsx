import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

const SHEET = 'Date,Title,Amount\n2027-03-24,Bread,10\n2027-03-23,Flour,-3.50';

async function pickFile(content, appOptions) {
  const app = await renderApp(appOptions);
  app.services.documentPicker.pickedDocument = {
    fileName: 'sales.csv',
    content,
  };
  app.navigate('Spreadsheet');
  await pressButton(/^Import entries/);
  await pressButton('Choose a file');
  return app;
}

async function confirmImport() {
  await pressButton(/^Import \d/);
  await screen.findByRole('heading', { name: /imported$/ });
}

test('shows the totals before it saves anything', async () => {
  const app = await pickFile(SHEET);
  expect(await screen.findByText('$6.50')).toBeVisible();
  expect(await listStoredEntries(app)).toEqual([]);
});

test('saves the reviewed entries', async () => {
  const app = await pickFile(SHEET);
  await confirmImport();
  expect(await listStoredEntries(app)).toMatchObject([
    { title: 'Bread', type: 'in', amountMinor: 1000 },
    { title: 'Flour', type: 'out', amountMinor: 350 },
  ]);
});

test('opens Activity with the imported entries', async () => {
  await pickFile(SHEET);
  await confirmImport();
  await pressButton('Go to Activity');
  expect(
    await screen.findByRole('button', { name: /^Flour, −/ }),
  ).toBeVisible();
});

test('asks each open question and applies the answers', async () => {
  const app = await pickFile('Date;Title;Amount\n03/04/2027;Oven;1.250');
  for (const answer of ['Day first', 'Like 1.234,50', 'Money out']) {
    await selectOption(answer);
    await pressButton('Continue');
  }
  await confirmImport();
  expect(await listStoredEntries(app)).toMatchObject([
    { date: '2027-04-03', type: 'out', amountMinor: 125000 },
  ]);
});

test('preselects no answer', async () => {
  await pickFile('Date,Title,Amount\n03/04/2027,Oven,-5');
  expect(
    await screen.findByRole('button', { name: 'Continue' }),
  ).toBeDisabled();
});

test('applies a column mapping that is edited from the review', async () => {
  const app = await pickFile(
    'Date,Item,Sales,Client\n2027-03-24,Tea,5,Corner Café',
  );
  await pressButton(/^Title/);
  await screen.findByText('Which column holds what?');
  await pressButton(/^Title/);
  await selectOption('Client');
  await pressButton('Continue');
  await confirmImport();
  expect(await listStoredEntries(app)).toMatchObject([
    { title: 'Corner Café' },
  ]);
});

test('returns from the column editor to the review on Back', async () => {
  await pickFile(SHEET);
  await pressButton(/^Title/);
  await pressButton('Back');
  expect(await screen.findByText('What will be added')).toBeVisible();
});

test('lists a refused row with its line and reason', async () => {
  await pickFile(`${SHEET}\n2027-03-24,Jam,n/a`);
  expect(await screen.findByText('Line 4')).toBeVisible();
  expect(screen.getByText("The amount isn't a plain number.")).toBeVisible();
});

test('imports the rows without a date once the owner chooses to', async () => {
  const app = await pickFile(`${SHEET}\n,Jam,4`);
  await pressButton(/^Rows without a date/);
  await selectOption('Use the date above');
  await pressButton('Continue');
  await confirmImport();
  expect((await listStoredEntries(app))[2]).toMatchObject({
    title: 'Jam',
    date: '2027-03-23',
  });
});

test('names the unmapped columns in the column editor', async () => {
  await pickFile('Date,Sales,Card sales,Costs\n2027-03-24,5,6,7');
  expect(
    await screen.findByText('Columns not imported: Card sales.'),
  ).toBeVisible();
});

test('requires an answer on matches before importing', async () => {
  await pickFile(SHEET, { entries: [{}] });
  await screen.findByText('Choose what to do with matches.');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test.each([
  ['Leave matches out', 2],
  ['Add matches too', 3],
])('"%s" results in %i entries', async (answer, entryCount) => {
  const app = await pickFile(SHEET, { entries: [{}] });
  await selectOption(answer);
  await confirmImport();
  expect(await listStoredEntries(app)).toHaveLength(entryCount);
});

test('allows a retry after a failed save', async () => {
  const app = await pickFile(SHEET);
  app.setSwitches({ databaseWrite: 'fail' });
  await pressButton('Import 2 entries');
  await screen.findByText(/Couldn't save/);
  app.setSwitches({ databaseWrite: 'succeed' });
  await confirmImport();
  expect(await listStoredEntries(app)).toHaveLength(2);
});

test('names the fix for a file that is not UTF-8', async () => {
  await pickFile(Uint8Array.of(0x4b, 0xe4, 0x73, 0x65));
  expect(await screen.findByText(/pick “CSV UTF-8”/)).toBeVisible();
});

test('shows an error if the picker fails', async () => {
  await pickFile(SHEET, { switches: { documentPick: 'fail' } });
  expect(await screen.findByText("Couldn't open this file")).toBeVisible();
});

describe('undo', () => {
  let app;

  beforeEach(async () => {
    app = await pickFile(SHEET, { entries: [{ title: 'Existing' }] });
    await confirmImport();
  });

  async function undoImport() {
    await screen.findByRole('button', { name: /Undo this/, disabled: false });
    await pressButton(/Undo this import/);
    await pressButton('Remove');
    await screen.findByText('Import undone');
  }

  test('removes the imported entries from the last step', async () => {
    await undoImport();
    expect(await listStoredEntries(app)).toMatchObject([{ title: 'Existing' }]);
  });

  test('works from the Spreadsheet screen after a relaunch', async () => {
    await app.relaunch();
    app.navigate('Spreadsheet');
    await undoImport();
    expect(await listStoredEntries(app)).toMatchObject([{ title: 'Existing' }]);
  });
});
