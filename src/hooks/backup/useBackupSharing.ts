import { useState } from 'react';
import { shareBackup } from '../../workflows/backup/shareBackup';
import { useJournalMutation } from '../journal/useJournalMutation';

interface BackupSharing {
  /** True until the share sheet opens. */
  isPreparing: boolean;
  hasSucceeded: boolean;
  hasFailed: boolean;
  /** Never rejects: a failure sets `hasFailed`. */
  startBackup(): Promise<void>;
  clearResult(): void;
}

export function useBackupSharing(): BackupSharing {
  const [isVerified, setIsVerified] = useState(false);
  const mutation = useJournalMutation(scope =>
    shareBackup(scope, () => setIsVerified(true)),
  );
  return {
    isPreparing: mutation.isPending && !isVerified,
    hasSucceeded: mutation.isSuccess,
    hasFailed: mutation.isError,
    startBackup() {
      setIsVerified(false);
      return mutation.mutateAsync().catch(() => undefined);
    },
    clearResult: mutation.reset,
  };
}
