import type { Entry, EntryFields } from '../entry';
import type { DateRange } from '../localDate';
import { createTitleKey } from '../searchText';
import { type Task, visitInSteps } from '../task';
import { sumTotals, type Totals } from '../totals';
import type { CsvEntry } from './rowEntries';

export interface ImportSelection {
  entries: CsvEntry[];
  totals: Totals;
}

/** What an import adds under each answer to the question on matches. */
export interface ImportPlan {
  withoutMatches: ImportSelection;
  withMatches: ImportSelection;
  /** Entries without an id that equal an entry of the journal. */
  matchCount: number;
  /** Entries whose id the journal has. They are never imported. */
  knownIdCount: number;
}

/** The number of journal entries of each date, type, amount and title key. */
export type MatchCounts = Map<string, number>;

/** Planning an entry is much cheaper than parsing its row. */
const ENTRIES_PER_STEP = 2000;

export function addMatchCounts(
  matchCounts: MatchCounts,
  journalEntries: readonly Entry[],
): void {
  for (const entry of journalEntries) {
    const key = createMatchKey(entry);
    matchCounts.set(key, (matchCounts.get(key) ?? 0) + 1);
  }
}

/**
 * Each journal entry matches at most one of `entries`, since identical rows
 * are separate sales. Decrements `matchCounts` for each match.
 */
export function* planImport(
  entries: readonly CsvEntry[],
  knownIds: ReadonlySet<string>,
  matchCounts: MatchCounts,
): Task<ImportPlan> {
  const withoutMatches: ImportSelection = {
    entries: [],
    totals: sumTotals([]),
  };
  const withMatches: ImportSelection = { entries: [], totals: sumTotals([]) };

  function planEntry(entry: CsvEntry): void {
    if (entry.id !== undefined && knownIds.has(entry.id)) {
      return;
    }
    addEntry(withMatches, entry);
    if (entry.id !== undefined || !consumeMatch(matchCounts, entry)) {
      addEntry(withoutMatches, entry);
    }
  }

  yield* visitInSteps(entries, planEntry, ENTRIES_PER_STEP);

  return {
    withoutMatches,
    withMatches,
    matchCount: withMatches.entries.length - withoutMatches.entries.length,
    knownIdCount: entries.length - withMatches.entries.length,
  };
}

/** Returns null if `entries` is empty. */
export function getDateSpan(entries: readonly CsvEntry[]): DateRange | null {
  const firstDate = entries[0]?.date;
  if (firstDate === undefined) {
    return null;
  }
  const span = { start: firstDate, end: firstDate };
  for (const { date } of entries) {
    span.start = date < span.start ? date : span.start;
    span.end = date > span.end ? date : span.end;
  }
  return span;
}

function consumeMatch(matchCounts: MatchCounts, entry: CsvEntry): boolean {
  const key = createMatchKey(entry);
  const count = matchCounts.get(key) ?? 0;
  if (count > 0) {
    matchCounts.set(key, count - 1);
  }
  return count > 0;
}

function addEntry({ entries, totals }: ImportSelection, entry: CsvEntry): void {
  entries.push(entry);
  totals[`${entry.type}Minor`] += BigInt(entry.amountMinor);
  totals.entryCount += 1;
}

function createMatchKey(entry: EntryFields): string {
  const { date, type, amountMinor, title } = entry;
  return `${date} ${type} ${amountMinor} ${createTitleKey(title)}`;
}
