/** An in-memory react-native-keychain with the library's own enums. */
import type { GetOptions, SetOptions } from 'react-native-keychain';

export const keychainItems = new Map<
  string | undefined,
  SetOptions & { password: string }
>();

/** The system prompt. It rejects unless the user authenticates. */
export const showPrompt = jest.fn();

export const keychainMock = {
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  isPasscodeAuthAvailable: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  getAllGenericPasswordServices: async () => [...keychainItems.keys()],
  getGenericPassword: jest.fn(async (options: GetOptions) => {
    const item = keychainItems.get(options.service);
    if (item?.accessControl) {
      await showPrompt(options.authenticationPrompt?.title);
    }
    return item ?? false;
  }),
  async setGenericPassword(
    _username: string,
    password: string,
    options: SetOptions,
  ) {
    keychainItems.set(options.service, { ...options, password });
  },
  async resetGenericPassword({ service }: GetOptions) {
    keychainItems.delete(service);
  },
};
