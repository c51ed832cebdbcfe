import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import {
  disableAppLock,
  disableUnusableAppLock,
  enableAppLock,
  isAppLockEnabled,
} from '../../workflows/lock/appLock';
import { useSnackbar } from '../useSnackbar';

interface AppLockSetting {
  /** Undefined until the first keystore read settles. */
  isEnabled: boolean | undefined;
  /** Reads the keystore again, and resolves to the new `isEnabled`. */
  reloadSetting(): Promise<boolean>;
  saveSetting(isEnabled: boolean): Promise<void>;
}

export function useAppLockSetting(
  userId: string,
  isPasswordSignIn: boolean,
): AppLockSetting {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [isEnabled, setIsEnabled] = useState<boolean>();

  const loadInitialSetting = useEffectEvent(async () => {
    const isStored = await isAppLockEnabled(services, userId);
    const wasDisabled =
      isStored &&
      isPasswordSignIn &&
      (await disableUnusableAppLock(services, userId));
    if (wasDisabled) {
      showSnackbar(t('lock.disabledAtSignIn'));
    }
    setIsEnabled(isStored && !wasDisabled);
  });
  useEffect(() => void loadInitialSetting(), []);

  return {
    isEnabled,
    async reloadSetting() {
      const isStored = await isAppLockEnabled(services, userId);
      setIsEnabled(isStored);
      return isStored;
    },
    async saveSetting(shouldEnable) {
      if (shouldEnable) {
        await enableAppLock(services, userId);
      } else {
        await disableAppLock(services, userId);
      }
      setIsEnabled(shouldEnable);
    },
  };
}
