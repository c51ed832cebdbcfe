import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { CrashReporter } from '../services/crashReporter';
import type { Clock } from '../services/device';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  PermissionStatus,
} from '../services/notifications';
import { createBufferedEmitter } from './bufferedEmitter';

const CHANNEL_ID = 'reminders';
/** Notifee throws for a trigger whose time has passed. */
const MIN_TRIGGER_DELAY_MS = 60_000;

export function createNotifications(
  clock: Clock,
  crashReporter: CrashReporter,
): Notifications {
  const mutex = new Mutex();
  return {
    getPermissionStatus: async () =>
      toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermissionStatus(await notifee.requestPermission()),
    // Notifee's `openNotificationSettings` does nothing on iOS.
    openSystemSettings: () => Linking.openSettings(),
    replacePendingNotifications: notifications =>
      mutex.runExclusive(() => replaceTriggers(notifications, clock)),
    clearNotifications: () =>
      mutex.runExclusive(() => notifee.cancelAllNotifications()),
    onPress: listenForPresses(crashReporter),
  };
}

function toPermissionStatus({
  authorizationStatus,
}: NotificationSettings): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undecided';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

async function replaceTriggers(
  notifications: readonly LocalNotification[],
  clock: Clock,
): Promise<void> {
  // Cancelling an id races with creating it, so current ids are overwritten.
  const currentIds = new Set(notifications.map(({ id }) => id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  for (const id of pendingIds) {
    if (!currentIds.has(id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }
  for (const notification of notifications) {
    const now = clock.getNow();
    if (notification.fireAt > now || pendingIds.includes(notification.id)) {
      await createTrigger(notification, now);
    }
  }
}

async function createTrigger(
  { id, title, body, fireAt, target }: LocalNotification,
  now: Date,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('shared.notificationChannel'),
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { target: JSON.stringify(target) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        style: { type: AndroidStyle.BIGTEXT, text: body },
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(
        fireAt.getTime(),
        now.getTime() + MIN_TRIGGER_DELAY_MS,
      ),
      // Fires during Doze and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Notifee does not buffer events, so it is observed before React renders. */
function listenForPresses(
  crashReporter: CrashReporter,
): Notifications['onPress'] {
  const presses = createBufferedEmitter<NotificationTarget>();

  function emitPress(notification: Notification | undefined): void {
    const targetJson = notification?.data?.target;
    if (typeof targetJson === 'string') {
      presses.emit(JSON.parse(targetJson));
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // iOS delivers the press that launched the app as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => emitPress(initial?.notification))
      .catch(crashReporter.reportError);
  }
  return presses.subscribe;
}
