import type { User } from '../../services/accounts/AccountsApi';
import type { SecureStorage } from '../../services/storage';

const STORAGE_KEY = 'session';

interface StoredSession {
  token: string;
  user: User;
}

export async function readStoredSession(
  secureStorage: SecureStorage,
): Promise<StoredSession | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeStoredSession(
  secureStorage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}
