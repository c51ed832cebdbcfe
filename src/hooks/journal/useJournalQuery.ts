import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { JournalScope } from '../../workflows/journal';
import { useJournalScope } from './JournalContext';

/** Every query whose key starts with this runs again after each write. */
export const JOURNAL_KEY_PREFIX = 'journal';

export function useJournalQuery<Data>(
  key: QueryKey,
  readData: (scope: JournalScope) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const scope = useJournalScope();
  return useQuery({
    ...options,
    queryKey: [JOURNAL_KEY_PREFIX, ...key],
    queryFn: () => readData(scope),
  });
}
