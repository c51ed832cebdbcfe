import { fireEvent, screen } from '@testing-library/react-native';
import { expectSetup, listRequests } from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function openFilledSignIn() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  fillField('E-mail', app.user.email);
  fillField('Password', app.user.password);
  return app;
}

function pressReturnKey() {
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

test('a returning user without a journal gets a notice', async () => {
  await openFilledSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText(/doesn't have it yet/)).toBeOnTheScreen();
});

test('the session persists across a relaunch', async () => {
  const app = await openFilledSignIn();
  await pressButton('Sign in');
  await expectSetup();

  await app.relaunch();

  await expectSetup();
});

test('a keystore write error still signs in, with a notice', async () => {
  const app = await openFilledSignIn();
  jest
    .spyOn(app.services.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Keystore error'));

  await pressButton('Sign in');

  await expectSetup();
  expect(screen.getByText(/couldn't save your sign-in/)).toBeOnTheScreen();
});

test('pressing the return key twice sends one request', async () => {
  const app = await openFilledSignIn();

  pressReturnKey();
  pressReturnKey();

  await expectSetup();
  expect(listRequests(app, 'POST /auth/login')).toHaveLength(1);
});

test.each([
  ['invalid_credentials', "That e-mail and password don't match."],
  ['rate_limited', 'Too many tries. Try again in 5 minutes.'],
  ['network_error', /You're offline/],
  ['service_unavailable', /Something went wrong on our side/],
])('explains the failure %s', async (failure, expected) => {
  const app = await openFilledSignIn();
  app.accountsServer.setFailure(failure);

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('a retry after a failure needs no retyping', async () => {
  const app = await openFilledSignIn();
  app.accountsServer.setFailure('network_error');
  await pressButton('Sign in');
  await screen.findByRole('alert');

  app.accountsServer.setFailure(null);
  await pressButton('Sign in');

  await expectSetup();
});

test('editing the password clears its refusal', async () => {
  await openFilledSignIn();
  fillField('Password', 'incorrect');
  await pressButton('Sign in');
  await screen.findByRole('alert');

  fillField('Password', 'corrected');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the address carries over to Create account', async () => {
  const app = await openFilledSignIn();

  await pressButton(/New here/);

  expect(screen.getByText('Start your journal')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(app.user.email);
});

test('shows the offline notice before any request', async () => {
  const app = await openFilledSignIn();

  app.setSwitches({ isOnline: false });

  expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);
});

test('the button is busy until the server responds', async () => {
  const app = await openFilledSignIn();
  app.accountsServer.delayResponses();

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('Show password reveals the text', async () => {
  await openFilledSignIn();
  const passwordInput = screen.getByLabelText('Password');
  expect(passwordInput).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(passwordInput).toHaveProp('secureTextEntry', false);
});
