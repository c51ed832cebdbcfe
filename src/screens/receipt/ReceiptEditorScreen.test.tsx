import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import {
  addItem,
  openPreview,
  renderNewReceipt,
  renderReceiptScreen,
} from '../../../dev/testing/receiptSteps';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import { pickDate } from '../../../dev/testing/testViews';
import { fillField, pressButton } from '../../../dev/testing/userActions';

describe('saving', () => {
  test('logs the typed amount under the fallback title', async () => {
    const app = await renderNewReceipt();
    fillField('Amount', '12.50');

    await openPreview();

    expect(await listStoredEntries(app)).toMatchObject([
      { title: 'Sale', amountMinor: 1250 },
    ]);
  });

  test('Preview, Back, Preview updates the same sale', async () => {
    const app = await renderNewReceipt();
    fillField('Amount', '5');
    await openPreview();

    await pressButton('Back');
    fillField('Log this sale as', 'Cake order');
    await openPreview();

    expect(await listStoredEntries(app)).toMatchObject([
      { title: 'Cake order', amountMinor: 500 },
    ]);
  });

  test('a double press logs one sale', async () => {
    const app = await renderNewReceipt();
    fillField('Amount', '5');
    const previewButton = screen.getByRole('button', { name: 'Preview' });

    fireEvent.press(previewButton);
    fireEvent.press(previewButton);

    await screen.findByText('Draft');
    expect(await listStoredEntries(app)).toHaveLength(1);
  });

  test('a failed save shows a message and keeps the values', async () => {
    const app = await renderNewReceipt();
    fillField('Amount', '5');
    app.setSwitches({ databaseWrite: 'fail' });

    await pressButton('Preview');

    expect(await screen.findByText(/Couldn't save/)).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('an empty form reports the missing amount', async () => {
    await renderNewReceipt();

    await pressButton('Preview');

    expect(await screen.findByText('Enter an amount.')).toBeVisible();
  });
});

describe('amount confirmation', () => {
  test.each([
    ['Change amount', 3000],
    ['Cancel', 1000],
  ])(
    'when items change a logged amount, "%s" stores %i',
    async (answer, amountMinor) => {
      const app = await renderReceiptScreen(
        'ReceiptEditor',
        createDraftReceipt,
      );
      await addItem('Cake', '2', '15');
      await pressButton('Preview');
      await screen.findByText(
        /logged as \$10\.00\. The items add up to \$30\.00/,
      );

      await pressButton(answer);

      await screen.findByRole('button', {
        name: /^(Preview|Share as PDF)$/,
        busy: false,
      });
      expect(await listStoredEntries(app)).toMatchObject([
        { title: 'Bread', amountMinor },
      ]);
    },
  );

  test('a new amount on an issued receipt requires a confirmation', async () => {
    await renderReceiptScreen('ReceiptEditor', createIssuedReceipt);
    fillField('Amount', '12');

    await pressButton('Preview');

    expect(
      await screen.findByText(/R-0001 was issued for \$10\.00/),
    ).toBeVisible();
  });
});

describe('discard guard', () => {
  async function returnFromPreview() {
    await renderNewReceipt();
    await addItem('Cake', '2', '15');
    await openPreview();
    await pressButton('Back');
  }

  test('a saved form closes without a confirmation', async () => {
    await returnFromPreview();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Add entry' }),
    ).toBeVisible();
  });

  test('a change after a save requires a confirmation to close', async () => {
    await returnFromPreview();
    fillField('Item 1 quantity', '3');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('note', () => {
  async function fillSaleWithNote() {
    await renderNewReceipt();
    fillField('Amount', '5');
    fillField('Note', 'Paid by transfer');
  }

  test('is not printed by default', async () => {
    await fillSaleWithNote();

    await openPreview();

    expect(screen.queryByText('Paid by transfer')).toBeNull();
  });

  test('is printed when its switch is on', async () => {
    await fillSaleWithNote();
    fireEvent.press(screen.getByRole('switch', { name: 'Show on receipt' }));

    await openPreview();

    expect(screen.getByText('Paid by transfer')).toBeVisible();
  });
});

test('a future date shows a warning', async () => {
  await renderNewReceipt();

  await pressButton('Date: Today');
  await pickDate('2027-03-25');

  expect(screen.getByText('This date is in the future.')).toBeVisible();
});

test('a customer suggestion fills the field', async () => {
  await renderNewReceipt({
    seed: database =>
      createDraftReceipt(database, { customerName: 'Corner Café' }),
  });
  fillField('Customer', 'cafe');

  await pressButton('Corner Café');

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Corner Café');
});
