import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../dev/testing/userActions';
import { ACTIVATION_TIMEOUT_MS } from '../../hooks/billing/useProActivation';

const SUBSCRIBE_LABEL = 'Subscribe for $39.99 a year';
const SUCCESS_TITLE = "You're on Salejot Pro";

async function renderPaywall(options, params = { reason: 'upgrade' }) {
  const app = await renderApp(options);
  app.navigate('Paywall', params);
  return app;
}

function findSubscribeButton() {
  return screen.findByRole('button', { name: SUBSCRIBE_LABEL });
}

async function renderTimedOutPurchase() {
  const app = await renderPaywall({ switches: { purchase: 'hang' } });
  const button = await findSubscribeButton();
  jest.useFakeTimers();
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(2 * ACTIVATION_TIMEOUT_MS));
  jest.useRealTimers();
  await screen.findByText(/^The store hasn't answered yet/);
  return app;
}

test('shows prices in the store currency', async () => {
  await renderPaywall({ profile: { currency: 'JPY' } });

  const [yearly, monthly] = await screen.findAllByRole('radio');

  expect(yearly).toHaveTextContent(/\$3\.33 a month.*\$39\.99/);
  expect(monthly).toHaveTextContent(/\$4\.99/);
});

test('shows the yearly saving', async () => {
  await renderPaywall();

  const [yearly] = await screen.findAllByRole('radio');

  expect(yearly).toHaveTextContent(/Save 33%/);
});

test('explains an exhausted receipt quota', async () => {
  await renderPaywall({}, { reason: 'receiptQuota' });

  expect(await screen.findByText(/3 free receipts for March/)).toBeVisible();
});

test('purchases the selected product', async () => {
  const app = await renderPaywall();
  const purchase = jest.spyOn(app.services.billing, 'purchase');

  await selectOption(/Monthly/);
  await pressButton('Subscribe for $4.99 a month');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeVisible();
  expect(purchase).toHaveBeenCalledWith('monthly');
});

test('a double tap starts one purchase', async () => {
  const app = await renderPaywall();
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  const button = await findSubscribeButton();

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(SUCCESS_TITLE);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a purchase for a statement continues to the export of its range', async () => {
  const range = { start: '2027-02-03', end: '2027-02-09' };
  await renderPaywall({}, { reason: 'statement', range });

  await pressButton(SUBSCRIBE_LABEL);
  await pressButton('Continue to your statement');

  expect(await screen.findByLabelText('From: Feb 3, 2027')).toBeVisible();
});

test.each([
  ['cancel', /^Purchase cancelled/],
  ['fail', /^The purchase didn't go through/],
])('a purchase that ends in %s shows %s', async (purchase, expectedMessage) => {
  await renderPaywall({ switches: { purchase } });

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await findSubscribeButton()).toBeEnabled();
});

test('a success after the timeout activates Pro', async () => {
  const app = await renderTimedOutPurchase();

  app.setSwitches({ purchase: 'succeed' });

  expect(await screen.findByText(SUCCESS_TITLE)).toBeVisible();
});

test('a success after the Paywall has closed activates Pro', async () => {
  const app = await renderTimedOutPurchase();
  await pressButton('Close');
  app.navigate('Tabs', { screen: 'Settings' });

  app.setSwitches({ purchase: 'succeed' });

  expect(await screen.findByText('Salejot Pro is active.')).toBeOnTheScreen();
  expect(await screen.findByText('Active until Mar 24, 2028')).toBeVisible();
});

test('Restore without a subscription shows a message', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText(/^No subscription found/)).toBeVisible();
});

test('loads the prices after reconnecting', async () => {
  const app = await renderPaywall({ switches: { isOnline: false } });
  await screen.findByText("You're offline");

  app.setSwitches({ isOnline: true });

  expect(await findSubscribeButton()).toBeEnabled();
});

test('Retry loads the prices after a failure', async () => {
  const app = await renderPaywall({ switches: { products: 'fail' } });
  await screen.findByText("Couldn't load the prices");
  app.setSwitches({ products: 'succeed' });

  await pressButton('Retry');

  expect(await findSubscribeButton()).toBeEnabled();
});

test('a store without products offers no purchase', async () => {
  await renderPaywall({ switches: { products: 'empty' } });

  await screen.findByText("Subscriptions aren't available yet");

  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});
