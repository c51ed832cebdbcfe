import { useMutation } from '@tanstack/react-query';
import type { DateRange } from '../../domain/localDate';
import { exportCsv } from '../../workflows/csv/exportCsv';
import { useJournalScope } from '../journal/JournalContext';
import { useMoney } from '../locale/useMoney';
import { useProgress } from '../useProgress';

interface CsvExport {
  isExporting: boolean;
  hasFailed: boolean;
  percent: number;
  /** Never rejects: a failure sets `hasFailed`. */
  exportRange(range: DateRange): Promise<void>;
}

export function useCsvExport(): CsvExport {
  const scope = useJournalScope();
  const { amountFormat } = useMoney();
  const [percent, onProgress] = useProgress();
  const { isPending, isError, mutateAsync } = useMutation({
    mutationFn: (range: DateRange) =>
      exportCsv(scope, range, amountFormat, onProgress),
    onMutate: () => onProgress(0),
    onError: error => scope.services.crashReporter.reportError(error),
  });
  return {
    isExporting: isPending,
    hasFailed: isError,
    percent,
    exportRange: range => mutateAsync(range).catch(() => undefined),
  };
}
