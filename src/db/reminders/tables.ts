import type { LocalDate, Weekday } from '../../domain/localDate';

interface ReminderSettingsTable {
  id: 1;
  weekly_summary: 0 | 1;
  missed_log_nudge: 0 | 1;
  offer_shown: 0 | 1;
  /** Null selects the first day of the region's week. */
  weekly_day: Weekday | null;
  hour: number;
}

/** The nudges scheduled with the OS. One whose `fire_at` is past has fired. */
interface ScheduledNudgeTable {
  date: LocalDate;
  fire_at: string;
}

export interface ReminderTables {
  reminder_settings: ReminderSettingsTable;
  scheduled_nudge: ScheduledNudgeTable;
}
