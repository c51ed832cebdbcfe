import { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  notifeeMock,
  pendingTriggers,
} from '../../dev/testing/native/notifeeMock';
import { clock } from './clock';
import { createNotifications } from './notifications';

jest.mock(
  '@notifee/react-native',
  () => require('../../dev/testing/native/notifeeMock').notifeeMock,
);

const NOW_MS = Date.UTC(2026, 2, 10, 12);
const TARGET = {
  screen: 'insights',
  range: { start: '2026-03-02', end: '2026-03-08' },
} as const;

function createService() {
  return createNotifications(clock, { reportError: jest.fn() });
}

function buildNotification(id: string, delayMs = 3_600_000) {
  return {
    id,
    title: 'Title',
    body: 'Body',
    fireAt: new Date(NOW_MS + delayMs),
    target: TARGET,
  };
}

async function buildEvent(type: EventType) {
  await createService().replacePendingNotifications([buildNotification('a')]);
  return { type, detail: pendingTriggers.get('a') };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  pendingTriggers.clear();
});

test.each([
  [-1, 'undecided'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'maps authorization status %i to %s',
  async (authorizationStatus, expected) => {
    notifeeMock.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await createService().getPermissionStatus()).toBe(expected);
  },
);

describe('scheduling', () => {
  test('creates an inexact alarm whose notification opens the app', async () => {
    await createService().replacePendingNotifications([buildNotification('a')]);

    expect(pendingTriggers.get('a')).toMatchObject({
      notification: { android: { pressAction: { id: 'default' } } },
      trigger: {
        timestamp: NOW_MS + 3_600_000,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    });
  });

  test('cancels only the obsolete ids', async () => {
    const { replacePendingNotifications } = createService();
    await replacePendingNotifications([
      buildNotification('a'),
      buildNotification('b'),
    ]);

    await replacePendingNotifications([buildNotification('b')]);

    expect(notifeeMock.cancelTriggerNotification.mock.calls).toEqual([['a']]);
  });

  test('postpones an overdue notification that is still pending', async () => {
    const { replacePendingNotifications } = createService();
    await replacePendingNotifications([buildNotification('a')]);

    await replacePendingNotifications([buildNotification('a', -1)]);

    expect(pendingTriggers.get('a')?.trigger.timestamp).toBe(NOW_MS + 60_000);
  });

  test('skips an overdue notification that is not pending', async () => {
    await createService().replacePendingNotifications([
      buildNotification('a', -1),
    ]);

    expect(pendingTriggers.size).toBe(0);
  });

  test('clearNotifications also cancels an update in progress', async () => {
    const { replacePendingNotifications, clearNotifications } = createService();

    await Promise.all([
      replacePendingNotifications([buildNotification('a')]),
      clearNotifications(),
    ]);

    expect(pendingTriggers.size).toBe(0);
  });
});

describe('onPress', () => {
  const listener = jest.fn();

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers the target of a press from %s',
    async method => {
      const event = await buildEvent(EventType.PRESS);
      createService().onPress(listener);

      notifeeMock[method].mock.lastCall[0](event);

      expect(listener.mock.calls).toEqual([[TARGET]]);
    },
  );

  test('ignores a delivery event', async () => {
    const event = await buildEvent(EventType.DELIVERED);
    createService().onPress(listener);

    notifeeMock.onForegroundEvent.mock.lastCall[0](event);

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers the press that launched the app on Android', async () => {
    const { detail } = await buildEvent(EventType.PRESS);
    jest.replaceProperty(Platform, 'OS', 'android');
    notifeeMock.getInitialNotification.mockResolvedValueOnce(detail);
    const { onPress } = createService();
    await jest.runAllTimersAsync();

    onPress(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});
