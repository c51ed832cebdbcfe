import { recordBackup } from '../../db/backup/backupStatus';
import {
  deleteLastRestore,
  getSnapshotIndex,
  saveLastRestore,
} from '../../db/backup/lastRestore';
import {
  raiseNextReceiptNumber,
  replaceRows,
} from '../../db/backup/replaceRows';
import { getBusinessProfile } from '../../db/profile/businessProfile';
import type { JournalDatabase } from '../../db/schema';
import { runInTransaction } from '../../db/transaction';
import type { JournalScope } from '../journal';
import { deleteLogoFiles } from '../profile/logoFiles';
import {
  deleteUnusedSnapshots,
  getSnapshotPath,
  writeSnapshot,
} from './snapshots';
import {
  deleteStagedDatabase,
  runWithSource,
  runWithStagedDatabase,
  stageFile,
} from './stagedDatabase';

/**
 * Replaces the journal with the backup that `previewRestore` staged. If it
 * rejects, the journal is unchanged and the call can be repeated.
 */
export async function restoreBackup(
  scope: JournalScope,
  nextReceiptNumber: number,
): Promise<void> {
  const now = scope.services.clock.getNow();
  try {
    await runWithStagedDatabase(scope, async (lockedScope, staged) => {
      // During Setup there is no journal to which an undo could return.
      const profile = await getBusinessProfile(lockedScope.database);
      const snapshotIndex = profile ? await writeSnapshot(lockedScope) : null;
      await replaceJournal(lockedScope, staged, async transaction => {
        await raiseNextReceiptNumber(transaction, nextReceiptNumber);
        await recordBackup(transaction);
        if (snapshotIndex !== null) {
          await saveLastRestore(transaction, snapshotIndex, now);
        }
      });
    });
    await deleteStagedDatabase(scope);
  } finally {
    await deleteUnusedSnapshots(scope);
  }
}

/**
 * Replaces the journal with the snapshot of the last restore. If it rejects,
 * the journal is unchanged and the call can be repeated.
 */
export async function undoRestore(scope: JournalScope): Promise<void> {
  const snapshotIndex = await getSnapshotIndex(scope.database);
  if (snapshotIndex === null) {
    throw new Error('undoRestore requires a last_restore row');
  }
  try {
    await stageFile(scope, getSnapshotPath(scope, snapshotIndex));
    await runWithStagedDatabase(scope, (lockedScope, staged) =>
      replaceJournal(lockedScope, staged, deleteLastRestore),
    );
  } finally {
    await deleteStagedDatabase(scope);
    await deleteUnusedSnapshots(scope);
  }
}

/** Copies the rows of `staged` and runs `beforeCommit` in one transaction. */
async function replaceJournal(
  scope: JournalScope,
  staged: JournalDatabase,
  beforeCommit: (transaction: JournalDatabase) => Promise<void>,
): Promise<void> {
  const now = scope.services.clock.getNow();
  const deletedLogoIds = await runWithSource(scope, staged, () =>
    runInTransaction(scope.database, async transaction => {
      const logoIds = await replaceRows(transaction, now);
      await beforeCommit(transaction);
      return logoIds;
    }),
  );
  await deleteLogoFiles(scope, deletedLogoIds);
}
