import { screen } from '@testing-library/react-native';
import {
  expectOpenJournal,
  signIn,
  signOut,
} from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function submitPasswords(app, password, newPassword) {
  app.navigate('ChangePassword');
  fillField('Current password', password);
  fillField('New password', newPassword);
  await pressButton('Save password');
}

test('the new password works at the next sign-in', async () => {
  const app = await renderApp();
  await submitPasswords(app, app.user.password, 'a new password');
  await screen.findByText('Password changed');

  await signOut(app);
  await signIn({ email: app.user.email, password: 'a new password' });

  await expectOpenJournal();
});

test('a wrong current password is a field error, not a sign-out', async () => {
  await submitPasswords(await renderApp(), 'incorrect', 'a new password');

  expect(await screen.findByText(/password isn't right/)).toBeOnTheScreen();
});

test('refuses a short new password', async () => {
  const app = await renderApp();

  await submitPasswords(app, app.user.password, 'short');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});
