import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { buildEntries, TEST_TODAY } from '../../../dev/sampleData/factories';
import { pressKeys, saveForm } from '../../../dev/testing/entryForm';
import { findPeriodPicker } from '../../../dev/testing/periodSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import { pickDate } from '../../../dev/testing/testViews';
import { setTimeZone } from '../../../dev/testing/timeZone';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';

async function openForm(options) {
  const app = await renderApp(options);
  await pressButton('Add entry');
  return app;
}

function fillForm() {
  fillField('Amount', '4.50');
  fillField('Title', 'Rye');
}

describe('saving', () => {
  it('stores the type, amount, title, date and note', async () => {
    const app = await openForm();
    await selectOption('Money out');
    fillForm();
    fillField('Note', 'Paid in cash');
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      {
        type: 'out',
        amountMinor: 450,
        title: 'Rye',
        date: TEST_TODAY,
        note: 'Paid in cash',
      },
    ]);
  });

  it('stores the result of a calculation without the equals key', async () => {
    const app = await openForm();
    await pressKeys('3', 'Times', '4', 'Decimal point', '5');
    fillField('Title', 'Rye');
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([{ amountMinor: 1350 }]);
  });

  it('stores one entry for a double press of Save', async () => {
    const app = await openForm();
    fillForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
    expect(await listStoredEntries(app)).toHaveLength(1);
  });

  it.each(['databaseWrite', 'databaseAggregate'])(
    'stores one entry if Save is pressed again while %s is pending',
    async operation => {
      const app = await openForm();
      fillForm();
      app.setSwitches({ [operation]: 'hang' });
      const saveButton = screen.getByRole('button', { name: 'Save' });
      await userEvent.press(saveButton);
      await userEvent.press(saveButton);
      app.setSwitches({ [operation]: 'succeed' });
      await screen.findByText('Top sources');
      expect(await listStoredEntries(app)).toHaveLength(1);
    },
  );

  it('keeps an entry that is identical to an earlier one', async () => {
    const app = await openForm({
      entries: [{ title: 'Rye', amountMinor: 450 }],
    });
    fillForm();
    await saveForm();
    expect(await listStoredEntries(app)).toHaveLength(2);
  });

  it('shows a message for each invalid field', async () => {
    await openForm();
    await pressButton('Save');
    expect(screen.getByText('Enter an amount.')).toBeVisible();
    expect(screen.getByText(/^Add a title/)).toBeVisible();
  });

  it('saves the same contents after a failed write', async () => {
    const app = await openForm();
    fillForm();
    app.setSwitches({ databaseWrite: 'fail' });
    await pressButton('Save');
    await screen.findByText(/^Couldn't save/);
    app.setSwitches({ databaseWrite: 'succeed' });
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      { title: 'Rye', amountMinor: 450 },
    ]);
  });

  it('keeps a changed form when discarding is declined', async () => {
    await openForm();
    fillForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rye');
  });
});

describe('title chips', () => {
  const entries = [
    { title: 'Rye', amountMinor: 450 },
    { title: 'Cake', amountMinor: 2000 },
  ];

  it('fills in the last amount of the last chip pressed', async () => {
    await openForm({ entries });
    await selectOption('Cake');
    await selectOption('Rye');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4.50');
  });

  it('keeps a typed amount', async () => {
    await openForm({ entries });
    await pressKeys('7');
    await selectOption('Rye');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  });

  it('replaces a filled-in amount with the next digit', async () => {
    await openForm({ entries });
    await selectOption('Rye');
    await pressKeys('7');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  });

  it.each([
    [9, 1],
    [10, 0],
  ])(
    'with %d money-out entries shows %d Transport chips',
    async (entryCount, chipCount) => {
      await openForm({
        entries: buildEntries(entryCount, () => ({ type: 'out' })),
      });
      await selectOption('Money out');
      await screen.findByRole('radio', { name: 'Bread' });
      expect(screen.queryAllByText('Transport')).toHaveLength(chipCount);
    },
  );
});

describe('date', () => {
  it('stores a picked date unchanged west of UTC', async () => {
    setTimeZone('America/Chicago');
    const app = await openForm();
    fillForm();
    await pressButton('Date: Today');
    await pickDate('2027-02-01');
    expect(screen.getByText('Feb 1')).toBeVisible();
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      { date: '2027-02-01' },
    ]);
  });

  it("counts 1 February in February's totals west of UTC", async () => {
    setTimeZone('America/Chicago');
    await openForm({ switches: { now: '2027-02-10T09:00' } });
    fillForm();
    await pressButton('Date: Today');
    await pickDate('2027-02-01');
    await saveForm();
    await screen.findByRole('button', { name: 'Money in, $4.50' });
    expect(await findPeriodPicker('This month')).toBeVisible();
  });

  it('defaults to the local date east of UTC', async () => {
    setTimeZone('Asia/Tokyo');
    const app = await openForm({ switches: { now: '2027-01-31T23:30Z' } });
    fillForm();
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      { date: '2027-02-01' },
    ]);
  });

  it('defaults to the new date after midnight', async () => {
    const app = await renderApp({ switches: { now: '2027-01-31T23:58' } });
    app.setSwitches({ now: '2027-02-01T00:02' });
    await pressButton('Add entry');
    fillForm();
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      { date: '2027-02-01' },
    ]);
  });

  it('warns of a future date', async () => {
    await openForm();
    await pressButton('Date: Today');
    await pickDate('2027-03-25');
    expect(screen.getByText('This date is in the future.')).toBeVisible();
  });
});
