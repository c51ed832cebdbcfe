import type { SecureStorage } from '../../src/services/storage';
import type { SwitchStore } from './switches';

/** The part of `Map` that the keystore stand-in needs. */
export interface ItemStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}

export function createFakeSecureStorage(
  switches: SwitchStore,
  items: ItemStore,
): SecureStorage {
  return {
    async getItem(key) {
      await switches.simulateOperation('secureStorage');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      await switches.simulateOperation('secureStorage');
      items.set(key, value);
    },
    async removeItem(key) {
      await switches.simulateOperation('secureStorage');
      items.delete(key);
    },
  };
}
