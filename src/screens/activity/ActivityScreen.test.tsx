import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createDraftReceipt,
  createIssuedReceipt,
} from '../../../dev/sampleData/receiptFactories';
import {
  getRowTitles,
  renderActivity,
} from '../../../dev/testing/activitySteps';
import { pressButton } from '../../../dev/testing/userActions';
import { AddEntryScreen } from '../entry/AddEntryScreen';
import { EditEntryScreen } from '../entry/EditEntryScreen';
import { ReceiptEditorScreen } from '../receipt/ReceiptEditorScreen';
import { ReceiptPreviewScreen } from '../receipt/ReceiptPreviewScreen';
import { StatementExportScreen } from '../statement/StatementExportScreen';

const SALE = { id: 'sale', title: 'Bread', amountMinor: 1000 };
const RECEIPT = { entryId: SALE.id, customerName: 'Corner Café' };

function getRouteParams(screenComponent) {
  return screen.UNSAFE_getByType(screenComponent).props.route.params;
}

function seedDraftReceipt(database) {
  return createDraftReceipt(database, RECEIPT);
}

function seedIssuedReceipt(database) {
  return createIssuedReceipt(database, RECEIPT);
}

describe('list', () => {
  test('shows one header with the net for each day', async () => {
    await renderActivity({
      entries: [
        { amountMinor: 7600 },
        { amountMinor: 1200, type: 'out' },
        { amountMinor: 300, type: 'out', date: '2027-03-23' },
        { amountMinor: 200, type: 'out', date: '2027-03-23' },
      ],
    });

    const texts = await screen.findAllByText(/^(Today|Yesterday|[+−]\$.*)$/);

    expect(texts.map(text => text.props.children)).toEqual([
      'Today',
      '+$64.00',
      'Yesterday',
      '−$5.00',
    ]);
  });

  test('the empty state opens Add entry', async () => {
    await renderActivity();

    await pressButton('Log a sale or cost');

    expect(screen.getByRole('heading', { name: 'Add entry' })).toBeVisible();
  });

  test('shows the loading state while the first page is pending', async () => {
    await renderActivity({
      entries: [SALE],
      switches: { databaseAggregate: 'hang' },
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('Retry loads the list after a failure', async () => {
    const app = await renderActivity({
      entries: [SALE],
      switches: { databaseAggregate: 'fail' },
    });
    await screen.findByText("Couldn't load your entries");
    app.setSwitches({ databaseAggregate: 'succeed' });

    await pressButton('Retry');

    await waitFor(() => expect(getRowTitles()).toEqual(['Bread']));
  });
});

describe('row', () => {
  test('a press opens Edit entry', async () => {
    await renderActivity({ entries: [SALE] });

    await pressButton('Bread, +$10.00');

    expect(getRouteParams(EditEntryScreen)).toEqual({ entryId: 'sale' });
  });

  test('the logAgain accessibility action prefills Add entry', async () => {
    await renderActivity({ entries: [SALE] });
    const row = await screen.findByRole('button', { name: 'Bread, +$10.00' });

    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: 'logAgain' },
    });

    expect(getRouteParams(AddEntryScreen)).toEqual({
      type: 'in',
      title: 'Bread',
      amountMinor: 1000,
    });
  });

  test.each([
    ['Draft', seedDraftReceipt],
    ['R-0001', seedIssuedReceipt],
  ])('the subtitle shows %s and the customer', async (receiptName, seed) => {
    await renderActivity({ entries: [SALE], seed });

    expect(
      await screen.findByText(`${receiptName} · Corner Café`),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Send receipt for Bread', ReceiptEditorScreen, undefined],
    ['View draft receipt for Bread', ReceiptPreviewScreen, seedDraftReceipt],
    ['View receipt for Bread', ReceiptPreviewScreen, seedIssuedReceipt],
  ])('the button %j opens %p', async (name, screenComponent, seed) => {
    await renderActivity({ entries: [SALE], seed });

    await pressButton(name);

    expect(getRouteParams(screenComponent)).toEqual({ entryId: 'sale' });
  });

  test('money out has no receipt button', async () => {
    await renderActivity({ entries: [{ type: 'out', title: 'Rent' }] });

    await screen.findByRole('button', { name: 'Rent, −$10.00' });

    expect(screen.queryByRole('button', { name: /receipt for/ })).toBeNull();
  });
});

describe('header', () => {
  test('New receipt opens the editor without an entry', async () => {
    await renderActivity();

    await pressButton('New receipt');

    expect(getRouteParams(ReceiptEditorScreen)).toBeUndefined();
  });

  test('the statement export starts with the filtered dates', async () => {
    const range = { start: '2027-02-03', end: '2027-02-09' };
    const app = await renderActivity({ isPro: true });
    app.navigate('Tabs', { screen: 'Activity', params: { filter: { range } } });
    await screen.findByText('No entries match');

    await pressButton('Export a statement');

    expect(getRouteParams(StatementExportScreen)).toEqual({ range });
  });
});
