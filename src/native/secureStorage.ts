import { mkdir } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/storage';
import { files } from './files';

const INSTALL_MARKER_PATH = `${files.documentDirectory}/install-marker`;

const keychainMutex = new Mutex();

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await accessKeychain(() =>
      getGenericPassword({ service: key }),
    );
    return item ? item.password : null;
  },
  async setItem(key, value) {
    await accessKeychain(() =>
      setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
  },
  async removeItem(key) {
    await accessKeychain(() => resetGenericPassword({ service: key }));
  },
};

function accessKeychain<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  return keychainMutex.runExclusive(async () => {
    await deleteItemsOfPreviousInstall();
    return operation();
  });
}

/** On iOS, keychain items survive an uninstall, whereas files do not. */
async function deleteItemsOfPreviousInstall(): Promise<void> {
  if (await files.hasFile(INSTALL_MARKER_PATH)) {
    return;
  }
  const services = await getAllGenericPasswordServices({ skipUIAuth: true });
  for (const service of services) {
    await resetGenericPassword({ service });
  }
  // The marker is a directory because only `mkdir` takes this option.
  await mkdir(INSTALL_MARKER_PATH, { NSURLIsExcludedFromBackupKey: true });
}
