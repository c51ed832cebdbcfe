import { screen } from '@testing-library/react-native';
import {
  expectOpenJournal,
  expectSocketCount,
  expectWelcome,
  signIn,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function renderRevokedApp(reason = 'password_reset') {
  const app = await renderApp({ entries: [{ amountMinor: 6950 }] });
  await expectSocketCount(app, 1);
  app.accountsServer.revokeSessions(app.user.id, reason);
  await expectWelcome();
  return app;
}

describe('a stored session', () => {
  test.each(['network_error', 'service_unavailable'])(
    'opens the journal when every request ends in %s',
    async failure => {
      await renderApp({
        entries: [{ amountMinor: 6950 }],
        beforeLaunch: app => app.accountsServer.setFailure(failure),
      });

      expect(await screen.findByLabelText('Profit, $69.50')).toBeOnTheScreen();
    },
  );

  test('survives a keystore read error and opens on Retry', async () => {
    const app = await renderApp({ switches: { secureStorage: 'fail' } });
    await screen.findByText(/Couldn't read your saved sign-in/);

    app.setSwitches({ secureStorage: 'succeed' });
    await pressButton('Retry');

    await expectOpenJournal();
  });

  test('takes the e-mail address that the server has', async () => {
    const app = await renderApp({ switches: { isOnline: false } });
    const account = app.accountsServer.findAccountByEmail(app.user.email);
    account.user.email = 'moved@example.com';
    app.navigate('Account');

    app.setSwitches({ isOnline: true });

    expect(await screen.findByText('moved@example.com')).toBeOnTheScreen();
  });
});

describe('the socket', () => {
  test('is connected only in the foreground', async () => {
    const app = await renderApp();
    await expectSocketCount(app, 1);

    app.setSwitches({ lifecycleState: 'background' });
    await expectSocketCount(app, 0);

    app.setSwitches({ lifecycleState: 'active' });
    await expectSocketCount(app, 1);
  });

  test('stays connected while the app is inactive', async () => {
    const app = await renderApp();
    const disconnect = jest.spyOn(app.services.accountEvents, 'disconnect');

    app.setSwitches({ lifecycleState: 'inactive' });

    expect(disconnect).not.toHaveBeenCalled();
  });
});

describe('a revocation', () => {
  test.each([
    ['password_changed', /Your password was changed/],
    ['password_reset', /Your password was reset/],
    ['account_deleted', /Your account was deleted/],
  ])('with reason %s is explained on Welcome', async (reason, expected) => {
    await renderRevokedApp(reason);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('in the background is found on return to the foreground', async () => {
    const app = await renderApp({ switches: { lifecycleState: 'background' } });
    app.accountsServer.revokeSessions(app.user.id, 'password_reset');

    app.setSwitches({ lifecycleState: 'active' });

    expect(await screen.findByText(/no longer valid/)).toBeOnTheScreen();
  });

  test('is found by a 401 when the socket cannot connect', async () => {
    await renderApp({
      beforeLaunch({ accountsServer, services, user }) {
        jest.spyOn(services.accountEvents, 'connect').mockReturnValue();
        accountsServer.revokeSessions(user.id, 'password_reset');
      },
    });

    expect(await screen.findByText(/no longer valid/)).toBeOnTheScreen();
  });

  test('prefills the e-mail address on Sign in', async () => {
    const app = await renderRevokedApp();

    await pressButton('Sign in');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(app.user.email);
  });

  test('keeps the journal', async () => {
    const app = await renderRevokedApp();

    await signIn(app.user);

    expect(await screen.findByLabelText('Profit, $69.50')).toBeOnTheScreen();
  });
});
