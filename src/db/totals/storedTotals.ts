import type { StoredTotals } from '../../domain/figures/overview';
import { type DateRange, getRangeKey } from '../../domain/localDate';
import { calculateProfit } from '../../domain/totals';
import type { JournalDatabase } from '../schema';

export async function storeTotals(
  database: JournalDatabase,
  range: DateRange,
  totals: StoredTotals,
): Promise<void> {
  await database
    .replaceInto('period_totals')
    .values({
      period_key: getRangeKey(range),
      in_minor: String(totals.inMinor),
      out_minor: String(totals.outMinor),
      profit_minor: String(calculateProfit(totals)),
      computed_at: totals.computedAt.toISOString(),
      stale: 0,
    })
    .execute();
}

export async function markTotalsStale(
  database: JournalDatabase,
  range: DateRange,
): Promise<void> {
  await database
    .updateTable('period_totals')
    .set({ stale: 1 })
    .where('period_key', '=', getRangeKey(range))
    .execute();
}

/** Later writes may have outdated the result, so never show it as current. */
export async function getStoredTotals(
  database: JournalDatabase,
  range: DateRange,
): Promise<StoredTotals | null> {
  const row = await database
    .selectFrom('period_totals')
    .select(['in_minor', 'out_minor', 'computed_at'])
    .where('period_key', '=', getRangeKey(range))
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  return {
    inMinor: BigInt(row.in_minor),
    outMinor: BigInt(row.out_minor),
    computedAt: new Date(row.computed_at),
  };
}
