import { recordBackup, recordExport } from '../../db/backup/backupStatus';
import { toLocalDate } from '../../domain/localDate';
import type { JournalScope } from '../journal';
import { exportJournal } from './exportJournal';
import { deleteStagedDatabase, stageFile } from './stagedDatabase';

/**
 * Exports the journal, checks the file as a restore would, and shares it.
 * Calls `onVerified` before the share sheet opens.
 */
export async function shareBackup(
  scope: JournalScope,
  onVerified?: () => void,
): Promise<void> {
  const { clock, files, sharing } = scope.services;
  const now = clock.getNow();
  const filePath = `${scope.fileDirectory}/export.sqlite`;
  try {
    await recordExport(scope.database, now);
    await exportJournal(scope, filePath);
    await stageFile(scope, filePath).finally(() => deleteStagedDatabase(scope));
    onVerified?.();
    await sharing.shareFile({
      filePath,
      fileName: `salejot-backup-${toLocalDate(now)}.salejot`,
      mimeType: 'application/octet-stream',
    });
    await recordBackup(scope.database);
  } finally {
    await files.deletePath(filePath);
  }
}
