/** An in-memory @notifee/react-native with the library's own enums. */
import type { Notification, TimestampTrigger } from '@notifee/react-native';

export const pendingTriggers = new Map<
  string | undefined,
  { notification: Notification; trigger: TimestampTrigger }
>();

export const notifeeMock = {
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelAllNotifications: async () => pendingTriggers.clear(),
  cancelTriggerNotification: jest.fn(async id => pendingTriggers.delete(id)),
  createChannel: jest.fn(),
  async createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future");
    }
    pendingTriggers.set(notification.id, { notification, trigger });
  },
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: async () => [...pendingTriggers.keys()],
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
};
