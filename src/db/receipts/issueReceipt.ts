import { isProActive } from '../../domain/entitlement';
import { toLocalDate } from '../../domain/localDate';
import { getEntitlement } from '../entitlement/entitlement';
import { updateSearchText } from '../entries/entries';
import { requireBusinessProfile } from '../profile/businessProfile';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';
import { toBusinessColumns } from './issueDetails';
import { consumeQuota, getRemainingQuota } from './quota';
import { requireSaleEntry } from './sales';

export type IssueResult = 'issued' | 'quotaExceeded';

/**
 * Gives the draft of `entryId` its number, and counts it against the quota on
 * the free plan. Idempotent: an issued receipt is left unchanged.
 */
export function issueReceipt(
  database: JournalDatabase,
  entryId: string,
  now: Date,
): Promise<IssueResult> {
  return runInTransaction(database, async transaction => {
    const sale = await requireSaleEntry(transaction, entryId);
    if (sale.receipt === null) {
      throw new Error(`Entry ${entryId} has no receipt`);
    }
    if (sale.receipt.number !== null) {
      return 'issued';
    }
    const isPro = isProActive(await getEntitlement(transaction), now);
    if (!isPro) {
      const today = toLocalDate(now);
      if ((await getRemainingQuota(transaction, today)) === 0) {
        return 'quotaExceeded';
      }
      await consumeQuota(transaction, today);
    }
    const profile = await requireBusinessProfile(transaction);
    const number = await incrementCounter(transaction);
    await transaction
      .updateTable('receipt')
      .set({
        ...toBusinessColumns(profile),
        status: 'issued',
        number,
        issued_at: now.toISOString(),
        watermark: isPro ? 0 : 1,
      })
      .where('entry_id', '=', entryId)
      .execute();
    await updateSearchText(transaction, sale, { ...sale.receipt, number }, now);
    return 'issued';
  });
}

async function incrementCounter(database: JournalDatabase): Promise<number> {
  const counter = await database
    .updateTable('receipt_counter')
    .set(expression => ({ last_number: expression('last_number', '+', 1) }))
    .returning('last_number')
    .executeTakeFirstOrThrow();
  return counter.last_number;
}
