import type { SelectQueryBuilder } from 'kysely';
import type { ActivityEntry } from '../../domain/activity/activityEntry';
import type { PageRequest } from '../../domain/activity/pageRequest';
import { type Entry, ENTRY_TYPES, type EntryFilter } from '../../domain/entry';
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

type ActivityQuery = SelectQueryBuilder<JournalSchema, 'entry', ActivityRow>;

/** Returns one page of the entries that match `filter`, newest first. */
export async function listActivityEntries(
  database: JournalDatabase,
  filter: EntryFilter,
  { after, limit }: PageRequest<ActivityCursor>,
): Promise<ActivityEntry[]> {
  // Each part is in index order, so SQLite merges them without sorting.
  const rows = await splitFilter(filter)
    .flatMap(part =>
      after === null
        ? [selectRows(database, part)]
        : selectRowsAfter(database, part, after),
    )
    .reduce((union, query) => union.unionAll(query))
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

/** The title index is in date order only within one type. */
function splitFilter(filter: EntryFilter): EntryFilter[] {
  return filter.title !== undefined && filter.type === undefined
    ? ENTRY_TYPES.map(type => ({ ...filter, type }))
    : [filter];
}

/**
 * Selects the rest of the cursor's date, and the earlier dates. One row-value
 * comparison would seek by date only, and scan that date's newer entries.
 */
function selectRowsAfter(
  database: JournalDatabase,
  { range, ...filter }: EntryFilter,
  cursor: ActivityCursor,
): ActivityQuery[] {
  const rows = selectRows(database, filter);
  // Of two upper bounds SQLite may seek by either, so `range.end` is omitted.
  const earlierRows = rows.where('entry.date', '<', cursor.date);
  return [
    rows
      .where('entry.date', '=', cursor.date)
      .where('entry.sequence_number', '<', cursor.sequenceNumber),
    range ? earlierRows.where('entry.date', '>=', range.start) : earlierRows,
  ];
}

function selectRows(
  database: JournalDatabase,
  filter: EntryFilter,
): ActivityQuery {
  return selectFilteredEntries(database, filter)
    .leftJoin('receipt', 'receipt.entry_id', 'entry.id')
    .select([
      ...ENTRY_COLUMNS,
      'entry.sequence_number as sequenceNumber',
      'receipt.id as receiptId',
      'receipt.number as receiptNumber',
      'receipt.customer_name as customerName',
    ]);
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
