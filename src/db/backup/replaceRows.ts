import { sql } from 'kysely';
import { getEntitlement, saveEntitlement } from '../entitlement/entitlement';
import type { JournalDatabase, JournalSchema } from '../schema';
import { getMinReceiptNumber } from './sourceDatabase';

/** What a restore does with each table. A test requires every table here. */
export const TABLES_BY_POLICY: Record<
  'copied' | 'merged' | 'cleared' | 'kept',
  readonly (keyof JournalSchema)[]
> = {
  /** In foreign-key order: parents before children. */
  copied: [
    'logo',
    'business_profile',
    'entry',
    'recent_title',
    'receipt',
    'line_item',
    'csv_import',
    'reminder_settings',
    'backup_status',
  ],
  /** Keep the higher value, so that no number or quota is reused. */
  merged: ['receipt_counter', 'receipt_quota'],
  /** Caches of the replaced rows. */
  cleared: ['period_totals'],
  /** Specific to this phone or its store account. */
  kept: ['entitlement', 'scheduled_nudge', 'last_restore'],
};

/**
 * Replaces the journal's rows with those of the attached source, which has the
 * same schema version. Returns the ids of the deleted logos.
 */
export async function replaceRows(
  transaction: JournalDatabase,
  now: Date,
): Promise<string[]> {
  const { copied, cleared } = TABLES_BY_POLICY;
  const { rows: deletedLogos } = await sql<{ id: string }>`
    select id from main.logo except select id from source.logo
  `.execute(transaction);

  for (const table of [...copied, ...cleared].reverse()) {
    await transaction.deleteFrom(table).execute();
  }
  for (const table of copied) {
    await sql`
      insert into main.${sql.id(table)} select * from source.${sql.id(table)}
    `.execute(transaction);
  }
  await raiseNextReceiptNumber(
    transaction,
    await getMinReceiptNumber(transaction),
  );
  await mergeQuota(transaction);
  // On Pro, saving the entitlement clears the app marks of the copied receipts.
  await saveEntitlement(transaction, await getEntitlement(transaction), now);
  return deletedLogos.map(logo => logo.id);
}

/** Does nothing if the next number is already `receiptNumber` or higher. */
export async function raiseNextReceiptNumber(
  database: JournalDatabase,
  receiptNumber: number,
): Promise<void> {
  await database
    .updateTable('receipt_counter')
    .set({ last_number: sql`max(last_number, ${receiptNumber - 1})` })
    .execute();
}

async function mergeQuota(database: JournalDatabase): Promise<void> {
  // Without `where`, SQLite parses `on conflict` as a join condition.
  await sql`
    insert into main.receipt_quota select * from source.receipt_quota where true
    on conflict (month_key)
    do update set issued_count = max(issued_count, excluded.issued_count)
  `.execute(database);
}
