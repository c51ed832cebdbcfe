import type { DateRange } from '../domain/localDate';
import type { Unsubscribe } from './emitter';

export type PermissionStatus = 'granted' | 'denied' | 'undecided';

/** The screen that a press on the notification opens. */
export type NotificationTarget =
  { screen: 'addEntry' } | { screen: 'insights'; range: DateRange };

export interface LocalNotification {
  /** Stable: scheduling the same id again overwrites the notification. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  target: NotificationTarget;
}

export interface Notifications {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
  /**
   * Makes `notifications` the only pending ones. One whose `fireAt` has passed
   * is skipped unless it is still pending. Calls apply in order.
   */
  replacePendingNotifications(
    notifications: readonly LocalNotification[],
  ): Promise<void>;
  /** Cancels pending notifications and removes delivered ones. */
  clearNotifications(): Promise<void>;
  /** A press without a listener is held and delivered to the next one. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
