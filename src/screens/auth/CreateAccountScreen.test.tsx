import { screen } from '@testing-library/react-native';
import {
  fillFields,
  listRequests,
  pressButton,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { TEST_LOGIN } from '../../../dev/testLogin';

async function submitSignUp(email, password = 'a long password') {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Create account');
  fillFields({ 'E-mail': email, Password: password });
  await pressButton('Create account');
  return app;
}

test('a new account opens Setup without the missing-journal notice', async () => {
  await submitSignUp('new@example.com');

  await screen.findByRole('heading', { name: 'Set up your business' });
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
