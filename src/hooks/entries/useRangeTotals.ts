import type { UseQueryResult } from '@tanstack/react-query';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import type { DateRange } from '../../domain/localDate';
import type { Totals } from '../../domain/totals';
import { useJournalQuery } from '../journal/useJournalQuery';

export function useRangeTotals(range: DateRange): UseQueryResult<Totals> {
  return useJournalQuery(['rangeTotals', range], ({ database }) =>
    getFilteredTotals(database, { range }),
  );
}
