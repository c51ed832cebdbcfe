import type { Nudge } from '../../domain/reminders/schedule';
import type { JournalDatabase } from '../schema';
import { runInTransaction } from '../transaction';

export async function listScheduledNudges(
  database: JournalDatabase,
): Promise<Nudge[]> {
  const rows = await database
    .selectFrom('scheduled_nudge')
    .selectAll()
    .orderBy('date')
    .execute();
  return rows.map(row => ({ date: row.date, fireAt: new Date(row.fire_at) }));
}

export function replaceScheduledNudges(
  database: JournalDatabase,
  nudges: readonly Nudge[],
): Promise<void> {
  const rows = nudges.map(({ date, fireAt }) => ({
    date,
    fire_at: fireAt.toISOString(),
  }));
  return runInTransaction(database, async transaction => {
    await transaction.deleteFrom('scheduled_nudge').execute();
    if (rows.length > 0) {
      await transaction.insertInto('scheduled_nudge').values(rows).execute();
    }
  });
}
