import { getMonthKey, type LocalDate } from '../../domain/localDate';
import { countRemainingReceipts } from '../../domain/receipt/quota';
import type { JournalDatabase } from '../schema';

/** Returns how many free receipts are left in the month of `date`. */
export async function getRemainingQuota(
  database: JournalDatabase,
  date: LocalDate,
): Promise<number> {
  const row = await database
    .selectFrom('receipt_quota')
    .select('issued_count')
    .where('month_key', '=', getMonthKey(date))
    .executeTakeFirst();
  return countRemainingReceipts(row?.issued_count ?? 0);
}

/** Counts one free receipt in the month of `date`. */
export async function consumeQuota(
  database: JournalDatabase,
  date: LocalDate,
): Promise<void> {
  await database
    .insertInto('receipt_quota')
    .values({ month_key: getMonthKey(date), issued_count: 1 })
    .onConflict(conflict =>
      conflict.column('month_key').doUpdateSet(expression => ({
        issued_count: expression('issued_count', '+', 1),
      })),
    )
    .execute();
}
