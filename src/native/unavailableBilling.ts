import { FREE_ENTITLEMENT } from '../domain/entitlement';
import type { Billing } from '../services/billing';

/** Billing without a store: nothing is on sale and every user is on Free. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  async purchase(id) {
    throw new Error(`Cannot purchase product "${id}": no store is configured`);
  },
  restore: async () => FREE_ENTITLEMENT,
  currentEntitlement: async () => FREE_ENTITLEMENT,
};
