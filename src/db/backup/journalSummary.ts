import type { JournalSummary } from '../../domain/backup/backup';
import { IS_NOT_DELETED } from '../entries/expressions';
import { getJournalDateSpan } from '../entries/journalDateSpan';
import { getBusinessProfile } from '../profile/businessProfile';
import type { JournalDatabase } from '../schema';

/** Returns null until Setup is complete. */
export async function getJournalSummary(
  database: JournalDatabase,
): Promise<JournalSummary | null> {
  const profile = await getBusinessProfile(database);
  if (profile === null) {
    return null;
  }
  const countQuery = database
    .selectFrom('entry')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where(IS_NOT_DELETED);
  const entries = await countQuery.executeTakeFirstOrThrow();
  const receipts = await countQuery
    .where('entry.id', 'in', database.selectFrom('receipt').select('entry_id'))
    .executeTakeFirstOrThrow();
  return {
    businessName: profile.name,
    entryCount: entries.rowCount,
    receiptCount: receipts.rowCount,
    dateSpan: await getJournalDateSpan(database),
  };
}
