import type { Services } from '../../services/Services';
import type { AppStore } from '../../store/store';

/** The dependencies of a workflow on the session or the account. */
export interface SessionScope {
  services: Services;
  store: AppStore;
}

/** The token stays in the clients and the keystore, never in the store. */
export function setSessionToken(
  { services }: SessionScope,
  token: string | null,
): void {
  services.accountsApi.setSessionToken(token);
  services.accountEvents.setSessionToken(token);
}
