import type { Kysely } from 'kysely';
import type { BackupTables } from './backup/tables';
import type { CsvTables } from './csv/tables';
import type { EntitlementTables } from './entitlement/tables';
import type { EntryTables } from './entries/tables';
import type { ProfileTables } from './profile/tables';
import type { ReceiptTables } from './receipts/tables';
import type { ReminderTables } from './reminders/tables';
import type { TotalsTables } from './totals/tables';

export interface JournalSchema
  extends
    BackupTables,
    CsvTables,
    EntitlementTables,
    EntryTables,
    ProfileTables,
    ReceiptTables,
    ReminderTables,
    TotalsTables {}

/** A journal's database, or a transaction on it. */
export type JournalDatabase = Kysely<JournalSchema>;
