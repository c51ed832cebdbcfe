import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { JournalDatabase } from '../../db/schema';
import type { PageRequest } from '../../domain/activity/pageRequest';
import { useJournalScope } from '../journal/JournalContext';
import { JOURNAL_KEY_PREFIX } from '../journal/useJournalQuery';

/** Each page is twice the last, so a long list is re-read in few queries. */
const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 800;

/** A longer list is not re-read until its screen is focused again. */
const MAX_BACKGROUND_PAGE_COUNT = 2;

export interface PagedRows<Row> {
  status: 'pending' | 'error' | 'success';
  rows: Row[];
  /** True while `rows` still belong to the previous key. */
  isPlaceholder: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  reloadRows(): Promise<unknown>;
}

/**
 * A journal query that is read page by page. It sets no `maxPages`: FlashList
 * loses its position when rows leave one end as others join the other.
 */
export function usePagedRows<Row>(
  key: QueryKey,
  readPage: (
    database: JournalDatabase,
    request: PageRequest<Row>,
  ) => Promise<Row[]>,
): PagedRows<Row> {
  const { database } = useJournalScope();
  const isFocused = useIsFocused();
  const firstRequest: PageRequest<Row> = {
    after: null,
    limit: FIRST_PAGE_SIZE,
  };
  const query = useInfiniteQuery({
    queryKey: [JOURNAL_KEY_PREFIX, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: firstRequest,
    getNextPageParam: (page, _, request) => getNextRequest(page, request),
    enabled: ({ state }) =>
      isFocused || (state.data?.pages.length ?? 0) <= MAX_BACKGROUND_PAGE_COUNT,
    placeholderData: keepPreviousData,
    // One new row shifts all the others, so a comparison would share nothing.
    structuralSharing: false,
  });
  const rows = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);

  return {
    status: query.status,
    rows,
    isPlaceholder: query.isPlaceholderData,
    hasNextPage: query.hasNextPage,
    loadNextPage() {
      // Fetching would cancel a running refresh and keep the outdated rows.
      if (query.hasNextPage && !query.isFetching && query.isEnabled) {
        void query.fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadRows: () => query.refetch(),
  };
}

function getNextRequest<Row>(
  page: Row[],
  { limit }: PageRequest<Row>,
): PageRequest<Row> | null {
  const lastRowOfFullPage = page[limit - 1];
  return lastRowOfFullPage === undefined
    ? null
    : { after: lastRowOfFullPage, limit: Math.min(limit * 2, MAX_PAGE_SIZE) };
}
