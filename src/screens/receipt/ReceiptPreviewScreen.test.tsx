import { screen, waitFor } from '@testing-library/react-native';
import {
  createDraftReceipt,
  createIssuedReceipt,
  exhaustQuota,
} from '../../../dev/sampleData/receiptFactories';
import {
  openPreview,
  renderNewReceipt,
  renderReceiptScreen,
} from '../../../dev/testing/receiptSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { expectSharedFile } from '../../../dev/testing/sharedFiles';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { PaywallScreen } from '../billing/PaywallScreen';

function renderDraft(options) {
  return renderReceiptScreen('ReceiptPreview', createDraftReceipt, options);
}

test('a draft shows the next number and uses no quota', async () => {
  await renderDraft({ seed: createIssuedReceipt });

  expect(screen.getByText('Draft')).toBeVisible();
  expect(screen.getByText('R-0002')).toBeVisible();
  expect(await screen.findByText(/^2 of 3 free receipts left/)).toBeVisible();
});

test('the first share issues the draft', async () => {
  const app = await renderDraft();

  await pressButton('Share as PDF');

  await expectSharedFile(app, 'Receipt-R-0001.pdf');
  expect(await screen.findByText(/^2 of 3 free receipts left/)).toBeVisible();
  expect(screen.queryByText('Draft')).toBeNull();
});

test.each(['databaseWrite', 'render', 'share'])(
  'Retry after a %s failure uses the quota once',
  async switchName => {
    const app = await renderDraft();
    app.setSwitches({ [switchName]: 'fail' });
    await pressButton('Share as PDF');
    await screen.findByText(/Couldn't share the receipt/);
    app.setSwitches({ [switchName]: 'succeed' });

    await pressButton('Retry');

    await expectSharedFile(app, 'Receipt-R-0001.pdf');
    expect(await screen.findByText(/^2 of 3 free receipts left/)).toBeVisible();
  },
);

test('an exhausted quota opens the Paywall and keeps the draft', async () => {
  const app = await renderDraft({ seed: exhaustQuota });

  await pressButton('Share as PDF');

  const paywall = await waitFor(() => screen.UNSAFE_getByType(PaywallScreen));
  expect(paywall.props.route.params).toEqual({ reason: 'receiptQuota' });
  app.pressBackButton();
  expect(await screen.findByText('Draft')).toBeVisible();
  expect(app.services.sharing.sharedFiles).toEqual([]);
});

test('an issued receipt is shared again when the quota is exhausted', async () => {
  const app = await renderReceiptScreen('ReceiptPreview', async database => {
    await createIssuedReceipt(database);
    await createIssuedReceipt(database);
    return createIssuedReceipt(database);
  });

  await pressButton('Share as PDF');

  await expectSharedFile(app, 'Receipt-R-0003.pdf');
});

test('Pro shows neither the app mark nor the quota', async () => {
  const app = await renderDraft({ isPro: true });
  await pressButton('Share as PDF');
  await expectSharedFile(app, 'Receipt-R-0001.pdf');

  expect(screen.queryByText('Made with Salejot')).toBeNull();
  expect(screen.queryByText(/free receipts/)).toBeNull();
});

test('Edit, then Preview, returns to the same preview with the change', async () => {
  await renderReceiptScreen('ReceiptPreview', createIssuedReceipt);
  await pressButton('Edit');
  await screen.findByLabelText('Customer');
  fillField('Customer', 'Corner Café');

  await openPreview();

  expect(screen.getByText('Corner Café')).toBeVisible();
  expect(
    screen.getAllByText('Total paid', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('Back skips the editor once the receipt is issued', async () => {
  await renderNewReceipt();
  fillField('Amount', '5');
  await openPreview();
  await pressButton('Share as PDF');
  await screen.findByText(/^2 of 3 free receipts left/);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Add entry' }),
  ).toBeVisible();
});

test('Retry loads the receipt after a failed read', async () => {
  const app = await renderApp();
  const entryId = await createDraftReceipt(app.database);
  app.services.database.failStatements(/line_item/);
  app.navigate('ReceiptPreview', { entryId });
  await screen.findByText("Couldn't open this receipt");
  app.services.database.clearFailures();

  await pressButton('Retry');

  expect(await screen.findByText('R-0001')).toBeVisible();
});

test('a missing sale shows a message', async () => {
  const app = await renderApp();

  app.navigate('ReceiptPreview', { entryId: 'missing' });

  expect(
    await screen.findByText('This receipt is no longer here'),
  ).toBeVisible();
});
