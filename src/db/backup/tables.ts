interface BackupStatusTable {
  id: 1;
  last_backup_at: string | null;
  reminder_dismissed_at: string | null;
}

export interface BackupTables {
  backup_status: BackupStatusTable;
}
