import { setImmediate } from 'node:timers/promises';
import { startFakeAccountsServer } from '../../../dev/fakeAccountsServer';
import { registerCleanup } from '../../../dev/testing/cleanup';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createAccountEvents } from './createAccountEvents';

async function createConnectedClient() {
  const server = await startFakeAccountsServer();
  const events = createAccountEvents(server.baseUrl);
  registerCleanup(server.stop);
  registerCleanup(events.disconnect);
  const { token, user } = server.createUser(TEST_LOGIN);
  events.setSessionToken(token);
  events.connect();
  while (server.countSockets() === 0) {
    await setImmediate();
  }
  return { server, events, user };
}

function waitForEvent(subscribe) {
  return new Promise(resolve => subscribe(resolve));
}

test('reports session_revoked with its reason', async () => {
  const { server, events, user } = await createConnectedClient();
  const revocation = waitForEvent(events.onUnauthorized);

  server.revokeSessions(user.id, 'password_reset');

  await expect(revocation).resolves.toBe('password_reset');
});

test('reports plan_changed', async () => {
  const { server, events, user } = await createConnectedClient();
  const planChange = waitForEvent(events.onPlanChanged);

  server.emitPlanChanged(user.id);

  await expect(planChange).resolves.toBeUndefined();
});

test('reports a token that is refused on reconnection', async () => {
  const { events } = await createConnectedClient();
  const refusal = waitForEvent(events.onUnauthorized);

  events.disconnect();
  events.setSessionToken('expired');
  events.connect();

  await expect(refusal).resolves.toBe('unauthorized');
});
