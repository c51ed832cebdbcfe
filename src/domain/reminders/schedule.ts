import { addHours } from 'date-fns';
import {
  addDaysToDate,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekRange,
  isInRange,
  listDates,
  type LocalDate,
  toLocalDate,
  toLocalTime,
  type Weekday,
} from '../localDate';
import { type DailyTotals, sumTotals, type Totals } from '../totals';
import type { ReminderSwitches, SummaryTime } from './reminderSettings';

export const NUDGE_HOUR = 19;
export const MAX_NUDGES_PER_WEEK = 3;

/** With four reminders a week, at most 20 are pending. */
const SCHEDULED_WEEK_COUNT = 5;
/** Android delivers an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_HOURS = 1;

export interface Nudge {
  date: LocalDate;
  fireAt: Date;
}

export interface Summary {
  /** The week that `totals` covers. */
  range: DateRange;
  totals: Totals;
  fireAt: Date;
}

export interface ReminderSchedule {
  nudges: Nudge[];
  summaries: Summary[];
}

interface ScheduleInput {
  settings: ReminderSwitches & SummaryTime;
  now: Date;
  weekStartsOn: Weekday;
  /** Of each date in `getScheduleRange` that has entries. */
  dailyTotals: readonly DailyTotals[];
  /** They count toward the limit of their week. */
  firedNudges: readonly Nudge[];
}

/** Returns the dates whose entries affect the schedule, from last week on. */
export function getScheduleRange(now: Date, weekStartsOn: Weekday): DateRange {
  const { start } = getWeekRange(toLocalDate(now), weekStartsOn);
  return {
    start: addDaysToDate(start, -DAYS_PER_WEEK),
    end: addDaysToDate(start, SCHEDULED_WEEK_COUNT * DAYS_PER_WEEK - 1),
  };
}

/** Returns the reminders that can fire after `now` if nothing more is logged. */
export function computeReminderSchedule(
  input: ScheduleInput,
): ReminderSchedule {
  const { settings, now, weekStartsOn } = input;
  const today = toLocalDate(now);
  const weeks = Array.from({ length: SCHEDULED_WEEK_COUNT }, (_, index) =>
    getWeekRange(addDaysToDate(today, index * DAYS_PER_WEEK), weekStartsOn),
  );
  return {
    nudges: settings.missedLogNudge
      ? weeks.flatMap(week => listNudges(week, input))
      : [],
    summaries: settings.weeklySummary
      ? weeks.flatMap(week => listSummaries(week, input))
      : [],
  };
}

function listNudges(
  week: DateRange,
  { now, dailyTotals, firedNudges }: ScheduleInput,
): Nudge[] {
  const firedInWeek = firedNudges.filter(({ date }) => isInRange(date, week));
  // After travel to the west, the hour of a fired nudge can come again.
  const excludedDates = new Set(
    [...dailyTotals, ...firedInWeek].map(({ date }) => date),
  );
  return listDates(week)
    .filter(date => !excludedDates.has(date))
    .map(date => ({ date, fireAt: toLocalTime(date, NUDGE_HOUR) }))
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, Math.max(0, MAX_NUDGES_PER_WEEK - firedInWeek.length));
}

/** Returns the summary that fires in `week`, until its delivery window ends. */
function listSummaries(
  week: DateRange,
  { settings, now, weekStartsOn, dailyTotals }: ScheduleInput,
): Summary[] {
  const range = getWeekRange(addDaysToDate(week.start, -1), weekStartsOn);
  const totals = sumTotals(
    dailyTotals.filter(({ date }) => isInRange(date, range)),
  );
  return listDates(week)
    .filter(date => getWeekday(date) === (settings.weeklyDay ?? weekStartsOn))
    .map(date => ({ range, totals, fireAt: toLocalTime(date, settings.hour) }))
    .filter(({ fireAt }) => addHours(fireAt, MAX_DELIVERY_DELAY_HOURS) > now);
}
