import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { DateRange } from '../../domain/localDate';
import { shareStatement } from '../../workflows/statement/shareStatement';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalRefresh } from '../journal/useJournalRefresh';
import { useLocale } from '../locale/useLocale';
import { useProgress } from '../useProgress';

interface StatementExport {
  isExporting: boolean;
  hasFailed: boolean;
  /** Of building the HTML. It is 100 while the PDF renders. */
  percent: number;
  /** Never rejects: a failure sets `hasFailed`. */
  startExport(): Promise<void>;
}

/** Unmounting cancels the export, so no share sheet opens over another screen. */
export function useStatementExport(range: DateRange): StatementExport {
  const scope = useJournalScope();
  const refreshJournal = useJournalRefresh();
  const locale = useLocale();
  const [percent, onProgress] = useProgress();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn() {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const request = { range, locale, onProgress, signal };
      onProgress(0);
      const refusal = await shareStatement(scope, request);
      if (refusal !== null) {
        // The screen explains each refusal from its own, now outdated, queries.
        await refreshJournal();
      }
    },
    onError: error => scope.services.crashReporter.reportError(error),
  });
  return {
    isExporting: mutation.isPending,
    hasFailed: mutation.isError,
    percent,
    startExport: () => mutation.mutateAsync().catch(() => undefined),
  };
}
