import { updateReminderSettings } from '../../src/db/reminders/reminderSettings';
import { syncReminders } from '../../src/workflows/reminders/syncReminders';
import { createTestScope, type TestScope } from './testScope';

/** Returns a scope with both reminders on and the permission granted. */
export async function createReminderScope() {
  const scope = await createTestScope({
    switches: { notificationPermission: 'granted' },
  });
  await updateReminderSettings(scope.database, {
    weeklySummary: true,
    missedLogNudge: true,
  });
  return scope;
}

/**
 * Syncs at the time `now` and returns the pending notifications. By default,
 * weeks start on Monday and an amount is formatted as its minor units.
 */
export async function syncAtTime(
  scope: TestScope,
  now: string,
  overrides: Partial<Parameters<typeof syncReminders>[1]> = {},
) {
  scope.setSwitches({ now });
  await syncReminders(scope, {
    weekStartsOn: 1,
    formatMoney: amountMinor => String(amountMinor),
    formatShortRange: ({ start, end }) => `${start}/${end}`,
    areFiguresHidden: false,
    signal: new AbortController().signal,
    ...overrides,
  });
  return scope.services.notifications.pendingNotifications;
}
