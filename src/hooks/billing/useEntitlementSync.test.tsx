import { screen, waitFor } from '@testing-library/react-native';
import {
  expectSocketCount,
  listRequests,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  pressButton,
  returnFromBackground,
} from '../../../dev/testing/userActions';

async function renderPlan(expectedName, options) {
  const app = await renderApp(options);
  app.navigate('Subscription');
  await expectPlan(expectedName);
  return app;
}

async function expectPlan(name) {
  expect(await screen.findByRole('heading', { name })).toBeVisible();
}

function expectServerPlan({ accountsServer, user }, expectedPlan) {
  return waitFor(() =>
    expect(accountsServer.findAccountByEmail(user.email).user.plan).toBe(
      expectedPlan,
    ),
  );
}

test('checks the store at launch', async () => {
  const app = await renderApp({
    beforeLaunch: ({ services }) =>
      services.billing.startSubscription('yearly'),
  });

  app.navigate('Subscription');

  await expectPlan('Salejot Pro');
});

test('checks the store on return to the foreground', async () => {
  const app = await renderPlan('Free plan');
  await app.services.billing.startSubscription('monthly');

  returnFromBackground(app);

  await expectPlan('Salejot Pro');
});

test('checks the store on plan_changed', async () => {
  const app = await renderPlan('Free plan');
  await expectSocketCount(app, 1);
  await app.services.billing.startSubscription('monthly');

  app.accountsServer.emitPlanChanged(app.user.id);

  await expectPlan('Salejot Pro');
});

test('offline, the cache grants Pro until proExpiresAt', async () => {
  const app = await renderPlan('Salejot Pro', {
    isPro: true,
    switches: { isOnline: false, entitlementCheck: 'fail' },
  });

  app.setSwitches({ now: '2028-03-24T09:41' });
  returnFromBackground(app);

  await expectPlan('Free plan');
  expect(screen.getByText(/^Pro ran until Mar 24, 2028/)).toBeVisible();
});

test('reports a purchase to the server', async () => {
  const app = await renderApp();
  app.navigate('Paywall', { reason: 'upgrade' });

  await pressButton(/^Subscribe for/);

  await expectServerPlan(app, 'pro');
});

test('reports a pending change after reconnecting', async () => {
  const app = await renderPlan('Salejot Pro', {
    isPro: true,
    switches: { isOnline: false },
  });
  expect(listRequests(app, 'PUT /account/plan')).toEqual([]);

  app.setSwitches({ isOnline: true });

  await expectServerPlan(app, 'pro');
});
