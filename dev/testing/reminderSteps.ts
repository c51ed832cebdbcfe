import { screen, userEvent, waitFor } from '@testing-library/react-native';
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

export async function toggleSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

export async function expectSwitch(name: string, isOn: boolean) {
  await screen.findByRole('switch', { name, checked: isOn });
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

/** Applies `changes` while the app is in the background, then returns to it. */
export function changeInBackground(
  app: RenderedApp,
  changes: Parameters<RenderedApp['setSwitches']>[0],
) {
  app.setSwitches({ lifecycleState: 'background' });
  app.setSwitches(changes);
  app.setSwitches({ lifecycleState: 'active' });
}
