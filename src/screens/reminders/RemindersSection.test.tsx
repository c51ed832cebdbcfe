import { screen, waitFor } from '@testing-library/react-native';
import {
  expectNoPendingNotifications,
  expectPendingNotification,
  NUDGE_SWITCH,
  renderAppWithReminders,
  SUMMARY_SWITCH,
} from '../../../dev/testing/reminderSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  expectSwitch,
  pressButton,
  returnFromBackground,
  selectOption,
  toggleSwitch,
} from '../../../dev/testing/userActions';

const DENIED_NOTE = /Notifications are off for Salejot/;
const PERMISSION_DENIED = { switches: { notificationPermission: 'denied' } };

async function openSettings(app) {
  app.navigate('Tabs', { screen: 'Settings' });
  await screen.findByRole('switch', { name: SUMMARY_SWITCH });
  return app;
}

test('turning on a switch requests the permission and schedules', async () => {
  const app = await openSettings(await renderApp());

  await toggleSwitch(NUDGE_SWITCH);

  await expectSwitch(NUDGE_SWITCH, true);
  await expectPendingNotification(app, { id: 'nudge-2027-03-24' });
});

test('a note requests the permission for restored reminders', async () => {
  const app = await openSettings(
    await renderAppWithReminders({
      switches: { notificationPermission: 'undecided' },
    }),
  );

  await pressButton('Turn on reminders');

  await expectPendingNotification(app, { id: 'nudge-2027-03-24' });
});

test('a new day and hour move the summary', async () => {
  const app = await openSettings(await renderAppWithReminders());

  await pressButton(/Summary day and time/);
  await selectOption('Friday');
  await selectOption(/^6:00\sPM/);
  await pressButton('Save');

  await screen.findByText(/Fridays at 6:00\sPM/);
  await expectPendingNotification(app, {
    id: 'summary-2027-03-14',
    fireAt: new Date('2027-03-26T18:00'),
  });
});

test('a withdrawn permission turns the switches off and shows the note', async () => {
  const app = await openSettings(await renderAppWithReminders());

  returnFromBackground(app, { notificationPermission: 'denied' });

  await screen.findByText(DENIED_NOTE);
  await expectSwitch(SUMMARY_SWITCH, false);
  await expectSwitch(NUDGE_SWITCH, false);
  await expectNoPendingNotifications(app);
});

test('a permission granted in the system settings restores the reminders', async () => {
  const app = await openSettings(
    await renderAppWithReminders(PERMISSION_DENIED),
  );

  returnFromBackground(app, { notificationPermission: 'granted' });

  await expectSwitch(NUDGE_SWITCH, true);
  await expectPendingNotification(app, { id: 'nudge-2027-03-24' });
});

test('the note can be dismissed', async () => {
  await openSettings(await renderAppWithReminders(PERMISSION_DENIED));

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(DENIED_NOTE)).toBeNull());
});

test('the note is absent if no reminder was ever requested', async () => {
  await openSettings(await renderApp(PERMISSION_DENIED));

  expect(screen.queryByText(DENIED_NOTE)).toBeNull();
});

test('a failed save is shown and leaves the switch unchanged', async () => {
  const app = await openSettings(await renderAppWithReminders());
  app.setSwitches({ databaseWrite: 'fail' });

  await toggleSwitch(SUMMARY_SWITCH);

  await screen.findByText(/Couldn't save/);
  await expectSwitch(SUMMARY_SWITCH, true);
});

test('a shimmer replaces the switches while the permission loads', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.services.notifications, 'getPermissionStatus')
    .mockReturnValue(new Promise(() => {}));

  app.navigate('Tabs', { screen: 'Settings' });

  await screen.findByText('3 of 3 receipts left this month');
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

describe('Retry', () => {
  async function openSettingsWithError(app) {
    app.navigate('Tabs', { screen: 'Settings' });
    await screen.findByText("Couldn't load your reminders.");
  }

  test('shows the switches after a failed settings read', async () => {
    const app = await renderAppWithReminders({
      beforeLaunch: ({ services }) =>
        services.database.failStatements(/reminder_settings/),
    });
    await openSettingsWithError(app);
    app.services.database.clearFailures();

    await pressButton('Retry');

    await expectSwitch(SUMMARY_SWITCH, true);
  });

  test('schedules the reminders that a failed read cancelled', async () => {
    let permissionSpy;
    const app = await renderAppWithReminders({
      beforeLaunch({ services }) {
        permissionSpy = jest
          .spyOn(services.notifications, 'getPermissionStatus')
          .mockRejectedValue(new Error('Permission read failed'));
      },
    });
    await openSettingsWithError(app);
    permissionSpy.mockRestore();

    await pressButton('Retry');

    await expectPendingNotification(app, { id: 'nudge-2027-03-24' });
  });
});
