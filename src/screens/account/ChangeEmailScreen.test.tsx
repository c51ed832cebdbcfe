import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function submitEmail(app, email) {
  app.navigate('Account');
  await pressButton('Change e-mail');
  fillField('New e-mail', email);
  fillField('Password', app.user.password);
  await pressButton('Save e-mail');
}

test('returns to Account, which shows the new address', async () => {
  await submitEmail(await renderApp(), 'New@Example.com');

  expect(await screen.findByText('new@example.com')).toBeOnTheScreen();
});

test('the new address persists across an offline relaunch', async () => {
  const app = await renderApp();
  await submitEmail(app, 'new@example.com');
  await screen.findByText('E-mail changed');

  app.setSwitches({ isOnline: false });
  await app.relaunch();
  app.navigate('Account');

  expect(screen.getByText('new@example.com')).toBeOnTheScreen();
});

test("refuses another account's address", async () => {
  const app = await renderApp();
  app.accountsServer.createUser({ email: 'taken@example.com', password: 'x' });

  await submitEmail(app, 'taken@example.com');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

test('a response after leaving the screen closes no other screen', async () => {
  const app = await renderApp();
  const endDelay = app.accountsServer.delayResponses();
  await submitEmail(app, 'new@example.com');
  await pressButton('Back');

  endDelay();
  await screen.findByText('E-mail changed');

  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
