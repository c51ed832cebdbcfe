import { useEffect, useState } from 'react';
import {
  type ClockReading,
  hasLockTimeoutExpired,
} from '../../domain/lock/lockTimeout';
import type { LifecycleState } from '../../services/device';
import { useServices } from '../../services/ServicesContext';
import {
  type VerificationResult,
  verifyOwner,
} from '../../workflows/lock/appLock';

interface OwnerVerification {
  /** True from a successful prompt until the lock timeout expires. */
  isVerified: boolean;
  /** Changes in one render with `isVerified`, so no frame shows the journal. */
  isAppActive: boolean;
  requestVerification(): Promise<VerificationResult>;
}

export function useOwnerVerification(
  isInitiallyVerified: boolean,
): OwnerVerification {
  const services = useServices();
  const { appLifecycle, clock } = services;
  const [isVerified, setIsVerified] = useState(isInitiallyVerified);
  const [isAppActive, setIsAppActive] = useState(false);

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;

    function handleLifecycleState(state: LifecycleState): void {
      const now: ClockReading = {
        wallClockMs: clock.getNow().getTime(),
        monotonicMs: clock.getMonotonicMs(),
      };
      if (state === 'background') {
        backgroundStart ??= now;
      } else if (state === 'active' && backgroundStart) {
        if (hasLockTimeoutExpired(backgroundStart, now)) {
          setIsVerified(false);
        }
        backgroundStart = null;
      }
      setIsAppActive(state === 'active');
    }

    handleLifecycleState(appLifecycle.getState());
    return appLifecycle.onChange(handleLifecycleState);
  }, [appLifecycle, clock]);

  async function requestVerification(): Promise<VerificationResult> {
    const result = await verifyOwner(services);
    if (result === 'verified') {
      setIsVerified(true);
    }
    return result;
  }

  return { isVerified, isAppActive, requestVerification };
}
