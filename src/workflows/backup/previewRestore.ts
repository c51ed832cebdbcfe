import { getBackupStatus } from '../../db/backup/backupStatus';
import { getJournalSummary } from '../../db/backup/journalSummary';
import { getSnapshotIndex } from '../../db/backup/lastRestore';
import {
  countEntriesMissingFromSource,
  getMinReceiptNumber,
} from '../../db/backup/sourceDatabase';
import {
  BackupFileError,
  getBackupErrorCode,
} from '../../db/backup/verifyBackupFile';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';
import type { JournalDatabase } from '../../db/schema';
import {
  type BackupErrorCode,
  MAX_BACKUP_MEGABYTES,
  type RestorePreview,
} from '../../domain/backup/backup';
import { getLogoDataUri } from '../../domain/businessProfile';
import type { PickedDocument } from '../../services/documents';
import type { JournalScope } from '../journal';
import {
  deleteStagedDatabase,
  runWithSource,
  runWithStagedDatabase,
  stageFile,
} from './stagedDatabase';

export type PreviewResult =
  | { kind: 'preview'; preview: RestorePreview }
  | { kind: 'refused'; errorCode: BackupErrorCode };

/**
 * Stages `pickedDocument` for `restoreBackup`, and describes what that would
 * do. It never rejects, and never writes to the journal.
 */
export async function previewRestore(
  scope: JournalScope,
  pickedDocument: PickedDocument,
): Promise<PreviewResult> {
  const { files, crashReporter } = scope.services;
  if (pickedDocument.byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    return { kind: 'refused', errorCode: 'tooLarge' };
  }
  try {
    const filePath = await pickedDocument.copyToCache();
    await stageFile(scope, filePath).finally(() => files.deletePath(filePath));
    const preview = await runWithStagedDatabase(scope, (lockedScope, staged) =>
      readPreview(lockedScope, staged, pickedDocument.fileName),
    );
    return { kind: 'preview', preview };
  } catch (error) {
    await deleteStagedDatabase(scope);
    const errorCode = getBackupErrorCode(error);
    if (errorCode === null) {
      crashReporter.reportError(error);
    }
    return { kind: 'refused', errorCode: errorCode ?? 'unreadable' };
  }
}

async function readPreview(
  scope: JournalScope,
  staged: JournalDatabase,
  fileName: string,
): Promise<RestorePreview> {
  const { database } = scope;
  const backup = await getJournalSummary(staged);
  if (backup === null) {
    throw new BackupFileError('empty', 'The file has no business_profile row');
  }
  return runWithSource(scope, staged, async () => ({
    fileName,
    exportedAt: (await getBackupStatus(staged)).exportedAt,
    logoUri: await getLogoUri(staged),
    backup,
    journal: await getJournalSummary(database),
    missingEntryCount: await countEntriesMissingFromSource(database),
    replacesSnapshot: (await getSnapshotIndex(database)) !== null,
    minReceiptNumber: await getMinReceiptNumber(database),
  }));
}

async function getLogoUri(database: JournalDatabase): Promise<string | null> {
  const profile = await getBusinessProfile(database);
  if (!profile?.logoId) {
    return null;
  }
  return getLogoDataUri(await getLogo(database, profile.logoId));
}
