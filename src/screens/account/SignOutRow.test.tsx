import { screen, waitFor } from '@testing-library/react-native';
import {
  expectOpenJournal,
  expectSocketCount,
  expectWelcome,
  finishSetup,
  openSignOutDialog,
  SECOND_LOGIN,
  signIn,
  signOut,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { BackupScreen } from '../backup/BackupScreen';

test('Cancel keeps the session', async () => {
  await openSignOutDialog(await renderApp());

  await pressButton('Cancel');

  await expectOpenJournal();
});

test('Back up first opens Backup', async () => {
  await openSignOutDialog(await renderApp());

  await pressButton('Back up first');

  expect(screen.UNSAFE_queryByType(BackupScreen)).not.toBeNull();
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const app = await renderApp();
    const { tokens } = app.accountsServer.findAccountByEmail(app.user.email);

    await signOut(app);

    await waitFor(() => expect(tokens.size).toBe(0));
  });

  test('closes the socket', async () => {
    const app = await renderApp();
    await expectSocketCount(app, 1);

    await signOut(app);

    await expectSocketCount(app, 0);
  });

  test('while offline persists across a relaunch', async () => {
    const app = await renderApp({ switches: { isOnline: false } });
    app.accountsServer.setFailure('network_error');

    await signOut(app);
    await app.relaunch();

    await expectWelcome();
  });

  test('leaves no notification pending', async () => {
    const app = await renderApp();
    const { notifications } = app.services;
    await openSignOutDialog(app);
    await notifications.replacePendingNotifications([{ id: 'weekly-summary' }]);

    await pressButton('Sign out');

    await waitFor(() => expect(notifications.pendingNotifications).toEqual([]));
  });

  test('keeps the journal for the next sign-in', async () => {
    const app = await renderApp({ entries: [{ amountMinor: 6950 }] });

    await signOut(app);
    await signIn(app.user);

    expect(await screen.findByLabelText('Profit, $69.50')).toBeOnTheScreen();
  });

  test('reports a keystore error and completes on Retry', async () => {
    const app = await renderApp();
    app.setSwitches({ secureStorage: 'fail' });
    await signOut(app);
    await screen.findByText(/Couldn't remove your saved sign-in/);

    app.setSwitches({ secureStorage: 'succeed' });
    await pressButton('Retry');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    await app.relaunch();

    await expectWelcome();
  });
});

test('a second account on the phone sees nothing of the first', async () => {
  const app = await renderApp({
    profile: { name: 'First Bakery' },
    entries: [{ title: 'Wedding cake', amountMinor: 6950 }],
  });

  app.accountsServer.createUser(SECOND_LOGIN);
  app.navigate('Tabs', { screen: 'Activity' });
  await screen.findByText('Wedding cake');
  await signOut(app);

  await signIn(SECOND_LOGIN);
  await finishSetup();
  await screen.findByLabelText('Profit, $0.00');
  app.navigate('Tabs', { screen: 'Activity' });
  app.navigate('Tabs', { screen: 'Settings' });
  await screen.findByText(/second@example.com/);

  expect(
    screen.queryAllByText(/First Bakery|Wedding cake|69\.50|owner@/, {
      includeHiddenElements: true,
    }),
  ).toHaveLength(0);
});
