import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { createRequiredContext } from '../../services/requiredContext';
import { useServices } from '../../services/ServicesContext';
import type { VerificationResult } from '../../workflows/lock/appLock';
import { useSession } from '../session/useSession';
import { useAppLockSetting } from './useAppLockSetting';
import { useOwnerVerification } from './useOwnerVerification';

/** `covered`: unlocked, but hidden because the app is not active. */
type AppLockStatus = 'loading' | 'locked' | 'covered' | 'open';

interface AppLockControl {
  status: AppLockStatus;
  isEnabled: boolean;
  /** Never rejects. */
  unlockApp(): Promise<VerificationResult>;
  /** Enables the lock only if the result is `verified`. */
  enableLock(): Promise<VerificationResult>;
  /** Shows no prompt, so that it also works when the prompt fails. */
  disableLock(): Promise<void>;
}

const [AppLockContext, useAppLock] =
  createRequiredContext<AppLockControl>('AppLockContext');

export { useAppLock };

/** Holds the lock state of one session. */
export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { appLifecycle } = useServices();
  const { user, origin } = useSession();
  const isPasswordSignIn = origin !== 'stored';
  const setting = useAppLockSetting(user.id, isPasswordSignIn);
  const { isVerified, isAppActive, requestVerification } =
    useOwnerVerification(isPasswordSignIn);
  const isEnabled = setting.isEnabled === true;

  useEffect(() => {
    appLifecycle.setSnapshotHidden(isEnabled);
    return () => appLifecycle.setSnapshotHidden(false);
  }, [appLifecycle, isEnabled]);

  function getStatus(): AppLockStatus {
    if (setting.isEnabled === undefined) {
      return 'loading';
    }
    if (isEnabled && !isVerified) {
      return 'locked';
    }
    return isEnabled && !isAppActive ? 'covered' : 'open';
  }

  const control: AppLockControl = {
    status: getStatus(),
    isEnabled,
    async unlockApp() {
      // A transient keystore error also locks the app, so read it again.
      const isStillEnabled = await setting.reloadSetting();
      return isStillEnabled ? requestVerification() : 'verified';
    },
    async enableLock() {
      const result = await requestVerification();
      if (result === 'verified') {
        await setting.saveSetting(true);
      }
      return result;
    },
    disableLock: () => setting.saveSetting(false),
  };

  return <AppLockContext value={control}>{children}</AppLockContext>;
}
