import { addMonths } from 'date-fns';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  isProActive,
} from '../src/domain/entitlement';
import type { Billing, Product, ProductId } from '../src/services/billing';
import type { SecureStorage } from '../src/services/storage';
import { createFakeClock } from './standIns/device';
import { createSwitchStore } from './standIns/switches';

const STORAGE_KEY = 'fakeEntitlement';

const PRODUCTS: Product[] = [
  { id: 'monthly', priceMinor: 499, currency: 'USD' },
  { id: 'yearly', priceMinor: 3999, currency: 'USD' },
];

const MONTH_COUNTS: Record<ProductId, number> = { monthly: 1, yearly: 12 };

export interface FakeBilling extends Billing {
  /** Changes the store's record, as a renewal or a refund does. */
  setEntitlement(entitlement: Entitlement): Promise<void>;
  /** Starts a subscription now, whatever the `purchase` switch says. */
  startSubscription(productId: ProductId): Promise<Entitlement>;
}

/** A store that charges nothing and keeps its entitlement in `storage`. */
export function createFakeBilling(
  storage: SecureStorage,
  switches = createSwitchStore(),
): FakeBilling {
  const clock = createFakeClock(switches);

  async function getEntitlement(): Promise<Entitlement> {
    const json = await storage.getItem(STORAGE_KEY);
    const stored: Entitlement = json ? JSON.parse(json) : FREE_ENTITLEMENT;
    return isProActive(stored, clock.getNow()) ? stored : FREE_ENTITLEMENT;
  }

  function setEntitlement(entitlement: Entitlement): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
  }

  async function startSubscription(productId: ProductId): Promise<Entitlement> {
    const expiry = addMonths(clock.getNow(), MONTH_COUNTS[productId]);
    await setEntitlement({ plan: 'pro', proExpiresAt: expiry.toISOString() });
    return getEntitlement();
  }

  return {
    setEntitlement,
    startSubscription,
    async getProducts() {
      await switches.simulateOperation('products');
      return switches.getValues().products === 'empty' ? [] : PRODUCTS;
    },
    async purchase(id) {
      await switches.simulateOperation('purchase');
      return switches.getValues().purchase === 'cancel'
        ? { status: 'cancelled' }
        : { status: 'purchased', entitlement: await startSubscription(id) };
    },
    async restore() {
      await switches.simulateOperation('purchaseRestore');
      return switches.getValues().hasRestorablePurchase
        ? startSubscription('yearly')
        : getEntitlement();
    },
    async currentEntitlement() {
      await switches.simulateOperation('entitlementCheck');
      return getEntitlement();
    },
  };
}
