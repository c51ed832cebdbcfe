import { Mutex } from 'async-mutex';
import type { Session, User } from '../../services/accounts/AccountsApi';
import type { SecureStorage } from '../../services/storage';

const STORAGE_KEY = 'session';

/** Keeps `updateStoredUser` from writing back a session that was removed. */
const writeMutex = new Mutex();

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: Session,
): Promise<void> {
  return writeMutex.runExclusive(() =>
    secureStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  );
}

/** Writes only if the stored session holds an outdated copy of `user`. */
export function updateStoredUser(
  secureStorage: SecureStorage,
  user: User,
): Promise<void> {
  return writeMutex.runExclusive(async () => {
    const session = await readStoredSession(secureStorage);
    const json = JSON.stringify({ ...session, user });
    if (session?.user.id === user.id && json !== JSON.stringify(session)) {
      await secureStorage.setItem(STORAGE_KEY, json);
    }
  });
}

export function removeStoredSession(
  secureStorage: SecureStorage,
): Promise<void> {
  return writeMutex.runExclusive(() => secureStorage.removeItem(STORAGE_KEY));
}
