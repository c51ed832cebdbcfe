import { findRisingCost } from '../../db/totals/titleGroups';
import { getComparedRanges } from '../../domain/figures/comparison';
import type { Overview } from '../../domain/figures/overview';
import { createInsights, type Insight } from '../../domain/insights/insights';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useCalendar } from '../locale/useCalendar';

type InsightsState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'empty'; entryCount: number }
  | { status: 'ready'; insights: Insight[] };

export function useInsights(overview: Overview): InsightsState {
  const calendar = useCalendar();
  const ranges = getComparedRanges(overview.period, calendar);
  const { data: risingCost = null, isError } = useJournalQuery(
    ['risingCost', ranges],
    ({ database }) => findRisingCost(database, ranges),
  );

  if (overview.status === 'stale' || isError) {
    return { status: 'failed' };
  }
  if (overview.status === 'loading') {
    return { status: 'loading' };
  }
  // The rising cost is the last insight, so the others need not wait for it.
  const { range, figures } = overview;
  const insights = createInsights({ range, figures, risingCost, calendar });
  return insights.length > 0
    ? { status: 'ready', insights }
    : { status: 'empty', entryCount: figures.entryCount };
}
