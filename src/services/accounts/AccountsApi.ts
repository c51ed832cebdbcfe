import type { Entitlement } from '../../domain/entitlement';
import type { Unsubscribe } from '../emitter';

export interface User extends Entitlement {
  id: string;
  email: string;
  createdAt: string;
}

export interface AccountsApi {
  /** Sets the bearer token of later requests. */
  setSessionToken(token: string | null): void;
  /** Fires when the server answers the current session token with 401. */
  onUnauthorized(listener: () => void): Unsubscribe;
}
