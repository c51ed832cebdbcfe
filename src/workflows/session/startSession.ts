import type { Credentials } from '../../domain/account/fieldRules';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../../services/accounts/AccountsApi';
import {
  type ActiveSession,
  sessionEnded,
  sessionStarted,
} from '../../store/sessionSlice';
import { snackbarShown } from '../../store/snackbarSlice';
import { type SessionScope, setSessionToken } from './sessionScope';
import { readStoredSession, writeStoredSession } from './storedSession';

/** Starts the stored session, if there is one, without using the network. */
export async function restoreSession(scope: SessionScope): Promise<void> {
  const { services, store } = scope;
  try {
    const session = await readStoredSession(services.secureStorage);
    if (session) {
      startSession(scope, session, 'stored');
    } else {
      store.dispatch(sessionEnded());
    }
  } catch (error) {
    // The item stays in the keystore, because a read error can be temporary.
    services.crashReporter.reportError(error);
    store.dispatch(sessionEnded({ reason: 'keystore_read_failed' }));
  }
}

export async function signUp(
  scope: SessionScope,
  credentials: Credentials,
): Promise<void> {
  const session = await scope.services.accountsApi.signUp(credentials);
  await saveSession(scope, session);
  startSession(scope, session, 'signUp');
}

export async function signIn(
  scope: SessionScope,
  credentials: Credentials,
): Promise<void> {
  const session = await scope.services.accountsApi.logIn(credentials);
  await saveSession(scope, session);
  startSession(scope, session, 'signIn');
}

/** Never rejects: an unsaved session still works until the app is closed. */
async function saveSession(
  { services, store }: SessionScope,
  session: Session,
): Promise<void> {
  try {
    await writeStoredSession(services.secureStorage, session);
  } catch (error) {
    services.crashReporter.reportError(error);
    store.dispatch(snackbarShown({ message: i18n.t('auth.sessionNotSaved') }));
  }
}

function startSession(
  scope: SessionScope,
  { token, user }: Session,
  origin: ActiveSession['origin'],
): void {
  setSessionToken(scope, token);
  scope.store.dispatch(sessionStarted({ user, origin }));
}
