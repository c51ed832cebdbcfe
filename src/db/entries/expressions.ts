import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { EntryType } from '../../domain/entry';
import type { DateRange } from '../../domain/localDate';
import type { Totals } from '../../domain/totals';

/** SQLite uses the partial indexes only for these exact, literal conditions. */
export const IS_NOT_DELETED = sql<SqlBool>`entry.deleted = 0`;
export const IS_DELETED = sql<SqlBool>`entry.deleted = 1`;

/** The select list that yields an `Entry`. */
export const ENTRY_COLUMNS = [
  'entry.id',
  'entry.type',
  'entry.amount_minor as amountMinor',
  'entry.title',
  'entry.date',
  'entry.note',
] as const;

/** The aggregate select list whose row `parseTotalsRow` reads. */
export const TOTALS_COLUMNS = [
  sumAmounts('in').as('inMinor'),
  sumAmounts('out').as('outMinor'),
  sql<number>`count(*)`.as('entryCount'),
] as const;

export function parseTotalsRow(row: {
  inMinor: string;
  outMinor: string;
  entryCount: number;
}): Totals {
  return {
    inMinor: BigInt(row.inMinor),
    outMinor: BigInt(row.outMinor),
    entryCount: row.entryCount,
  };
}

export function isDateInRange({ start, end }: DateRange): RawBuilder<SqlBool> {
  return sql`entry.date between ${start} and ${end}`;
}

/** The sum is cast to text, because the phone reads integers as doubles. */
function sumAmounts(type: EntryType): RawBuilder<string> {
  return sql`cast(coalesce(sum(entry.amount_minor) filter (where entry.type = ${sql.lit(type)}), 0) as text)`;
}
