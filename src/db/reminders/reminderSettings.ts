import type {
  ReminderChanges,
  ReminderSettings,
} from '../../domain/reminders/reminderSettings';
import type { JournalDatabase } from '../schema';

export async function getReminderSettings(
  database: JournalDatabase,
): Promise<ReminderSettings> {
  const row = await database
    .selectFrom('reminder_settings')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    weeklySummary: row.weekly_summary === 1,
    missedLogNudge: row.missed_log_nudge === 1,
    offerShown: row.offer_shown === 1,
    weeklyDay: row.weekly_day,
    hour: row.hour,
  };
}

/** Any update answers the reminders offer, even one with empty `changes`. */
export async function updateReminderSettings(
  database: JournalDatabase,
  changes: ReminderChanges,
): Promise<void> {
  await database
    .updateTable('reminder_settings')
    .set({
      weekly_summary: toFlag(changes.weeklySummary),
      missed_log_nudge: toFlag(changes.missedLogNudge),
      offer_shown: 1,
      weekly_day: changes.weeklyDay,
      hour: changes.hour,
    })
    .execute();
}

/** Kysely leaves a column unchanged if its value is undefined. */
function toFlag(value: boolean | undefined): 0 | 1 | undefined {
  if (value === undefined) {
    return undefined;
  }
  return value ? 1 : 0;
}
