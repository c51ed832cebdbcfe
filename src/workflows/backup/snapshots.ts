import { getSnapshotIndex } from '../../db/backup/lastRestore';
import type { SnapshotIndex } from '../../db/backup/tables';
import type { JournalScope } from '../journal';
import { exportJournal } from './exportJournal';

/**
 * A snapshot is the copy of a journal that a restore replaced. Two files
 * alternate, so the current one is intact until the next restore commits.
 */
const SNAPSHOT_INDEXES = [0, 1] as const;

export function getSnapshotPath(
  { fileDirectory }: JournalScope,
  snapshotIndex: SnapshotIndex,
): string {
  return `${fileDirectory}/snapshot-${snapshotIndex}.sqlite`;
}

/** Copies the journal to the unused snapshot file, and returns its index. */
export async function writeSnapshot(
  scope: JournalScope,
): Promise<SnapshotIndex> {
  const snapshotIndex = (await getSnapshotIndex(scope.database)) === 0 ? 1 : 0;
  await exportJournal(scope, getSnapshotPath(scope, snapshotIndex));
  return snapshotIndex;
}

/** Never rejects: the next restore deletes an orphaned file. */
export async function deleteUnusedSnapshots(
  scope: JournalScope,
): Promise<void> {
  const { files, crashReporter } = scope.services;
  try {
    const usedIndex = await getSnapshotIndex(scope.database);
    for (const snapshotIndex of SNAPSHOT_INDEXES) {
      if (snapshotIndex !== usedIndex) {
        await files.deletePath(getSnapshotPath(scope, snapshotIndex));
      }
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}
