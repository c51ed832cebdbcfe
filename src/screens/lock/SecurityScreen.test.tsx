import { screen } from '@testing-library/react-native';
import { expectOpenJournal } from '../../../dev/testing/accountSteps';
import {
  expectPendingNotification,
  renderAppWithReminders,
} from '../../../dev/testing/reminderSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { expectSwitch, toggleSwitch } from '../../../dev/testing/userActions';

const LOCK_SWITCH = 'App lock';

async function enableLock(app) {
  app.navigate('Security');
  await toggleSwitch(LOCK_SWITCH);
  await expectSwitch(LOCK_SWITCH, true);
  return app;
}

test('an enabled lock applies at the next launch', async () => {
  const app = await enableLock(await renderApp());
  app.setSwitches({ unlock: 'cancel' });

  await app.relaunch();

  expect(await screen.findByText('Your journal is locked')).toBeVisible();
});

test.each([
  [{ unlock: 'unavailable' }, /first set up a fingerprint/],
  [{ unlock: 'cancel' }, /app lock is still off/],
  [{ secureStorage: 'fail' }, /Couldn't change app lock/],
])('with %j the lock stays off', async (switches, expectedMessage) => {
  const app = await renderApp();
  app.setSwitches(switches);
  app.navigate('Security');

  await toggleSwitch(LOCK_SWITCH);

  await screen.findByText(expectedMessage);
  await expectSwitch(LOCK_SWITCH, false);
});

test('the lock can be disabled while the prompt fails', async () => {
  const app = await enableLock(await renderApp());
  app.setSwitches({ unlock: 'fail' });

  await toggleSwitch(LOCK_SWITCH);
  await expectSwitch(LOCK_SWITCH, false);
  await app.relaunch();

  await expectOpenJournal();
});

test('enabling the lock removes the figures from all notifications', async () => {
  const app = await renderAppWithReminders({ entries: [{}] });
  const { notifications } = app.services;
  await expectPendingNotification(app, {
    title: 'You made $10.00 profit last week',
  });
  notifications.fireNotification('summary-2027-03-21');

  await enableLock(app);

  await expectPendingNotification(app, {
    title: 'Your weekly summary is ready',
  });
  expect(JSON.stringify(notifications.pendingNotifications)).not.toContain('$');
  expect(notifications.deliveredNotifications).toEqual([]);
});
