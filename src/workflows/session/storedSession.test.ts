import { createFakeSecureStorage } from '../../../dev/standIns/secureStorage';
import { createSwitchStore } from '../../../dev/standIns/switches';
import {
  readStoredSession,
  removeStoredSession,
  updateStoredUser,
  writeStoredSession,
} from './storedSession';

const SESSION = { token: 'token', user: { id: '1', email: 'old@example.com' } };
const UPDATED_USER = { id: '1', email: 'new@example.com' };

async function createStorageWithSession() {
  const storage = createFakeSecureStorage(createSwitchStore(), new Map());
  await writeStoredSession(storage, SESSION);
  return storage;
}

test('updateStoredUser keeps the token', async () => {
  const storage = await createStorageWithSession();

  await updateStoredUser(storage, UPDATED_USER);

  expect(await readStoredSession(storage)).toEqual({
    token: 'token',
    user: UPDATED_USER,
  });
});

test('updateStoredUser ignores another user', async () => {
  const storage = await createStorageWithSession();

  await updateStoredUser(storage, { ...UPDATED_USER, id: '2' });

  expect(await readStoredSession(storage)).toEqual(SESSION);
});

test('updateStoredUser does not undo a concurrent removal', async () => {
  const storage = await createStorageWithSession();

  await Promise.all([
    updateStoredUser(storage, UPDATED_USER),
    removeStoredSession(storage),
  ]);

  expect(await readStoredSession(storage)).toBeNull();
});
