import type { User } from '../../services/accounts/AccountsApi';
import { userUpdated } from '../../store/sessionSlice';
import type { SessionScope } from './sessionScope';
import { updateStoredUser } from './storedSession';

/** Copies the server's `user` to the store and the keystore. Never rejects. */
export async function saveUser(
  { services, store }: SessionScope,
  user: User,
): Promise<void> {
  store.dispatch(userUpdated(user));
  await updateStoredUser(services.secureStorage, user).catch(
    services.crashReporter.reportError,
  );
}
