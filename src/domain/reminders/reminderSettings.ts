import type { Weekday } from '../localDate';

export interface ReminderSwitches {
  weeklySummary: boolean;
  missedLogNudge: boolean;
}

export interface SummaryTime {
  /** Null selects the first day of the region's week. */
  weeklyDay: Weekday | null;
  hour: number;
}

export interface ReminderSettings extends ReminderSwitches, SummaryTime {
  offerShown: boolean;
}

export type ReminderChanges = Partial<ReminderSwitches & SummaryTime>;

export const ALL_REMINDERS_OFF: ReminderSwitches = {
  weeklySummary: false,
  missedLogNudge: false,
};

export function isAnyReminderOn({
  weeklySummary = false,
  missedLogNudge = false,
}: Partial<ReminderSwitches>): boolean {
  return weeklySummary || missedLogNudge;
}
