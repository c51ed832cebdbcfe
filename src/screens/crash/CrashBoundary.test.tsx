import { screen } from '@testing-library/react-native';
import {
  expectOpenJournal,
  signIn,
  signOut,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { TEST_VIEWS } from '../../../dev/testing/testViews';
import { pressButton } from '../../../dev/testing/userActions';
import { enableAppLock } from '../../workflows/lock/appLock';

const RENDER_ERROR = new Error('DatePicker failed to render');

function FailingDatePicker() {
  throw RENDER_ERROR;
}

function renderAppWithFailingPicker() {
  return renderApp({
    entries: [{ amountMinor: 450 }],
    services: { nativeViews: { ...TEST_VIEWS, DatePicker: FailingDatePicker } },
  });
}

async function triggerCrash(app) {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  app.navigate('AddEntry');
  await pressButton(/^Date/);
  await screen.findByText('Something went wrong');
  consoleSpy.mockRestore();
}

test('a render error is reported', async () => {
  const app = await renderAppWithFailingPicker();

  await triggerCrash(app);

  expect(app.services.crashReporter.reportedErrors).toEqual([RENDER_ERROR]);
});

test('a restart opens the journal again', async () => {
  await triggerCrash(await renderAppWithFailingPicker());

  await pressButton('Open Salejot again');

  expect(
    await screen.findByRole('button', { name: /^Profit, \$4.50/ }),
  ).toBeVisible();
});

test('a restart applies the app lock, even after a password sign-in', async () => {
  const app = await renderAppWithFailingPicker();
  await signOut(app);
  await enableAppLock(app.services, app.user.id);
  await signIn(app.user);
  await expectOpenJournal();
  app.setSwitches({ unlock: 'cancel' });
  await triggerCrash(app);

  await pressButton('Open Salejot again');

  expect(await screen.findByText('Your journal is locked')).toBeVisible();
});
