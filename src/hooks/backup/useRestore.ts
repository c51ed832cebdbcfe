import { useEffect, useState } from 'react';
import type { RestorePreview } from '../../domain/backup/backup';
import {
  previewRestore,
  type PreviewResult,
} from '../../workflows/backup/previewRestore';
import { restoreBackup } from '../../workflows/backup/restoreBackup';
import { deleteStagedDatabase } from '../../workflows/backup/stagedDatabase';
import { useJournalScope } from '../journal/JournalContext';
import { useJournalMutation } from '../journal/useJournalMutation';

type RestoreStep =
  | { kind: 'pick' | 'checking' }
  | PreviewResult
  | { kind: 'done'; preview: RestorePreview; nextReceiptNumber: number };

export interface Restore {
  step: RestoreStep;
  isRestoring: boolean;
  /** Never rejects: a failure shows in `step`. */
  pickFile(): Promise<void>;
  /** Rejects if the restore failed, which leaves the journal unchanged. */
  restoreFile(
    preview: RestorePreview,
    nextReceiptNumber: number,
  ): Promise<void>;
}

export function useRestore(): Restore {
  const scope = useJournalScope();
  const { crashReporter, documentPicker } = scope.services;
  const [step, setStep] = useState<RestoreStep>({ kind: 'pick' });
  const { isPending, mutateAsync } = useJournalMutation(restoreBackup);

  useEffect(() => () => void deleteStagedDatabase(scope), [scope]);

  return {
    step,
    isRestoring: isPending,
    async pickFile() {
      try {
        const pickedDocument = await documentPicker.pickDocument();
        if (pickedDocument !== null) {
          setStep({ kind: 'checking' });
          setStep(await previewRestore(scope, pickedDocument));
        }
      } catch (error) {
        crashReporter.reportError(error);
        setStep({ kind: 'refused', errorCode: 'unreadable' });
      }
    },
    async restoreFile(preview, nextReceiptNumber) {
      await mutateAsync(nextReceiptNumber);
      setStep({ kind: 'done', preview, nextReceiptNumber });
    },
  };
}
