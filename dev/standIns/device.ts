import type {
  AppLifecycle,
  Clock,
  Connectivity,
  DeviceAuthentication,
  Localization,
} from '../../src/services/device';
import type { Unsubscribe } from '../../src/services/emitter';
import type { Switches, SwitchStore } from './switches';

export interface FakeAppLifecycle extends AppLifecycle {
  isSnapshotHidden: boolean;
}

export function createFakeClock(switches: SwitchStore): Clock {
  return {
    getNow: () => new Date(switches.getValues().now ?? Date.now()),
    getMonotonicMs: () => performance.now(),
  };
}

export function createFakeLocalization(switches: SwitchStore): Localization {
  return {
    getDeviceLocale() {
      const { locale } = switches.getValues();
      const hourFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric' });
      return {
        languageTag: locale,
        regionCode: new Intl.Locale(locale).region ?? 'US',
        uses24HourClock: !hourFormat.resolvedOptions().hour12,
      };
    },
  };
}

export function createFakeConnectivity(switches: SwitchStore): Connectivity {
  return {
    isOnline: () => switches.getValues().isOnline,
    onChange: listener => subscribeToSwitch(switches, 'isOnline', listener),
  };
}

export function createFakeAppLifecycle(
  switches: SwitchStore,
): FakeAppLifecycle {
  const appLifecycle: FakeAppLifecycle = {
    isSnapshotHidden: false,
    getState: () => switches.getValues().lifecycleState,
    onChange: listener =>
      subscribeToSwitch(switches, 'lifecycleState', listener),
    setSnapshotHidden(isHidden) {
      appLifecycle.isSnapshotHidden = isHidden;
    },
  };
  return appLifecycle;
}

export function createFakeDeviceAuthentication(
  switches: SwitchStore,
): DeviceAuthentication {
  return {
    isAvailable: async () => switches.getValues().unlock !== 'unavailable',
    async authenticateOwner() {
      await switches.simulateOperation('unlock');
      return switches.getValues().unlock === 'succeed';
    },
  };
}

function subscribeToSwitch<Name extends keyof Switches>(
  switches: SwitchStore,
  name: Name,
  listener: (value: Switches[Name]) => void,
): Unsubscribe {
  return switches.subscribe(previousValues => {
    const value = switches.getValues()[name];
    if (value !== previousValues[name]) {
      listener(value);
    }
  });
}
