import type { Credentials } from '../../domain/account/fieldRules';
import { signIn, signUp } from '../../workflows/session/startSession';
import { useSessionScope } from './useSessionScope';

/** The requests of a signed-out user. Each rejects as `AccountsApi` does. */
interface AuthActions {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
}

export function useAuthActions(): AuthActions {
  const scope = useSessionScope();
  return {
    signUp: credentials => signUp(scope, credentials),
    signIn: credentials => signIn(scope, credentials),
    requestPasswordReset: email =>
      scope.services.accountsApi.requestPasswordReset({ email }),
  };
}
