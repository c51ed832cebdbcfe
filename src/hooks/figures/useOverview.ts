import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { getRequestedPeriod } from '../../domain/figures/displayedPeriod';
import type { CurrentOverview, Overview } from '../../domain/figures/overview';
import { isSameRange } from '../../domain/localDate';
import { refreshOverview } from '../../workflows/figures/refreshOverview';
import { useJournalQuery } from '../journal/useJournalQuery';
import { useCalendar } from '../locale/useCalendar';
import { usePeriodSelection } from './usePeriodSelection';

export function useOverview(): Overview {
  const { selectedPeriod } = usePeriodSelection();
  const request = { selectedPeriod, calendar: useCalendar() };
  const { data: overview } = useJournalQuery(
    ['overview', request],
    scope => refreshOverview(scope, request),
    // An overview names its own period, so label and figures change together.
    { placeholderData: keepPreviousData },
  );
  const [lastCurrentOverview, setLastCurrentOverview] =
    useState<CurrentOverview | null>(null);

  if (!overview) {
    return { ...getRequestedPeriod(request), status: 'loading', figures: null };
  }
  if (overview.status === 'current') {
    if (overview !== lastCurrentOverview) {
      setLastCurrentOverview(overview);
    }
    return overview;
  }
  // Figures in memory include the chart's, and are never older than the cache.
  return lastCurrentOverview &&
    isSameRange(lastCurrentOverview.range, overview.range)
    ? { ...overview, figures: lastCurrentOverview.figures }
    : overview;
}
