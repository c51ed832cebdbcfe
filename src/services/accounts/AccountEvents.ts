import type { Unsubscribe } from '../emitter';
import type { Schemas } from './schemas';

/** `unauthorized`: the server refused the token without giving a reason. */
export type RevocationReason = Schemas['RevocationReason'] | 'unauthorized';

export interface ServerEvents {
  session_revoked(event: Schemas['SessionRevokedEvent']): void;
  plan_changed(): void;
}

export interface AccountEvents {
  /** Sets the token of later connections. */
  setSessionToken(token: string | null): void;
  /** Connects, and reconnects after a network failure, until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Fires when the server revokes or refuses the connected session. */
  onUnauthorized(listener: (reason: RevocationReason) => void): Unsubscribe;
  /** Fires when another session of the user reports a different plan. */
  onPlanChanged(listener: () => void): Unsubscribe;
}
