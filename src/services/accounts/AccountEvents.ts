import type { Unsubscribe } from '../emitter';

export interface AccountEvents {
  /** Fires when the server revokes the connected session. */
  onUnauthorized(listener: () => void): Unsubscribe;
  onPlanChanged(listener: () => void): Unsubscribe;
}
