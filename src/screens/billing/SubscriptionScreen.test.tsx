import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

test.each([
  ['Free plan', /2 of 3 receipts left/, { receipts: [{}] }],
  ['Salejot Pro', /Active until Mar 24, 2028/, { isPro: true }],
])('the %s card in Settings opens the screen', async (name, detail, seed) => {
  const app = await renderApp(seed);
  app.navigate('Tabs', { screen: 'Settings' });

  await pressButton(detail);

  expect(await screen.findByRole('heading', { name })).toBeVisible();
});

test('Restore activates a subscription from another phone', async () => {
  const app = await renderApp({ switches: { hasRestorablePurchase: true } });
  app.navigate('Subscription');

  await pressButton('Restore purchase');

  expect(await screen.findByText('Active until Mar 24, 2028')).toBeVisible();
});

test('a purchase on the Paywall clears the message of an earlier Restore', async () => {
  const app = await renderApp();
  app.navigate('Subscription');
  await pressButton('Restore purchase');
  await screen.findByText(/^No subscription found/);

  await pressButton('Go Pro');
  await pressButton(/^Subscribe for/);
  await pressButton('Continue');

  await screen.findByRole('heading', { name: 'Salejot Pro' });
  expect(screen.queryByText(/^No subscription found/)).toBeNull();
});
