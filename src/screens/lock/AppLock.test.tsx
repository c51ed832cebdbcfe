import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import {
  expectOpenJournal,
  expectSetup,
  SECOND_LOGIN,
  signIn,
  signUp,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  returnFromBackground,
} from '../../../dev/testing/userActions';
import { enableAppLock } from '../../workflows/lock/appLock';

const LOCK_TITLE = 'Your journal is locked';

function renderAppWithLock(unlock) {
  return renderApp({
    switches: { unlock },
    beforeLaunch: ({ services, user }) => enableAppLock(services, user.id),
  });
}

async function renderUnlockedApp() {
  const app = await renderAppWithLock('succeed');
  await expectOpenJournal();
  app.setSwitches({ unlock: 'cancel' });
  return app;
}

async function expectLocked() {
  await screen.findByRole('button', { name: 'Unlock', busy: false });
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
}

async function expireLockTimeout(app) {
  returnFromBackground(app, { now: '2027-03-24T09:42' });
  await screen.findByText(/didn't confirm it's you/);
}

async function unlockApp(app) {
  app.setSwitches({ unlock: 'succeed' });
  await pressButton('Unlock');
}

async function signOutFromLock() {
  await pressButton('Sign in with your password');
  await pressButton('Sign out and continue');
}

describe('at launch', () => {
  it.each(['cancel', 'fail', 'unavailable'])(
    'stays locked if the prompt ends in %s',
    async unlock => {
      await renderAppWithLock(unlock);
      await screen.findByRole('alert');

      await expectLocked();
    },
  );

  it('stays locked until the keystore can be read', async () => {
    let getItemSpy;
    await renderApp({
      switches: { unlock: 'unavailable' },
      beforeLaunch({ services: { secureStorage } }) {
        const { getItem } = secureStorage;
        getItemSpy = jest
          .spyOn(secureStorage, 'getItem')
          .mockImplementation(key =>
            key.startsWith('appLock')
              ? Promise.reject(new Error('Keystore read failed'))
              : getItem(key),
          );
      },
    });
    await screen.findByRole('alert');
    await expectLocked();

    getItemSpy.mockRestore();
    await pressButton('Unlock');

    await expectOpenJournal();
  });
});

describe('after the background', () => {
  it('stays open within a minute', async () => {
    const app = await renderUnlockedApp();

    returnFromBackground(app, { now: '2027-03-24T09:41:59' });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  it('locks if the clock was set back', async () => {
    returnFromBackground(await renderUnlockedApp(), {
      now: '2027-03-24T08:00',
    });

    await expectLocked();
  });

  it('hides a form, with its input, until it is unlocked', async () => {
    const app = await renderUnlockedApp();
    app.navigate('AddEntry');
    fillField('Title', 'Flour');

    await expireLockTimeout(app);
    expect(screen.queryByLabelText('Title')).toBeNull();

    await unlockApp(app);
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Flour');
  });

  it('dismisses the keyboard', async () => {
    const app = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await expireLockTimeout(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides a sheet and keeps the back button from closing it', async () => {
    const app = await renderUnlockedApp();
    await pressButton('Period: This month');

    await expireLockTimeout(app);
    expect(screen.queryByText('Custom range')).toBeNull();
    app.pressBackButton();
    await unlockApp(app);

    expect(await screen.findByText('Custom range')).toBeOnTheScreen();
  });

  it('holds a notification press until it is unlocked', async () => {
    const app = await renderUnlockedApp();
    await expireLockTimeout(app);

    act(() =>
      app.services.notifications.pressNotification({ screen: 'addEntry' }),
    );
    expect(
      screen.queryByLabelText('Title', { includeHiddenElements: true }),
    ).toBeNull();
    await unlockApp(app);

    expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
  });

  it('does not repeat a cancelled prompt when the app becomes active', async () => {
    const app = await renderUnlockedApp();
    await expireLockTimeout(app);

    app.setSwitches({ lifecycleState: 'inactive', unlock: 'succeed' });
    await act(async () => app.setSwitches({ lifecycleState: 'active' }));

    await expectLocked();
  });
});

test('the app switcher shows neither the journal nor a prompt', async () => {
  const app = await renderUnlockedApp();

  app.setSwitches({ lifecycleState: 'inactive' });

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  expect(app.services.appLifecycle.isSnapshotHidden).toBe(true);
});

describe('a password sign-in', () => {
  async function recoverAndRelaunch(unlock) {
    const app = await renderAppWithLock(unlock);
    await signOutFromLock();
    await signIn(app.user);
    await expectOpenJournal();
    await app.relaunch();
  }

  it('skips the prompt once and leaves the lock on', async () => {
    await recoverAndRelaunch('cancel');

    await expectLocked();
  });

  it('turns off a lock that the phone cannot open', async () => {
    await recoverAndRelaunch('unavailable');

    await expectOpenJournal();
  });
});

test('the lock of one account does not apply to another', async () => {
  const app = await renderAppWithLock('cancel');
  await signOutFromLock();
  await signUp(SECOND_LOGIN);
  await expectSetup();

  await app.relaunch();

  expect(await screen.findByText('Set up your business')).toBeVisible();
});
