import { Mutex } from 'async-mutex';
import {
  findUnreportedEntitlement,
  getEntitlement,
  markEntitlementReported,
  saveEntitlement,
} from '../../db/entitlement/entitlement';
import { runInTransaction } from '../../db/transaction';
import { isSameEntitlement } from '../../domain/entitlement';
import type { JournalScope } from '../journal';
import { saveUser } from '../session/saveUser';
import type { SessionScope } from '../session/sessionScope';

/** Concurrent reports could reach the server out of order. */
const reportMutex = new Mutex();

/**
 * Caches the store's current entitlement, and returns whether it changed. A
 * failed check keeps the cache, which is valid until `proExpiresAt`.
 */
export async function checkEntitlement({
  database,
  services: { billing, clock },
}: JournalScope): Promise<boolean> {
  const cached = await getEntitlement(database);
  const current = await billing.currentEntitlement().catch(() => cached);
  if (isSameEntitlement(current, cached)) {
    return false;
  }
  return runInTransaction(database, async transaction => {
    // A purchase that was cached during the check is newer than `current`.
    if (!isSameEntitlement(await getEntitlement(transaction), cached)) {
      return false;
    }
    await saveEntitlement(transaction, current, clock.getNow());
    return true;
  });
}

/**
 * Sends this phone's last change to the server, unless it has been accepted.
 * The server's copy is never compared with the cache: two phones with different
 * store accounts would overwrite each other's value without end.
 */
export function reportEntitlement(
  scope: JournalScope & SessionScope,
): Promise<void> {
  const { database, services } = scope;
  return reportMutex.runExclusive(async () => {
    const entitlement = await findUnreportedEntitlement(database);
    if (!entitlement || !services.connectivity.isOnline()) {
      return;
    }
    // After a failure the change stays unreported until the next call.
    const user = await services.accountsApi
      .updatePlan(entitlement)
      .catch(() => null);
    if (user) {
      await markEntitlementReported(database, entitlement);
      await saveUser(scope, user);
    }
  });
}
