import { screen, waitFor } from '@testing-library/react-native';
import {
  changeInBackground,
  expectNoPendingNotifications,
  expectPendingNotification,
  expectSwitch,
  NUDGE_SWITCH,
  renderAppWithReminders,
  SUMMARY_SWITCH,
  toggleSwitch,
} from '../../../dev/testing/reminderSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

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

  changeInBackground(app, { notificationPermission: 'denied' });

  await screen.findByText(DENIED_NOTE);
  await expectSwitch(SUMMARY_SWITCH, false);
  await expectSwitch(NUDGE_SWITCH, false);
  await expectNoPendingNotifications(app);
});

test('a permission granted in the system settings restores the reminders', async () => {
  const app = await openSettings(
    await renderAppWithReminders(PERMISSION_DENIED),
  );

  changeInBackground(app, { notificationPermission: 'granted' });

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
