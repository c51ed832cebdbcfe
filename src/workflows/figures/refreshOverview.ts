import { getFilteredTotals } from '../../db/entries/filteredEntries';
import type { JournalDatabase } from '../../db/schema';
import { listDailyTotals } from '../../db/totals/dailyTotals';
import { getEntryPresence } from '../../db/totals/entryPresence';
import {
  getStoredTotals,
  markTotalsStale,
  storeTotals,
} from '../../db/totals/storedTotals';
import { getTopGroups } from '../../db/totals/titleGroups';
import { runInTransaction } from '../../db/transaction';
import {
  type Comparison,
  getComparedRanges,
} from '../../domain/figures/comparison';
import {
  applyNewMonthRule,
  type DisplayedPeriod,
  getRequestedPeriod,
  type PeriodRequest,
} from '../../domain/figures/displayedPeriod';
import type {
  CurrentOverview,
  Figures,
  StaleOverview,
} from '../../domain/figures/overview';
import { isInRange } from '../../domain/localDate';
import type { Calendar, Period } from '../../domain/periods';
import { type DailyTotals, sumTotals } from '../../domain/totals';
import type { JournalScope } from '../journal';

const TOP_GROUP_COUNT = 4;

/**
 * Aggregates the requested period and stores its totals. Never rejects: a
 * failed aggregate is reported and yields the stored totals, marked stale.
 */
export async function refreshOverview(
  scope: JournalScope,
  request: PeriodRequest,
): Promise<CurrentOverview | StaleOverview> {
  const { database } = scope;
  const { reportError } = scope.services.crashReporter;
  let displayed = getRequestedPeriod(request);
  try {
    const presence = await getEntryPresence(database, request.calendar.today);
    displayed = applyNewMonthRule(request, presence);
    const figures = await computeFigures(scope, displayed, request.calendar);
    // The figures are current even if they cannot be stored, as on a full disk.
    await storeTotals(database, displayed.range, figures).catch(reportError);
    const isJournalEmpty = !presence.hasEntries;
    return { ...displayed, status: 'current', figures, isJournalEmpty };
  } catch (error) {
    reportError(error);
    return loadStaleOverview(scope, displayed);
  }
}

/** Runs in one transaction, so that all aggregates read the same rows. */
function computeFigures(
  { database, services }: JournalScope,
  { period, range }: DisplayedPeriod,
  calendar: Calendar,
): Promise<Figures> {
  return runInTransaction(database, async transaction => {
    const dailyTotals = await listDailyTotals(transaction, range);
    return {
      ...sumTotals(dailyTotals),
      dailyTotals,
      comparison: await compareTotals(
        transaction,
        dailyTotals,
        period,
        calendar,
      ),
      topGroups: await getTopGroups(transaction, range, TOP_GROUP_COUNT),
      computedAt: services.clock.getNow(),
    };
  });
}

async function compareTotals(
  database: JournalDatabase,
  dailyTotals: readonly DailyTotals[],
  period: Period,
  calendar: Calendar,
): Promise<Comparison | null> {
  const ranges = getComparedRanges(period, calendar);
  const currentTotals = sumTotals(
    dailyTotals.filter(day => isInRange(day.date, ranges.currentRange)),
  );
  const previousTotals = await getFilteredTotals(database, {
    range: ranges.previousRange,
  });
  return currentTotals.entryCount > 0 && previousTotals.entryCount > 0
    ? { ...ranges, periodKind: period.kind, currentTotals, previousTotals }
    : null;
}

async function loadStaleOverview(
  { database, services }: JournalScope,
  displayed: DisplayedPeriod,
): Promise<StaleOverview> {
  const { reportError } = services.crashReporter;
  const { range } = displayed;
  await markTotalsStale(database, range).catch(reportError);
  const totals = await getStoredTotals(database, range).catch(reportError);
  return { ...displayed, status: 'stale', figures: totals ?? null };
}
