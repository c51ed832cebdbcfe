import { Platform } from 'react-native';
import {
  keychainItems,
  keychainMock,
  showPrompt,
} from '../../dev/testing/native/keychainMock';
import { deviceAuthentication } from './deviceAuthentication';

jest.mock(
  'react-native-keychain',
  () => require('../../dev/testing/native/keychainMock').keychainMock,
);

const { authenticateOwner, isAvailable } = deviceAuthentication;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  keychainItems.clear();
  showPrompt.mockReset();
  keychainMock.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychainMock.getSupportedBiometryType.mockResolvedValue(null);
});

test('authenticateOwner returns true after one accepted prompt', async () => {
  expect(await authenticateOwner('Unlock')).toBe(true);
  expect(showPrompt.mock.calls).toEqual([['Unlock']]);
});

test('authenticateOwner returns false for a cancelled prompt', async () => {
  showPrompt.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

  expect(await authenticateOwner('Unlock')).toBe(false);
});

test('authenticateOwner returns false on a phone without a passcode', async () => {
  keychainMock.isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await authenticateOwner('Unlock')).toBe(false);
});

test('authenticateOwner leaves the session item unchanged', async () => {
  keychainItems.set('session', { password: 'token' });

  await authenticateOwner('Unlock');

  expect(keychainItems.get('session')).toEqual({ password: 'token' });
});

test.each([
  [29, false],
  [30, true],
])(
  'with only a passcode on API level %i, isAvailable is %s',
  async (apiLevel, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(await isAvailable()).toBe(expected);
  },
);
