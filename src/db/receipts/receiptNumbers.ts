import type { NotNull } from 'kysely';
import type { DateRange } from '../../domain/localDate';
import { IS_NOT_DELETED, isDateInRange } from '../entries/expressions';
import type { JournalDatabase } from '../schema';

/** Returns the number of each issued receipt in `range`, by entry id. */
export async function getReceiptNumbers(
  database: JournalDatabase,
  range: DateRange,
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('entry')
    .innerJoin('receipt', 'receipt.entry_id', 'entry.id')
    .select(['entry.id', 'receipt.number'])
    .where(IS_NOT_DELETED)
    .where(isDateInRange(range))
    .where('receipt.status', '=', 'issued')
    .$narrowType<{ number: NotNull }>()
    .execute();
  return new Map(rows.map(row => [row.id, row.number]));
}
