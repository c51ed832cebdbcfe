import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceAuthentication } from '../services/device';

const SERVICE = 'appLock';
const ANDROID_11_API_LEVEL = 30;

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable,
  async authenticateOwner(promptTitle) {
    try {
      // Without a passcode, Android can store the item unprotected.
      return (await isAvailable()) && (await accessProtectedItem(promptTitle));
    } catch {
      // The library rejects for a cancelled prompt as for a failed one.
      return false;
    }
  },
};

async function isAvailable(): Promise<boolean> {
  return canPromptForPasscode()
    ? isPasscodeAuthAvailable()
    : (await getSupportedBiometryType()) !== null;
}

/** Before Android 11, a keystore prompt reliably supports only biometrics. */
function canPromptForPasscode(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= ANDROID_11_API_LEVEL;
}

/**
 * Shows one prompt: iOS prompts for the read, and Android for the write, which
 * unlocks the key for five seconds.
 */
async function accessProtectedItem(promptTitle: string): Promise<boolean> {
  const options = {
    service: SERVICE,
    authenticationPrompt: { title: promptTitle },
    accessControl: canPromptForPasscode()
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
  };
  // A change of the screen lock can invalidate the previous item's key.
  await resetGenericPassword({ service: SERVICE });
  await setGenericPassword(SERVICE, SERVICE, {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  return (await getGenericPassword(options)) !== false;
}
