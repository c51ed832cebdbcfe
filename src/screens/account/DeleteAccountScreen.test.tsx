import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectSocketCount } from '../../../dev/testing/accountSteps';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';
import { getJournalDatabaseName } from '../../workflows/journal';
import { enableAppLock, isAppLockEnabled } from '../../workflows/lock/appLock';
import { BackupScreen } from '../backup/BackupScreen';

async function openDeleteAccount() {
  const app = await renderApp();
  await expectSocketCount(app, 1);
  app.navigate('DeleteAccount');
  return app;
}

async function submitPassword(password) {
  fillField('Your password', password);
  await pressButton('Delete account and journal');
}

function hasJournal({ services, user }) {
  return services.database.hasDatabase(getJournalDatabaseName(user.id));
}

async function expectJournalDeleted(app) {
  await screen.findByText('Your account and your journal have been deleted.');
  await waitFor(async () => expect(await hasJournal(app)).toBe(false));
}

test('deletes the account and the journal', async () => {
  const app = await openDeleteAccount();

  await submitPassword(app.user.password);

  await expectJournalDeleted(app);
  expect(app.accountsServer.findAccountByEmail(app.user.email)).toBeUndefined();
});

test('removes the app lock setting from the keystore', async () => {
  const { services, user } = await openDeleteAccount();
  await enableAppLock(services, user.id);

  await submitPassword(user.password);

  await waitFor(async () =>
    expect(await isAppLockEnabled(services, user.id)).toBe(false),
  );
});

test('the response alone confirms the deletion', async () => {
  const app = await openDeleteAccount();
  app.services.accountEvents.disconnect();

  await submitPassword(app.user.password);

  await expectJournalDeleted(app);
});

test('the account_deleted event alone confirms the deletion', async () => {
  const app = await openDeleteAccount();
  app.accountsServer.delayResponses();

  await submitPassword(app.user.password);

  await expectJournalDeleted(app);
});

test.each([
  ['wrong_password', /password isn't right/],
  ['network_error', /You're offline/],
  ['internal_error', /went wrong on our side/],
])('%s keeps the journal', async (failure, expectedMessage) => {
  const app = await openDeleteAccount();
  app.accountsServer.setFailure(failure);

  await submitPassword(app.user.password);

  await screen.findByText(expectedMessage);
  expect(await hasJournal(app)).toBe(true);
});

test('a deletion elsewhere after a refusal here keeps the journal', async () => {
  const app = await openDeleteAccount();
  const { accountsServer, user } = app;
  await submitPassword('incorrect');
  await screen.findByText(/password isn't right/);

  accountsServer.deleteAccount(accountsServer.findAccountByEmail(user.email));

  await screen.findByText(/so you've been signed out/);
  expect(await hasJournal(app)).toBe(true);
});

test('shows an error if the journal cannot be deleted', async () => {
  const app = await openDeleteAccount();
  jest
    .spyOn(app.services.database, 'deleteDatabase')
    .mockRejectedValue(new Error('I/O error'));

  await submitPassword(app.user.password);

  expect(await screen.findByText(/couldn't be erased/)).toBeOnTheScreen();
});

test('the return key does not submit', async () => {
  const app = await openDeleteAccount();
  const deleteAccount = jest.spyOn(app.services.accountsApi, 'deleteAccount');
  fillField('Your password', app.user.password);

  await act(async () =>
    fireEvent(screen.getByLabelText('Your password'), 'submitEditing'),
  );

  expect(deleteAccount).not.toHaveBeenCalled();
});

test('Back up first opens Backup', async () => {
  await openDeleteAccount();

  await pressButton(/Back up first/);

  expect(screen.UNSAFE_queryByType(BackupScreen)).not.toBeNull();
});
