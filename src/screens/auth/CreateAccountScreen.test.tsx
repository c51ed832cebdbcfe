import { act, screen } from '@testing-library/react-native';
import {
  expectSetup,
  listRequests,
  signIn,
  signUp,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { TEST_LOGIN } from '../../../dev/testLogin';

async function submitSignUp(email, password = 'a long password') {
  const app = await renderApp({ isSignedIn: false });
  await signUp({ email, password });
  return app;
}

test('a new account opens Setup without the missing-journal notice', async () => {
  await submitSignUp('new@example.com');

  await expectSetup();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('invalid fields get a message each and send no request', async () => {
  const app = await submitSignUp('new@example', 'short');

  expect(screen.getByText(/look like an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(listRequests(app, 'POST /auth/signup')).toEqual([]);
});

test('an address that is taken carries over to Sign in', async () => {
  await submitSignUp(TEST_LOGIN.email);
  await screen.findByText('That e-mail already has an account.');

  await pressButton(/Have an account/);

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
});

test('a late response does not replace a newer session', async () => {
  const app = await renderApp({ isSignedIn: false });
  const lateLogin = { email: 'late@example.com', password: 'a long password' };
  let resolveSignUp;
  jest
    .spyOn(app.services.accountsApi, 'signUp')
    .mockReturnValue(new Promise(resolve => (resolveSignUp = resolve)));
  await signUp(lateLogin);
  await pressButton('Back');
  await signIn(app.user);
  await screen.findByText(`Signed in as ${app.user.email}`);

  await act(async () =>
    resolveSignUp(app.accountsServer.createUser(lateLogin)),
  );

  expect(screen.getByText(`Signed in as ${app.user.email}`)).toBeOnTheScreen();
});
