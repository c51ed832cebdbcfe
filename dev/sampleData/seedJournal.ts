import { recordBackup, recordExport } from '../../src/db/backup/backupStatus';
import { saveEntitlement } from '../../src/db/entitlement/entitlement';
import { insertEntries } from '../../src/db/entries/insertEntries';
import { recordTitleUse } from '../../src/db/entries/recentTitles';
import { saveBusinessProfile } from '../../src/db/profile/businessProfile';
import { updateReminderSettings } from '../../src/db/reminders/reminderSettings';
import type { JournalDatabase } from '../../src/db/schema';
import { runInTransaction } from '../../src/db/transaction';
import type { BusinessProfile, Logo } from '../../src/domain/businessProfile';
import type { Entry } from '../../src/domain/entry';
import {
  type LocalDate,
  toLocalDate,
  toLocalNoon,
} from '../../src/domain/localDate';
import type { StandIns } from '../standIns/standIns';
import { buildEntry, buildProfile } from './factories';
import { type ReceiptSeed, seedReceipt } from './seedReceipt';

/** The titles of this many of the last entries become recent titles. */
const RECENT_ENTRY_COUNT = 50;

export interface JournalSeed {
  /** Overrides of the sample profile. Null leaves Setup to be done. */
  profile?: Partial<BusinessProfile> | null;
  logo?: Logo;
  /** Overrides of a sale dated today, in the order of logging. */
  entries?: readonly Partial<Entry>[];
  /** Each one logs its own sale, after `entries`. */
  receipts?: readonly ReceiptSeed[];
  isPro?: boolean;
  lastBackupDate?: LocalDate;
}

export async function seedJournal(
  database: JournalDatabase,
  { billing, clock }: StandIns,
  {
    profile = {},
    logo,
    entries = [],
    receipts = [],
    isPro,
    lastBackupDate,
  }: JournalSeed,
): Promise<void> {
  const now = clock.getNow();
  const date = toLocalDate(now);
  const fullEntries = entries.map(entry => buildEntry({ date, ...entry }));

  await runInTransaction(database, async transaction => {
    if (profile !== null) {
      const fullProfile = buildProfile({
        logoId: logo?.id ?? null,
        ...profile,
      });
      await saveBusinessProfile(transaction, fullProfile, logo);
      // Declines the reminders offer, which would cover the first screen.
      await updateReminderSettings(transaction, {});
    }
    await insertEntries(transaction, fullEntries, now);
    for (const entry of fullEntries.slice(-RECENT_ENTRY_COUNT)) {
      await recordTitleUse(transaction, entry, now);
    }
    if (isPro) {
      const entitlement = await billing.startSubscription('yearly');
      await saveEntitlement(transaction, entitlement, now);
    }
    for (const receipt of receipts) {
      await seedReceipt(transaction, { date, ...receipt });
    }
    if (lastBackupDate) {
      await recordExport(transaction, toLocalNoon(lastBackupDate));
      await recordBackup(transaction);
    }
  });
}
