import type { DeviceLocale } from '../domain/region';
import type { Unsubscribe } from './emitter';

export interface Clock {
  getNow(): Date;
  /** Counts from an arbitrary origin, and ignores changes of the time setting. */
  getMonotonicMs(): number;
}

export interface Localization {
  getDeviceLocale(): DeviceLocale;
}

export interface Connectivity {
  /** True until the system reports that there is no connection. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive`: visible but not interactive, as in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  onChange(listener: (state: LifecycleState) => void): Unsubscribe;
  /** Keeps the app's content out of the app switcher's snapshot. */
  setSnapshotHidden(isHidden: boolean): void;
}

export interface DeviceAuthentication {
  /** False on a phone with neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Resolves to false if it is cancelled or fails. */
  authenticateOwner(promptTitle: string): Promise<boolean>;
}
