import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildItem,
  createDraftReceipt,
} from '../../../../dev/sampleData/receiptFactories';
import {
  addItem,
  renderNewReceipt,
  renderReceiptScreen,
} from '../../../../dev/testing/receiptSteps';
import { fillField, pressButton } from '../../../../dev/testing/userActions';

function renderItems(items) {
  return renderReceiptScreen('ReceiptEditor', database =>
    createDraftReceipt(database, { items }),
  );
}

test('the live total of three lines of 0.5 × 0.99 is 1.50', async () => {
  await renderNewReceipt();

  for (const description of ['Rye', 'Spelt', 'Wheat']) {
    await addItem(description, '0.5', '0.99');
  }

  expect(screen.getByText('$1.50')).toBeVisible();
});

test('a filled item hides the amount field', async () => {
  await renderItems([buildItem()]);

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('the typed amount returns when the last item is removed', async () => {
  await renderNewReceipt();
  fillField('Amount', '7');
  await addItem('Rye', '1', '2');

  await pressButton('Remove item 1');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
});

test('removing an item keeps the items after it', async () => {
  await renderItems([
    buildItem({ description: 'Rye' }),
    buildItem({ description: 'Bun' }),
  ]);
  await pressButton(/^Rye/);

  await pressButton('Remove item 1');

  expect(screen.queryByText('Rye')).toBeNull();
  expect(screen.getByText('Bun')).toBeVisible();
});

test('an item stays expanded during input after another is removed', async () => {
  await renderNewReceipt();
  await addItem('Rye', '1', '');
  await pressButton('Add item');
  fireEvent(screen.getByLabelText('Item 1 unit price'), 'focus');
  await pressButton('Remove item 2');

  fillField('Item 1 unit price', '1');

  expect(screen.getByLabelText('Item 1 unit price')).toHaveDisplayValue('1');
});

test('an edit survives collapsing and expanding its item', async () => {
  await renderItems([
    buildItem({ description: 'Rye' }),
    buildItem({ description: 'Bun' }),
  ]);
  await pressButton(/^Rye/);
  fillField('Item 1 quantity', '3');

  await pressButton(/^Bun/);
  await pressButton(/^Rye/);

  expect(screen.getByLabelText('Item 1 quantity')).toHaveDisplayValue('3');
});

test('a suggestion fills the description and the last price', async () => {
  await renderNewReceipt({
    seed: database => createDraftReceipt(database, { items: [buildItem()] }),
  });
  await addItem('sour', '1', '');

  await pressButton('Sourdough loaf, $4.50');

  expect(screen.getByLabelText('Item 1 description')).toHaveDisplayValue(
    'Sourdough loaf',
  );
  expect(screen.getByLabelText('Item 1 unit price')).toHaveDisplayValue('4.50');
});

test.each([
  ['', '1', '2', 'Say what you sold.'],
  ['Rye', '0', '2', 'The quantity must be more than zero.'],
  ['Rye', '1', '', 'Enter a price, or 0 for a free item.'],
  ['Rye', '1', '0', 'The items must add up to more than zero.'],
])(
  'the item "%s", %s × "%s", reports: %s',
  async (description, quantity, price, expectedMessage) => {
    await renderNewReceipt();
    await addItem(description, quantity, price);

    await pressButton('Preview');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  },
);

test('a limit notice replaces Add item at 50 items', async () => {
  await renderItems(Array(50).fill(buildItem()));

  expect(screen.getByText('A receipt holds up to 50 items.')).toBeVisible();
  expect(screen.queryByText('Add item')).toBeNull();
});
