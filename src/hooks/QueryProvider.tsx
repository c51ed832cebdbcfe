import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import type { CrashReporter } from '../services/crashReporter';
import { useServices } from '../services/ServicesContext';
import { JOURNAL_KEY_PREFIX } from './journal/useJournalQuery';

/** Owns a query cache, which ends when this component unmounts. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { crashReporter } = useServices();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  // `always` keeps local reads and writes running offline. A result without an
  // observer is dropped, so a screen never opens on outdated figures.
  const defaults = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...defaults, staleTime: Infinity },
      mutations: defaults,
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.queryKey[0] === JOURNAL_KEY_PREFIX) {
          crashReporter.reportError(error);
        }
      },
    }),
  });
}
