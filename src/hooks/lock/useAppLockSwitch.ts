import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { canVerifyOwner } from '../../workflows/lock/appLock';
import { useDeviceQuery } from '../device/useDeviceQuery';
import { useAppLock } from './useAppLock';

type SwitchFailure = 'unverified' | 'saveFailed';

interface AppLockSwitch {
  isOn: boolean;
  /** Why the switch cannot change, or did not change at the last attempt. */
  errorReason: SwitchFailure | 'unavailable' | null;
  changeSwitch(isOn: boolean): Promise<void>;
}

export function useAppLockSwitch(): AppLockSwitch {
  const services = useServices();
  const { isEnabled, enableLock, disableLock } = useAppLock();
  const [failure, setFailure] = useState<SwitchFailure | null>(null);
  const { data: isAvailable = true } = useDeviceQuery('canVerifyOwner', () =>
    canVerifyOwner(services),
  );

  async function changeSwitch(isOn: boolean): Promise<void> {
    setFailure(null);
    try {
      if (!isOn) {
        await disableLock();
      } else if ((await enableLock()) === 'unverified') {
        setFailure('unverified');
      }
    } catch (error) {
      services.crashReporter.reportError(error);
      setFailure('saveFailed');
    }
  }

  return {
    isOn: isEnabled,
    errorReason: isAvailable ? failure : 'unavailable',
    changeSwitch,
  };
}
