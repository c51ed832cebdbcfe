import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { unavailableBilling } from './unavailableBilling';

test('has no products', async () => {
  expect(await unavailableBilling.getProducts()).toEqual([]);
});

test('rejects a purchase', async () => {
  await expect(unavailableBilling.purchase('yearly')).rejects.toThrow(
    'no store',
  );
});

test.each(['restore', 'currentEntitlement'] as const)(
  '%s returns the free entitlement',
  async method => {
    expect(await unavailableBilling[method]()).toEqual(FREE_ENTITLEMENT);
  },
);
