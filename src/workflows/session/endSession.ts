import type { RevocationReason } from '../../services/accounts/AccountEvents';
import {
  selectUser,
  sessionEnded,
  type SignOutNotice,
} from '../../store/sessionSlice';
import { type SessionScope, setSessionToken } from './sessionScope';
import { removeStoredSession } from './storedSession';

/** Does not await the request. If it fails, the server session expires. */
export function signOut(scope: SessionScope): Promise<void> {
  scope.services.accountsApi.logOut().catch(() => undefined);
  return endSession(scope);
}

/** The API and the socket can both report a revocation. The first one counts. */
export async function endRevokedSession(
  scope: SessionScope,
  reason: RevocationReason,
): Promise<void> {
  const user = selectUser(scope.store.getState());
  if (user) {
    const email = reason === 'account_deleted' ? undefined : user.email;
    await endSession(scope, { reason, email });
  }
}

/**
 * Removes the session from memory and the keystore, clears the notifications
 * and keeps the journal. Never rejects.
 */
export async function endSession(
  scope: SessionScope,
  notice?: SignOutNotice,
): Promise<void> {
  const { accountEvents, crashReporter, notifications, secureStorage } =
    scope.services;
  accountEvents.disconnect();
  setSessionToken(scope, null);
  scope.store.dispatch(sessionEnded(notice));
  try {
    await removeStoredSession(secureStorage);
  } catch (error) {
    crashReporter.reportError(error);
    scope.store.dispatch(sessionEnded({ reason: 'keystore_removal_failed' }));
  }
  await notifications.clearNotifications().catch(crashReporter.reportError);
}
