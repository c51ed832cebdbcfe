import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/Services';

/** `unavailable`: the phone has neither biometrics nor a passcode. */
export type VerificationResult = 'verified' | 'unverified' | 'unavailable';

/** A keystore error counts as enabled, so that it cannot open the journal. */
export async function isAppLockEnabled(
  { secureStorage, crashReporter }: Services,
  userId: string,
): Promise<boolean> {
  try {
    return (await secureStorage.getItem(getStorageKey(userId))) !== null;
  } catch (error) {
    crashReporter.reportError(error);
    return true;
  }
}

export async function enableAppLock(
  { secureStorage, notifications, crashReporter }: Services,
  userId: string,
): Promise<void> {
  await secureStorage.setItem(getStorageKey(userId), 'enabled');
  // A summary that was already delivered still shows its figures.
  await notifications.clearNotifications().catch(crashReporter.reportError);
}

export function disableAppLock(
  { secureStorage }: Services,
  userId: string,
): Promise<void> {
  return secureStorage.removeItem(getStorageKey(userId));
}

/**
 * Disables the lock if the phone has no means to open it, and returns whether
 * it did. Call it only right after a password sign-in. Never rejects.
 */
export async function disableUnusableAppLock(
  services: Services,
  userId: string,
): Promise<boolean> {
  if (await canVerifyOwner(services)) {
    return false;
  }
  await disableAppLock(services, userId).catch(
    services.crashReporter.reportError,
  );
  return true;
}

/** Shows the phone's biometric or passcode prompt. Never rejects. */
export async function verifyOwner(
  services: Services,
): Promise<VerificationResult> {
  if (!(await canVerifyOwner(services))) {
    return 'unavailable';
  }
  const isVerified = await services.deviceAuthentication
    .authenticateOwner(i18n.t('lock.prompt'))
    .catch(services.crashReporter.reportError);
  return isVerified ? 'verified' : 'unverified';
}

export async function canVerifyOwner({
  deviceAuthentication,
  crashReporter,
}: Services): Promise<boolean> {
  const isAvailable = await deviceAuthentication
    .isAvailable()
    .catch(crashReporter.reportError);
  return isAvailable === true;
}

function getStorageKey(userId: string): string {
  return `appLock-${userId}`;
}
