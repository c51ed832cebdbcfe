import { listKnownIds } from '../../db/csv/csvImport';
import { visitEntryBatches } from '../../db/entries/entryBatches';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import type { JournalDatabase } from '../../db/schema';
import {
  addMatchCounts,
  getDateSpan,
  type ImportPlan,
  type MatchCounts,
  planImport,
} from '../../domain/csv/importPlan';
import type { CsvEntry } from '../../domain/csv/rowEntries';
import type { Sheet } from '../../domain/csv/sheet';
import {
  type CsvError,
  type CsvOptions,
  readSheetEntries,
  type SheetEntries,
} from '../../domain/csv/sheetEntries';
import type { DateRange } from '../../domain/localDate';
import {
  createPhaseListener,
  type ProgressListener,
  reportProgress,
  runTask,
} from '../progress';

export interface ImportReview extends SheetEntries, ImportPlan {
  /** Null if the sheet has no valid entry. */
  dateSpan: DateRange | null;
}

const ID_BATCH_SIZE = 2000;

/** Reads the entries of `sheet` and compares them with the journal's. */
export async function reviewImport(
  database: JournalDatabase,
  sheet: Sheet,
  options: CsvOptions,
  onProgress: ProgressListener,
): Promise<ImportReview | { error: CsvError }> {
  const sheetEntries = await runTask(
    readSheetEntries(sheet, options),
    createPhaseListener(onProgress, 0, 0.6),
  );
  if ('error' in sheetEntries) {
    return sheetEntries;
  }
  const { entries } = sheetEntries;
  const knownIds = await findKnownIds(
    database,
    entries,
    createPhaseListener(onProgress, 0.6, 0.7),
  );
  const matchCounts = await countMatchCandidates(
    database,
    entries,
    knownIds,
    createPhaseListener(onProgress, 0.7, 0.9),
  );
  const plan = await runTask(
    planImport(entries, knownIds, matchCounts),
    createPhaseListener(onProgress, 0.9, 1),
  );
  return { ...sheetEntries, ...plan, dateSpan: getDateSpan(entries) };
}

async function findKnownIds(
  database: JournalDatabase,
  entries: readonly CsvEntry[],
  onProgress: ProgressListener,
): Promise<Set<string>> {
  const ids = entries.map(entry => entry.id).filter(id => id !== undefined);
  const knownIds = new Set<string>();
  for (let offset = 0; offset < ids.length; offset += ID_BATCH_SIZE) {
    const batch = ids.slice(offset, offset + ID_BATCH_SIZE);
    for (const id of await listKnownIds(database, batch)) {
      knownIds.add(id);
    }
    await reportProgress(onProgress, (offset + batch.length) / ids.length);
  }
  return knownIds;
}

/** Counts the journal entries that an entry without an id could match. */
async function countMatchCandidates(
  database: JournalDatabase,
  entries: readonly CsvEntry[],
  knownIds: ReadonlySet<string>,
  onProgress: ProgressListener,
): Promise<MatchCounts> {
  const matchCounts: MatchCounts = new Map();
  const range = getDateSpan(entries.filter(entry => entry.id === undefined));
  if (range === null) {
    return matchCounts;
  }
  const { entryCount } = await getFilteredTotals(database, { range });
  let visitedCount = 0;
  await visitEntryBatches(database, range, async journalEntries => {
    addMatchCounts(
      matchCounts,
      journalEntries.filter(entry => !knownIds.has(entry.id)),
    );
    visitedCount += journalEntries.length;
    await reportProgress(onProgress, visitedCount / entryCount);
  });
  return matchCounts;
}
