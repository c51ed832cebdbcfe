import { contentByPath, fsMock } from '../../dev/testing/native/fsMock';
import {
  keychainItems,
  keychainMock,
} from '../../dev/testing/native/keychainMock';
import { secureStorage } from './secureStorage';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsMock').fsMock,
);
jest.mock(
  'react-native-keychain',
  () => require('../../dev/testing/native/keychainMock').keychainMock,
);

const { getItem, setItem, removeItem } = secureStorage;

beforeEach(async () => {
  contentByPath.clear();
  keychainItems.clear();
  await setItem('session', 'token');
});

test('stores one value for each key', async () => {
  await setItem('appearance', 'dark');

  expect([await getItem('session'), await getItem('appearance')]).toEqual([
    'token',
    'dark',
  ]);
});

test('getItem returns null for a removed item', async () => {
  await removeItem('session');

  expect(await getItem('session')).toBeNull();
});

test('stores items for this device only', () => {
  expect(keychainItems.get('session')?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('discards the items of a previous install', async () => {
  contentByPath.clear();

  expect(await getItem('session')).toBeNull();
});

test('excludes the install marker from backups', () => {
  expect(fsMock.mkdir).toHaveBeenLastCalledWith('/Documents/install-marker', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('keeps the item after a read error', async () => {
  keychainMock.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(getItem('session')).rejects.toThrow('locked');
  expect(await getItem('session')).toBe('token');
});
