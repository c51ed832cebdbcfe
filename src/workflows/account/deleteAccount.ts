import type { Services } from '../../services/Services';
import { selectUser, sessionEnded } from '../../store/sessionSlice';
import { deleteJournal } from '../journal';
import { disableAppLock } from '../lock/appLock';
import { endSession } from '../session/endSession';
import type { SessionScope } from '../session/sessionScope';

/** Deletes the journal only after the server has deleted the account. */
export async function deleteAccount(
  scope: SessionScope,
  userId: string,
  password: string,
): Promise<void> {
  const { services, store } = scope;
  await deleteServerAccount(services, password);
  // Ending the session closes the journal, which `deleteJournal` waits for.
  await endSession(scope, { reason: 'journal_deleted' });
  try {
    await deleteJournal(services, userId);
  } catch (error) {
    services.crashReporter.reportError(error);
    if (!selectUser(store.getState())) {
      store.dispatch(sessionEnded({ reason: 'journal_deletion_failed' }));
    }
  }
  await disableAppLock(services, userId).catch(
    services.crashReporter.reportError,
  );
}

/**
 * The server confirms twice, in either order: by its response and by an
 * `account_deleted` event. One is enough, because the other may be lost.
 */
function deleteServerAccount(
  { accountsApi, accountEvents }: Services,
  password: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = accountEvents.onUnauthorized(reason => {
      if (reason === 'account_deleted') {
        resolve();
      }
    });
    void accountsApi
      .deleteAccount({ password })
      .then(resolve, reject)
      .finally(unsubscribe);
  });
}
