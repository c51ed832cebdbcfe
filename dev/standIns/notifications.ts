import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/services/notifications';
import { createFakeClock } from './device';
import type { SwitchStore } from './switches';

export interface FakeNotifications extends Notifications {
  pendingNotifications: readonly LocalNotification[];
  deliveredNotifications: readonly LocalNotification[];
  settingsOpenCount: number;
  /** Delivers the pending notification `id` ahead of its time. */
  fireNotification(id: string): void;
  pressNotification(target: NotificationTarget): void;
  onPendingChange(listener: () => void): Unsubscribe;
}

export function createFakeNotifications(
  switches: SwitchStore,
): FakeNotifications {
  const clock = createFakeClock(switches);
  const pressEmitter = createEmitter<NotificationTarget>();
  const pendingEmitter = createEmitter();
  let heldTarget: NotificationTarget | null = null;

  function setPending(pendingNotifications: LocalNotification[]): void {
    notifications.pendingNotifications = pendingNotifications;
    pendingEmitter.emit();
  }

  function canSchedule({ id, fireAt }: LocalNotification): boolean {
    const isOverdue = fireAt <= clock.getNow();
    return (
      !isOverdue ||
      notifications.pendingNotifications.some(pending => pending.id === id)
    );
  }

  const notifications: FakeNotifications = {
    pendingNotifications: [],
    deliveredNotifications: [],
    settingsOpenCount: 0,
    onPendingChange: pendingEmitter.subscribe,
    getPermissionStatus: async () =>
      switches.getValues().notificationPermission,
    requestPermission() {
      const { notificationPermission, notificationAnswer } =
        switches.getValues();
      // The system shows its prompt only once.
      if (notificationPermission === 'undecided') {
        switches.setValues({ notificationPermission: notificationAnswer });
      }
      return notifications.getPermissionStatus();
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
    async replacePendingNotifications(pendingNotifications) {
      await switches.simulateOperation('notificationScheduling');
      setPending(pendingNotifications.filter(canSchedule));
    },
    async clearNotifications() {
      setPending([]);
      notifications.deliveredNotifications = [];
    },
    onPress(listener) {
      const unsubscribe = pressEmitter.subscribe(target => {
        heldTarget = null;
        listener(target);
      });
      if (heldTarget !== null) {
        pressEmitter.emit(heldTarget);
      }
      return unsubscribe;
    },
    fireNotification(id) {
      const { pendingNotifications, deliveredNotifications } = notifications;
      const fired = pendingNotifications.find(pending => pending.id === id);
      if (fired === undefined) {
        throw new Error(`No pending notification has id ${id}`);
      }
      notifications.deliveredNotifications = [...deliveredNotifications, fired];
      setPending(pendingNotifications.filter(pending => pending !== fired));
    },
    pressNotification(target) {
      heldTarget = target;
      pressEmitter.emit(target);
    },
  };
  return notifications;
}
