import type { Credentials } from '../../domain/account/fieldRules';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../../services/accounts/AccountsApi';
import {
  type ActiveSession,
  selectUser,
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
  await saveAndStartSession(scope, session, 'signUp');
}

export async function signIn(
  scope: SessionScope,
  credentials: Credentials,
): Promise<void> {
  const session = await scope.services.accountsApi.logIn(credentials);
  await saveAndStartSession(scope, session, 'signIn');
}

async function saveAndStartSession(
  scope: SessionScope,
  session: Session,
  origin: ActiveSession['origin'],
): Promise<void> {
  const { services, store } = scope;
  // A late response to an abandoned form must not replace a newer session.
  if (selectUser(store.getState())) {
    return;
  }
  try {
    await writeStoredSession(services.secureStorage, session);
  } catch (error) {
    // The unsaved session still works until the app is closed.
    services.crashReporter.reportError(error);
    store.dispatch(snackbarShown({ message: i18n.t('auth.sessionNotSaved') }));
  }
  startSession(scope, session, origin);
}

function startSession(
  scope: SessionScope,
  { token, user }: Session,
  origin: ActiveSession['origin'],
): void {
  setSessionToken(scope, token);
  scope.store.dispatch(sessionStarted({ user, origin }));
}
