import { type Entitlement, isProActive } from '../../domain/entitlement';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';

export function getEntitlement(
  database: JournalDatabase,
): Promise<Entitlement> {
  return database
    .selectFrom('entitlement')
    .select(['plan', 'pro_expires_at as proExpiresAt'])
    .executeTakeFirstOrThrow();
}

/** Caches `entitlement`. Active Pro clears the app mark of every receipt. */
export function saveEntitlement(
  database: JournalDatabase,
  entitlement: Entitlement,
  now: Date,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await transaction
      .updateTable('entitlement')
      .set({ plan: entitlement.plan, pro_expires_at: entitlement.proExpiresAt })
      .execute();
    if (isProActive(entitlement, now)) {
      await transaction
        .updateTable('receipt')
        .set({ watermark: 0 })
        .where('watermark', '=', 1)
        .execute();
    }
  });
}
