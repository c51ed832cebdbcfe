import type { UseQueryResult } from '@tanstack/react-query';
import { listRecentTitles } from '../../db/entries/recentTitles';
import type { EntryType, RecentTitle } from '../../domain/entry';
import { useJournalQuery } from '../journal/useJournalQuery';

/** Of both types unless `type` is given. */
export function useRecentTitles(
  type?: EntryType,
): UseQueryResult<RecentTitle[]> {
  return useJournalQuery(['recentTitles', type], ({ database }) =>
    listRecentTitles(database, type),
  );
}
