import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { ActivityEntry } from '../../domain/activity/activityEntry';
import type { PageRequest } from '../../domain/activity/pageRequest';
import type { Entry, EntryFilter } from '../../domain/entry';
import type { JournalDatabase, JournalSchema } from '../schema';
import { ENTRY_COLUMNS } from './expressions';
import { getDayNets, selectFilteredEntries } from './filteredEntries';

type ActivityCursor = Pick<ActivityEntry, 'date' | 'sequenceNumber'>;

interface ActivityRow extends Entry {
  sequenceNumber: number;
  receiptId: string | null;
  receiptNumber: number | null;
  customerName: string | null;
}

/** Returns one page of the entries that match `filter`, newest first. */
export async function listActivityEntries(
  database: JournalDatabase,
  filter: EntryFilter,
  { after, limit }: PageRequest<ActivityCursor>,
): Promise<ActivityEntry[]> {
  // The title index is in date order only within one type. SQLite merges the
  // two halves of a union without sorting them.
  const query =
    filter.title !== undefined && filter.type === undefined
      ? selectRows(database, { ...filter, type: 'in' }, after).unionAll(
          selectRows(database, { ...filter, type: 'out' }, after),
        )
      : selectRows(database, filter, after);
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
  if (rows.length === 0) {
    return [];
  }
  const dates = [...new Set(rows.map(row => row.date))];
  const dayNets = await getDayNets(database, filter, dates);
  return rows.map(row => toActivityEntry(row, dayNets.get(row.date) ?? 0n));
}

function selectRows(
  database: JournalDatabase,
  filter: EntryFilter,
  after: ActivityCursor | null,
): SelectQueryBuilder<JournalSchema, 'entry', ActivityRow> {
  // Of two upper bounds SQLite may seek by either, so both end at the cursor.
  const range = filter.range && {
    start: filter.range.start,
    end: after?.date ?? filter.range.end,
  };
  const query = selectFilteredEntries(database, { ...filter, range })
    .leftJoin('receipt', 'receipt.entry_id', 'entry.id')
    .select([
      ...ENTRY_COLUMNS,
      'entry.sequence_number as sequenceNumber',
      'receipt.id as receiptId',
      'receipt.number as receiptNumber',
      'receipt.customer_name as customerName',
    ]);
  return after === null
    ? query
    : query.where(
        sql<SqlBool>`(entry.date, entry.sequence_number) < (${after.date}, ${after.sequenceNumber})`,
      );
}

function toActivityEntry(row: ActivityRow, dayNetMinor: bigint): ActivityEntry {
  return {
    id: row.id,
    type: row.type,
    amountMinor: row.amountMinor,
    title: row.title,
    date: row.date,
    note: row.note,
    sequenceNumber: row.sequenceNumber,
    receipt:
      row.receiptId === null
        ? null
        : { number: row.receiptNumber, customerName: row.customerName },
    dayNetMinor,
  };
}
