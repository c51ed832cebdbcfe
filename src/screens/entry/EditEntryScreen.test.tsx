import { screen } from '@testing-library/react-native';
import {
  buildItem,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import { saveForm } from '../../../dev/testing/entryForm';
import { renderApp } from '../../../dev/testing/renderApp';
import { listStoredEntries } from '../../../dev/testing/storedEntries';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../dev/testing/userActions';
import { getEntry } from '../../db/entries/entries';
import { listFilteredEntryIds } from '../../db/entries/filteredEntries';

const ENTRY_ID = 'entry-1';
const ITEM = buildItem({ unitPriceMinor: 1000 });

/** Opens a sale of 10.00, with an issued receipt if `receiptItems` is given. */
async function openSale({ receiptItems } = {}) {
  const app = await renderApp({
    entries: [{ id: ENTRY_ID }],
    async seed(database) {
      if (receiptItems) {
        await createIssuedReceipt(database, {
          entryId: ENTRY_ID,
          items: receiptItems,
        });
      }
    },
  });
  app.navigate('EditEntry', { entryId: ENTRY_ID });
  await screen.findByLabelText('Title');
  return app;
}

describe('EditEntryScreen', () => {
  it('updates the stored entry', async () => {
    const app = await openSale();
    fillField('Amount', '12');
    await saveForm();
    expect(await listStoredEntries(app)).toMatchObject([
      { id: ENTRY_ID, amountMinor: 1200 },
    ]);
  });

  it('deletes the entry after confirmation', async () => {
    const app = await openSale();
    await pressButton('Delete');
    await screen.findByText('Delete this entry?');
    await pressButton('Delete');
    await screen.findByText('1 entry deleted');
    expect(await listFilteredEntryIds(app.database, {})).toEqual([]);
  });

  it('saves changes before opening the receipt editor', async () => {
    const app = await openSale();
    fillField('Title', 'Rye');
    await pressButton('Send receipt');
    await screen.findByRole('button', { name: 'Preview' });
    expect(await listStoredEntries(app)).toMatchObject([{ title: 'Rye' }]);
  });

  it('offers no receipt for money out', async () => {
    await openSale();
    await selectOption('Money out');
    expect(screen.queryByText('Send receipt')).toBeNull();
  });

  it('locks the amount of a sale with items', async () => {
    await openSale({ receiptItems: [ITEM] });
    expect(
      screen.getByText(/Set by the items on receipt R-0001/),
    ).toBeVisible();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it.each([
    ['Change amount', 1200],
    ['Cancel', 1000],
  ])(
    'after "%s" on an issued amount stores %d',
    async (answer, amountMinor) => {
      const app = await openSale({ receiptItems: [] });
      fillField('Amount', '12');
      await pressButton('Save');
      await pressButton(answer);
      expect(await listStoredEntries(app)).toMatchObject([{ amountMinor }]);
    },
  );

  it('removes the receipt after a confirmed change to money out', async () => {
    const app = await openSale({ receiptItems: [ITEM] });
    await selectOption('Money out');
    await pressButton('Save');
    await pressButton('Remove receipt');
    expect(await getEntry(app.database, ENTRY_ID)).toMatchObject({
      type: 'out',
      receipt: null,
    });
  });
});
