import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { ENTRY_TYPES, type EntryFilter } from '../../domain/entry';
import type { LocalDate } from '../../domain/localDate';
import { createTitleKey, normalizeSearchText } from '../../domain/searchText';
import type { Totals } from '../../domain/totals';
import type { JournalDatabase, JournalSchema } from '../schema';
import {
  IS_NOT_DELETED,
  isDateInRange,
  parseTotalsRow,
  TOTALS_COLUMNS,
} from './expressions';

/** The sum is cast to text, because the phone reads integers as doubles. */
const NET_AMOUNT = sql<string>`cast(sum(iif(entry.type = 'in', entry.amount_minor, -entry.amount_minor)) as text)`;

/** Starts a query on the entries that match `filter` and are not deleted. */
export function selectFilteredEntries(
  database: JournalDatabase,
  { type, range, title, searchQuery }: EntryFilter,
): SelectQueryBuilder<JournalSchema, 'entry', object> {
  let query = database.selectFrom('entry').where(IS_NOT_DELETED);
  if (title !== undefined) {
    // The title index has the type before the date, so it needs both bound.
    query = query
      .where('entry.title_key', '=', createTitleKey(title))
      .where('entry.type', 'in', type ? [type] : ENTRY_TYPES);
  } else if (type !== undefined) {
    query = query.where('entry.type', '=', type);
  }
  if (range !== undefined) {
    query = query.where(isDateInRange(range));
  }
  if (searchQuery !== undefined) {
    query = query.where(
      sql<SqlBool>`instr(entry.search_text, ${normalizeSearchText(searchQuery)}) > 0`,
    );
  }
  return query;
}

export async function getFilteredTotals(
  database: JournalDatabase,
  filter: EntryFilter,
): Promise<Totals> {
  const row = await selectFilteredEntries(database, filter)
    .select(TOTALS_COLUMNS)
    .executeTakeFirstOrThrow();
  return parseTotalsRow(row);
}

/** Returns the ids of all matching entries, in no particular order. */
export async function listFilteredEntryIds(
  database: JournalDatabase,
  filter: EntryFilter,
): Promise<string[]> {
  // One JSON value is cheaper to pass to JavaScript than one row per id.
  const { idsJson } = await selectFilteredEntries(database, filter)
    .select(sql<string>`json_group_array(entry.id)`.as('idsJson'))
    .executeTakeFirstOrThrow();
  return JSON.parse(idsJson) as string[];
}

/** Returns the net of the matching entries on each of `dates` that has any. */
export async function getDayNets(
  database: JournalDatabase,
  filter: Omit<EntryFilter, 'range'>,
  dates: readonly LocalDate[],
): Promise<Map<LocalDate, bigint>> {
  const rows = await selectFilteredEntries(database, {
    ...filter,
    range: undefined,
  })
    .select(['entry.date', NET_AMOUNT.as('netMinor')])
    .where('entry.date', 'in', dates)
    .groupBy('entry.date')
    .execute();
  return new Map(rows.map(row => [row.date, BigInt(row.netMinor)]));
}
