import type { Unsubscribe } from '../../services/emitter';
import { endRevokedSession } from './endSession';
import { saveUser } from './saveUser';
import type { SessionScope } from './sessionScope';

/** Ends the session as soon as the server refuses or revokes it. */
export function watchRevocations(scope: SessionScope): Unsubscribe {
  const { accountsApi, accountEvents } = scope.services;
  const subscriptions = [
    accountsApi.onUnauthorized(() => endRevokedSession(scope, 'unauthorized')),
    accountEvents.onUnauthorized(reason => endRevokedSession(scope, reason)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Keeps the socket connected while the app is online and in the foreground.
 * Missed events are not sent again, so it also fetches the account each time.
 */
export function watchAccount(scope: SessionScope): Unsubscribe {
  const { accountEvents, appLifecycle, connectivity } = scope.services;
  let isConnected = false;

  function updateConnection(): void {
    const shouldConnect =
      appLifecycle.getState() !== 'background' && connectivity.isOnline();
    if (!shouldConnect) {
      accountEvents.disconnect();
    } else if (!isConnected) {
      accountEvents.connect();
      void refreshUser(scope);
    }
    isConnected = shouldConnect;
  }

  updateConnection();
  const subscriptions = [
    appLifecycle.onChange(updateConnection),
    connectivity.onChange(updateConnection),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    accountEvents.disconnect();
  };
}

async function refreshUser(scope: SessionScope): Promise<void> {
  // On failure the stored user remains. `watchRevocations` handles a 401.
  const user = await scope.services.accountsApi.getAccount().catch(() => null);
  if (user) {
    await saveUser(scope, user);
  }
}
