import { getEntitlement } from '../../db/entitlement/entitlement';
import { visitEntryBatches } from '../../db/entries/entryBatches';
import { getFilteredTotals } from '../../db/entries/filteredEntries';
import { requireBusinessProfile } from '../../db/profile/businessProfile';
import { getLogo } from '../../db/profile/logos';
import { getReceiptNumbers } from '../../db/receipts/receiptNumbers';
import type { JournalDatabase } from '../../db/schema';
import { getTopGroups } from '../../db/totals/titleGroups';
import { runInTransaction } from '../../db/transaction';
import { isProActive } from '../../domain/entitlement';
import { type DateRange, toLocalDate } from '../../domain/localDate';
import {
  findStatementRefusal,
  type Statement,
  type StatementEntry,
  type StatementRefusal,
} from '../../domain/statement/statement';
import type { JournalScope } from '../journal';
import { type ProgressListener, reportProgress } from '../progress';

const TOP_GROUP_COUNT = 3;

export type ExportRefusal = StatementRefusal | 'proRequired';

/** Reads in one transaction, so that the totals and the entries agree. */
export function loadStatement(
  { database, services }: JournalScope,
  range: DateRange,
  onProgress: ProgressListener,
): Promise<{ statement: Statement } | { refusal: ExportRefusal }> {
  const now = services.clock.getNow();
  return runInTransaction(database, async transaction => {
    if (!isProActive(await getEntitlement(transaction), now)) {
      return { refusal: 'proRequired' };
    }
    const totals = await getFilteredTotals(transaction, { range });
    const refusal = findStatementRefusal(range, totals.entryCount);
    if (refusal) {
      return { refusal };
    }
    const profile = await requireBusinessProfile(transaction);
    const statement: Statement = {
      range,
      preparedOn: toLocalDate(now),
      profile,
      logo: profile.logoId ? await getLogo(transaction, profile.logoId) : null,
      totals,
      topGroups: await getTopGroups(transaction, range, TOP_GROUP_COUNT),
      entries: await listEntries(transaction, range, readCount =>
        reportProgress(onProgress, readCount / totals.entryCount),
      ),
    };
    return { statement };
  });
}

async function listEntries(
  database: JournalDatabase,
  range: DateRange,
  onBatchRead: (readCount: number) => Promise<void>,
): Promise<StatementEntry[]> {
  const receiptNumbers = await getReceiptNumbers(database, range);
  const entries: StatementEntry[] = [];
  await visitEntryBatches(database, range, batch => {
    for (const { id, date, type, title, amountMinor } of batch) {
      const receiptNumber = receiptNumbers.get(id) ?? null;
      entries.push({ date, type, title, amountMinor, receiptNumber });
    }
    return onBatchRead(entries.length);
  });
  return entries;
}
