import { screen } from '@testing-library/react-native';
import { listRequests } from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function openForgotPassword() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton('Sign in');
  fillField('E-mail', 'typed@example.com');
  await pressButton('Forgot your password?');
  return app;
}

async function requestLink(email) {
  fillField('E-mail', email);
  await pressButton('Send reset link');
  await screen.findByRole('heading', { name: 'Check your e-mail' });
}

function expectEmailValue(expected) {
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(expected);
}

test('starts with the address typed on Sign in', async () => {
  await openForgotPassword();

  expectEmailValue('typed@example.com');
});

test('requests a link for the address', async () => {
  const app = await openForgotPassword();

  await requestLink('shop@example.com');

  expect(listRequests(app, 'POST /auth/reset')).toMatchObject([
    { body: '{"email":"shop@example.com"}' },
  ]);
});

test.each(['Back to sign in', "Didn't get it? Try again"])(
  '"%s" keeps the address',
  async buttonName => {
    await openForgotPassword();
    await requestLink('shop@example.com');

    await pressButton(buttonName);

    expectEmailValue('shop@example.com');
  },
);

test('a failed request does not show the sent state', async () => {
  const app = await openForgotPassword();
  app.accountsServer.setFailure('rate_limited');

  await pressButton('Send reset link');

  await screen.findByText(/Too many tries/);
  expect(screen.queryByText('Check your e-mail')).toBeNull();
});
