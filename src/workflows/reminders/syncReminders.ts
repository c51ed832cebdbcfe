import { Mutex } from 'async-mutex';
import { getReminderSettings } from '../../db/reminders/reminderSettings';
import {
  listScheduledNudges,
  replaceScheduledNudges,
} from '../../db/reminders/scheduledNudges';
import { listDailyTotals } from '../../db/totals/dailyTotals';
import { isInRange, type Weekday } from '../../domain/localDate';
import { isAnyReminderOn } from '../../domain/reminders/reminderSettings';
import {
  computeReminderSchedule,
  getScheduleRange,
  type Nudge,
  type ReminderSchedule,
} from '../../domain/reminders/schedule';
import type { JournalScope } from '../journal';
import {
  type ContentOptions,
  createReminderNotifications,
} from './notificationContent';

interface SyncOptions extends ContentOptions {
  weekStartsOn: Weekday;
  /** Once it is aborted, the sync leaves the notifications unchanged. */
  signal: AbortSignal;
}

/** Each sync reads the nudges that the previous one stored. */
const syncMutex = new Mutex();

/** Makes the pending notifications match the journal. Never rejects. */
export function syncReminders(
  scope: JournalScope,
  options: SyncOptions,
): Promise<void> {
  const { crashReporter, notifications } = scope.services;
  return syncMutex.runExclusive(async () => {
    try {
      await applySchedule(scope, options);
    } catch (error) {
      // A sign-out aborts the sync and closes the database that it reads.
      if (options.signal.aborted) {
        return;
      }
      crashReporter.reportError(error);
      // The pending notifications may state figures that are now outdated.
      await notifications
        .replacePendingNotifications([])
        .catch(crashReporter.reportError);
    }
  });
}

async function applySchedule(
  scope: JournalScope,
  { weekStartsOn, signal, ...contentOptions }: SyncOptions,
): Promise<void> {
  const { database, services } = scope;
  const now = services.clock.getNow();
  const range = getScheduleRange(now, weekStartsOn);
  const storedNudges = await listScheduledNudges(database);
  const firedNudges = storedNudges.filter(
    ({ date, fireAt }) => fireAt <= now && isInRange(date, range),
  );
  const schedule = await loadSchedule(scope, {
    now,
    weekStartsOn,
    firedNudges,
  });
  if (signal.aborted) {
    return;
  }
  await services.notifications.replacePendingNotifications(
    createReminderNotifications(schedule, contentOptions),
  );
  const nudges = [...firedNudges, ...schedule.nudges];
  if (JSON.stringify(nudges) !== JSON.stringify(storedNudges)) {
    await replaceScheduledNudges(database, nudges);
  }
}

async function loadSchedule(
  { database, services }: JournalScope,
  input: { now: Date; weekStartsOn: Weekday; firedNudges: Nudge[] },
): Promise<ReminderSchedule> {
  const settings = await getReminderSettings(database);
  const shouldNotify =
    isAnyReminderOn(settings) &&
    (await services.notifications.getPermissionStatus()) === 'granted';
  if (!shouldNotify) {
    return { nudges: [], summaries: [] };
  }
  const dailyTotals = await listDailyTotals(
    database,
    getScheduleRange(input.now, input.weekStartsOn),
  );
  return computeReminderSchedule({ ...input, settings, dailyTotals });
}
