import type { DateRange } from '../localDate';

export const MAX_BACKUP_MEGABYTES = 500;

/** Why a picked file cannot be restored. */
export type BackupErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'notBackup'
  | 'damaged'
  | 'newerVersion'
  | 'unreadable';

export interface BackupStatus {
  exportedAt: Date | null;
  lastBackupAt: Date | null;
  reminderDismissedAt: Date | null;
}

/** Leaves out deleted entries and their receipts. */
export interface JournalSummary {
  businessName: string;
  entryCount: number;
  receiptCount: number;
  /** Null without entries. */
  dateSpan: DateRange | null;
}

export interface RestorePreview {
  fileName: string;
  /** Null for a copy of a journal that the app did not export. */
  exportedAt: Date | null;
  logoUri: string | null;
  backup: JournalSummary;
  /** Null during Setup, when there is nothing to replace. */
  journal: JournalSummary | null;
  /** The journal's entries that the backup lacks or has in an older version. */
  missingEntryCount: number;
  /** Whether the restore ends the undo of an earlier one. */
  replacesSnapshot: boolean;
  /** The lowest number that neither the journal nor the backup has used. */
  minReceiptNumber: number;
}

export interface LastRestore {
  restoredAt: Date;
  /** The entries logged or edited since, which an undo discards. */
  changedEntryCount: number;
}
