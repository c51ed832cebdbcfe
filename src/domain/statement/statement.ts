import type { BusinessProfile, Logo } from '../businessProfile';
import type { EntryFields, EntryType } from '../entry';
import {
  countDays,
  type DateRange,
  isRangeOrdered,
  type LocalDate,
} from '../localDate';
import type { TitleGroup, Totals } from '../totals';

export const MAX_STATEMENT_DAY_COUNT = 366;
/** About 1,100 pages, all of which the PDF renderer holds in memory at once. */
export const MAX_STATEMENT_ENTRY_COUNT = 25_000;

/** Has no note, because notes are private. */
export interface StatementEntry extends Omit<EntryFields, 'note'> {
  /** Null unless the entry has an issued receipt. */
  receiptNumber: number | null;
}

export interface Statement {
  range: DateRange;
  preparedOn: LocalDate;
  profile: BusinessProfile;
  logo: Logo | null;
  totals: Totals;
  topGroups: Record<EntryType, TitleGroup[]>;
  /** Oldest first. */
  entries: StatementEntry[];
}

export type StatementRefusal =
  'rangeReversed' | 'rangeTooLong' | 'tooManyEntries';

/** Returns why `range`, which holds `entryCount` entries, has no statement. */
export function findStatementRefusal(
  range: DateRange,
  entryCount: number,
): StatementRefusal | null {
  if (!isRangeOrdered(range)) {
    return 'rangeReversed';
  }
  if (countDays(range) > MAX_STATEMENT_DAY_COUNT) {
    return 'rangeTooLong';
  }
  return entryCount > MAX_STATEMENT_ENTRY_COUNT ? 'tooManyEntries' : null;
}
