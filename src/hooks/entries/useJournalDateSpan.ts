import type { UseQueryResult } from '@tanstack/react-query';
import { getJournalDateSpan } from '../../db/entries/journalDateSpan';
import type { DateRange } from '../../domain/localDate';
import { useJournalQuery } from '../journal/useJournalQuery';

export function useJournalDateSpan(): UseQueryResult<DateRange | null> {
  return useJournalQuery(['dateSpan'], ({ database }) =>
    getJournalDateSpan(database),
  );
}
