import { BACKUP_STATEMENTS } from './backup';
import { CSV_STATEMENTS } from './csv';
import { ENTITLEMENT_STATEMENTS } from './entitlement';
import { ENTRY_STATEMENTS } from './entries';
import { PROFILE_STATEMENTS } from './profile';
import { RECEIPT_STATEMENTS } from './receipts';
import { REMINDER_STATEMENTS } from './reminders';
import { TOTALS_STATEMENTS } from './totals';

/** "SJOT" in ASCII. Identifies a SQLite file as a Salejot journal. */
export const APPLICATION_ID = 0x534a4f54;

export const VERSION_1_STATEMENTS = [
  `PRAGMA application_id = ${APPLICATION_ID}`,
  ...PROFILE_STATEMENTS,
  ...ENTRY_STATEMENTS,
  ...TOTALS_STATEMENTS,
  ...RECEIPT_STATEMENTS,
  ...ENTITLEMENT_STATEMENTS,
  ...REMINDER_STATEMENTS,
  ...BACKUP_STATEMENTS,
  ...CSV_STATEMENTS,
];
