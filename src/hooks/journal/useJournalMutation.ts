import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { JournalScope } from '../../workflows/journal';
import { useJournalScope } from './JournalContext';
import { useJournalRefresh } from './useJournalRefresh';

export type JournalMutation<Input = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Input
>;

/**
 * The way to write to the journal. The mutation settles after every journal
 * query has run again. A rejection is reported as a fault, so `writeData`
 * returns an expected refusal as a value.
 */
export function useJournalMutation<Input = void, Result = void>(
  writeData: (scope: JournalScope, input: Input) => Promise<Result>,
): JournalMutation<Input, Result> {
  const scope = useJournalScope();
  const refreshJournal = useJournalRefresh();
  return useMutation({
    mutationFn: (input: Input) => writeData(scope, input),
    onSuccess: refreshJournal,
    onError: error => scope.services.crashReporter.reportError(error),
  });
}
