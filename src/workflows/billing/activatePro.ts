import { saveEntitlement } from '../../db/entitlement/entitlement';
import { type Entitlement, isProActive } from '../../domain/entitlement';
import type { ProductId } from '../../services/billing';
import type { JournalScope } from '../journal';

export type ActivationResult =
  | 'activated'
  | 'cancelled'
  | 'nothingToRestore'
  | 'offline'
  | 'purchaseFailed'
  | 'restoreFailed'
  /** The store granted Pro, but the cache could not be written. */
  | 'saveFailed';

/** Never rejects, and settles only when the store does. */
export async function purchasePro(
  scope: JournalScope,
  productId: ProductId,
): Promise<ActivationResult> {
  const { billing, connectivity } = scope.services;
  if (!connectivity.isOnline()) {
    return 'offline';
  }
  const purchase = await billing.purchase(productId).catch(() => null);
  if (purchase === null) {
    return 'purchaseFailed';
  }
  return purchase.status === 'purchased'
    ? activatePro(scope, purchase.entitlement)
    : 'cancelled';
}

/** Never rejects, and never ends Pro: only `checkEntitlement` does that. */
export async function restorePro(
  scope: JournalScope,
): Promise<ActivationResult> {
  const { billing, clock, connectivity } = scope.services;
  if (!connectivity.isOnline()) {
    return 'offline';
  }
  const entitlement = await billing.restore().catch(() => null);
  if (entitlement === null) {
    return 'restoreFailed';
  }
  return isProActive(entitlement, clock.getNow())
    ? activatePro(scope, entitlement)
    : 'nothingToRestore';
}

async function activatePro(
  { database, services }: JournalScope,
  entitlement: Entitlement,
): Promise<ActivationResult> {
  try {
    await saveEntitlement(database, entitlement, services.clock.getNow());
    return 'activated';
  } catch (error) {
    services.crashReporter.reportError(error);
    return 'saveFailed';
  }
}
