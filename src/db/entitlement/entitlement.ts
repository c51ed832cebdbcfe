import {
  type Entitlement,
  isProActive,
  isSameEntitlement,
} from '../../domain/entitlement';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';

const ENTITLEMENT_COLUMNS = ['plan', 'pro_expires_at as proExpiresAt'] as const;

export function getEntitlement(
  database: JournalDatabase,
): Promise<Entitlement> {
  return database
    .selectFrom('entitlement')
    .select(ENTITLEMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns undefined if the server has accepted the last change. */
export function findUnreportedEntitlement(
  database: JournalDatabase,
): Promise<Entitlement | undefined> {
  return database
    .selectFrom('entitlement')
    .select(ENTITLEMENT_COLUMNS)
    .where('reported', '=', 0)
    .executeTakeFirst();
}

/** Caches `entitlement`. Active Pro clears the app mark of every receipt. */
export function saveEntitlement(
  database: JournalDatabase,
  entitlement: Entitlement,
  now: Date,
): Promise<void> {
  const { plan, proExpiresAt } = entitlement;
  return runInTransaction(database, async transaction => {
    if (!isSameEntitlement(entitlement, await getEntitlement(transaction))) {
      await transaction
        .updateTable('entitlement')
        .set({ plan, pro_expires_at: proExpiresAt, reported: 0 })
        .execute();
    }
    if (isProActive(entitlement, now)) {
      await transaction
        .updateTable('receipt')
        .set({ watermark: 0 })
        .where('watermark', '=', 1)
        .execute();
    }
  });
}

/** Has no effect if the cache holds another entitlement by now. */
export async function markEntitlementReported(
  database: JournalDatabase,
  { plan, proExpiresAt }: Entitlement,
): Promise<void> {
  await database
    .updateTable('entitlement')
    .set({ reported: 1 })
    .where('plan', '=', plan)
    .where('pro_expires_at', 'is', proExpiresAt)
    .execute();
}
