import type { Entitlement } from '../domain/entitlement';

export type ProductId = 'monthly' | 'yearly';

export interface Product {
  id: ProductId;
  /** The store's price in hundredths of `currency`. */
  priceMinor: number;
  currency: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** Any method may reject, and `purchase` may never settle. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
