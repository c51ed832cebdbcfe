import { type RawBuilder, sql } from 'kysely';
import type { EntryType } from '../../domain/entry';
import type { ComparedRanges } from '../../domain/figures/comparison';
import type { RisingCost } from '../../domain/insights/insights';
import type { DateRange } from '../../domain/localDate';
import type { TitleGroup } from '../../domain/totals';
import { IS_NOT_DELETED, isDateInRange } from '../entries/expressions';
import type { JournalDatabase } from '../schema';
import { chooseGroupingIndex } from './groupingIndex';

/** SQLite reads a negative LIMIT as no limit. */
const NO_LIMIT = -1;

interface TitleGroupQuery {
  type: EntryType;
  range: DateRange;
  limit?: number;
}

type TitleGroupRow = Pick<TitleGroup, 'titleKey' | 'title' | 'entryCount'> & {
  totalMinor: string;
};

/** Returns the groups of `type` in `range`, largest total first. */
export async function listTitleGroups(
  database: JournalDatabase,
  query: TitleGroupQuery,
): Promise<TitleGroup[]> {
  const index = await chooseGroupingIndex(database, query.range);
  return readTitleGroups(database, index, query);
}

/** Returns the `limit` largest groups of each type in `range`. */
export async function getTopGroups(
  database: JournalDatabase,
  range: DateRange,
  limit: number,
): Promise<Record<EntryType, TitleGroup[]>> {
  const index = await chooseGroupingIndex(database, range);
  return {
    in: await readTitleGroups(database, index, { type: 'in', range, limit }),
    out: await readTitleGroups(database, index, { type: 'out', range, limit }),
  };
}

async function readTitleGroups(
  database: JournalDatabase,
  index: RawBuilder<unknown>,
  { type, range, limit = NO_LIMIT }: TitleGroupQuery,
): Promise<TitleGroup[]> {
  const { rows } = await sql<TitleGroupRow>`
    select
      title_key as titleKey,
      ${selectLatestSpelling(type, range)} as title,
      cast(total_minor as text) as totalMinor,
      entry_count as entryCount
    from (
      select title_key, sum(amount_minor) as total_minor, count(*) as entry_count
      from entry indexed by ${index}
      where ${IS_NOT_DELETED} and ${isDateInRange(range)} and type = ${type}
      group by title_key
      order by total_minor desc, title_key
      limit ${limit}
    ) as title_group
    order by total_minor desc, title_key
  `.execute(database);
  return rows.map(row => ({
    type,
    titleKey: row.titleKey,
    title: row.title,
    totalMinor: BigInt(row.totalMinor),
    entryCount: row.entryCount,
  }));
}

/** Returns the cost that occurs in both ranges and rose by the most money. */
export async function findRisingCost(
  database: JournalDatabase,
  { currentRange, previousRange }: ComparedRanges,
): Promise<RisingCost | null> {
  const combinedRange = { start: previousRange.start, end: currentRange.end };
  const index = await chooseGroupingIndex(database, combinedRange);
  const { rows } = await sql<Record<keyof RisingCost, string>>`
    select
      ${selectLatestSpelling('out', currentRange)} as title,
      cast(current_minor as text) as currentMinor,
      cast(previous_minor as text) as previousMinor
    from (
      select
        title_key,
        sum(amount_minor) filter (where ${isDateInRange(currentRange)}) as current_minor,
        sum(amount_minor) filter (where ${isDateInRange(previousRange)}) as previous_minor
      from entry indexed by ${index}
      where ${IS_NOT_DELETED} and ${isDateInRange(combinedRange)} and type = 'out'
      group by title_key
      having current_minor > previous_minor
      order by current_minor - previous_minor desc, title_key
      limit 1
    ) as title_group
  `.execute(database);
  const [row] = rows;
  if (!row) {
    return null;
  }
  return {
    title: row.title,
    currentMinor: BigInt(row.currentMinor),
    previousMinor: BigInt(row.previousMinor),
  };
}

/** A subquery for the title of the newest entry of the outer `title_group`. */
function selectLatestSpelling(
  type: EntryType,
  range: DateRange,
): RawBuilder<string> {
  return sql`(
    select entry.title
    from entry
    where ${IS_NOT_DELETED}
      and entry.title_key = title_group.title_key
      and entry.type = ${type}
      and ${isDateInRange(range)}
    order by entry.date desc, entry.sequence_number desc
    limit 1
  )`;
}
