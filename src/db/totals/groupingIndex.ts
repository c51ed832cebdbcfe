import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { DateRange } from '../../domain/localDate';
import { IS_NOT_DELETED } from '../entries/expressions';
import type { JournalDatabase } from '../schema';

/** The fraction of the journal's date span at which the indexes break even. */
const BREAK_EVEN_COVERAGE = 1 / 3;

/**
 * Returns the faster index for grouping `range` by title. The totals index
 * reads only the range but needs a sort. The title index reads every entry
 * and needs none. SQLite's planner cannot tell how wide a range is.
 */
export async function chooseGroupingIndex(
  database: JournalDatabase,
  { start, end }: DateRange,
): Promise<RawBuilder<unknown>> {
  const { rows } = await sql<{ isWide: SqlBool | null }>`
    select
      min(last_day, julianday(${end})) - max(first_day, julianday(${start}))
        >= (last_day - first_day) * ${BREAK_EVEN_COVERAGE} as isWide
    from (
      select
        julianday((select min(date) from entry where ${IS_NOT_DELETED})) as first_day,
        julianday((select max(date) from entry where ${IS_NOT_DELETED})) as last_day
    )
  `.execute(database);
  return sql.id(rows[0]?.isWide ? 'entry_title_index' : 'entry_totals_index');
}
