export type SnapshotIndex = 0 | 1;

interface BackupStatusTable {
  id: 1;
  /** Set before each export, so in a backup file it is the file's own time. */
  exported_at: string | null;
  /** The `exported_at` of the last file that was shared or restored. */
  last_backup_at: string | null;
  reminder_dismissed_at: string | null;
}

/** Has a row while a restore can be undone. */
interface LastRestoreTable {
  id: 1;
  restored_at: string;
  /** The highest `entry.sequence_number` that was restored. */
  last_sequence_number: number;
  /** Selects the file that holds the replaced journal. */
  snapshot_index: SnapshotIndex;
}

export interface BackupTables {
  backup_status: BackupStatusTable;
  last_restore: LastRestoreTable;
}
