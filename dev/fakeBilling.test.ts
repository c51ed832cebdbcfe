import { createSwitchStore } from './standIns/switches';
import { createMemoryStandIns } from './testing/testDatabase';

async function createBilling(initialSwitches = {}) {
  const switches = createSwitchStore({
    now: '2027-03-24T09:00Z',
    ...initialSwitches,
  });
  const { billing } = await createMemoryStandIns(switches);
  return { billing, switches };
}

test('a monthly purchase grants Pro for a month', async () => {
  const { billing } = await createBilling();

  await billing.purchase('monthly');

  expect(await billing.currentEntitlement()).toEqual({
    plan: 'pro',
    proExpiresAt: '2027-04-24T09:00:00.000Z',
  });
});

test('an expired subscription is reported as the free plan', async () => {
  const { billing, switches } = await createBilling();
  await billing.purchase('monthly');

  switches.setValues({ now: '2027-04-24T09:00Z' });

  expect(await billing.currentEntitlement()).toMatchObject({ plan: 'free' });
});

test('a hanging purchase ends as its switch is set later', async () => {
  const { billing, switches } = await createBilling({ purchase: 'hang' });
  const purchase = billing.purchase('yearly');
  await billing.getProducts();

  switches.setValues({ purchase: 'cancel' });

  expect(await purchase).toEqual({ status: 'cancelled' });
});
