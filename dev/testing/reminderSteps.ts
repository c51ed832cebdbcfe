import { waitFor } from '@testing-library/react-native';
import { updateReminderSettings } from '../../src/db/reminders/reminderSettings';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from './renderApp';

export const SUMMARY_SWITCH = 'Weekly profit summary';
export const NUDGE_SWITCH = 'Nudge on days you forget';

/** Renders the app with both reminders on and the permission granted. */
export function renderAppWithReminders(options: RenderAppOptions = {}) {
  return renderApp({
    ...options,
    switches: { notificationPermission: 'granted', ...options.switches },
    seed: database =>
      updateReminderSettings(database, {
        weeklySummary: true,
        missedLogNudge: true,
      }),
  });
}

export function listPendingIds({ services }: RenderedApp) {
  return services.notifications.pendingNotifications.map(({ id }) => id);
}

export function expectPendingNotification(
  { services }: RenderedApp,
  expectedFields: object,
) {
  return waitFor(() =>
    expect(services.notifications.pendingNotifications).toContainEqual(
      expect.objectContaining(expectedFields),
    ),
  );
}

export function expectNoPendingNotifications(app: RenderedApp) {
  return waitFor(() => expect(listPendingIds(app)).toEqual([]));
}
