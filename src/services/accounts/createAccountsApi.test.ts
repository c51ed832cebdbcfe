import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { startFakeAccountsServer } from '../../../dev/fakeAccountsServer';
import { registerCleanup } from '../../../dev/testing/cleanup';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createAccountsApi } from './createAccountsApi';

async function createClient(options = {}) {
  const server = await startFakeAccountsServer();
  registerCleanup(server.stop);
  const api = createAccountsApi(server.baseUrl, options);
  const onUnauthorized = jest.fn();
  api.onUnauthorized(onUnauthorized);
  return { server, api, onUnauthorized, ...server.createUser(TEST_LOGIN) };
}

async function startHtmlServer(status) {
  const server = createServer((_, response) =>
    response.writeHead(status, { Connection: 'close' }).end('<h1>Proxy</h1>'),
  );
  registerCleanup(() => server.close());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

test('sends the session token as a bearer header', async () => {
  const { api, token, user } = await createClient();

  api.setSessionToken(token);

  await expect(api.getAccount()).resolves.toEqual(user);
});

test('sends an attachment as the part that createFilePart returns', async () => {
  const { api, server, token } = await createClient({
    createFilePart: async ({ name, type }) =>
      new File(['JPEG bytes'], name, { type }),
  });
  api.setSessionToken(token);

  await api.sendFeedback('Hello', {
    uri: 'file:///cache/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });

  expect(server.requests[0].body).toContain(
    'name="attachment"; filename="a.jpg"\r\nContent-Type: image/jpeg\r\n\r\nJPEG bytes',
  );
});

describe('a failure', () => {
  test.each(['email_taken', 'service_unavailable', 'network_error'])(
    'has the code %s',
    async code => {
      const { api, server } = await createClient();
      server.setFailure(code);

      await expect(api.signUp(TEST_LOGIN)).rejects.toMatchObject({ code });
    },
  );

  test('has the code timeout if no response arrives', async () => {
    const { api, server } = await createClient({ timeoutMs: 1 });
    server.delayResponses();

    await expect(api.logIn(TEST_LOGIN)).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test.each([200, 502])(
    'has the code unexpected_response for HTML with status %i',
    async status => {
      const api = createAccountsApi(await startHtmlServer(status));

      await expect(api.deleteAccount(TEST_LOGIN)).rejects.toMatchObject({
        code: 'unexpected_response',
      });
    },
  );

  test('includes Retry-After', async () => {
    const { api, server } = await createClient();
    server.setFailure('rate_limited');

    await expect(api.logIn(TEST_LOGIN)).rejects.toMatchObject({
      details: { retryAfterSeconds: 300 },
    });
  });

  test('does not contain the password', async () => {
    const { api } = await createClient();

    const error = await api.signUp(TEST_LOGIN).catch(reason => reason);

    expect(error.code).toBe('email_taken');
    expect(inspect(error, { depth: null })).not.toContain(TEST_LOGIN.password);
  });
});

describe('onUnauthorized', () => {
  test('fires on a 401 for the current token', async () => {
    const { api, onUnauthorized } = await createClient();
    api.setSessionToken('expired');

    await expect(api.getAccount()).rejects.toThrow('unauthorized');

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('ignores a 401 for a replaced token', async () => {
    const { api, onUnauthorized, token } = await createClient();
    api.setSessionToken('expired');

    const request = api.getAccount();
    api.setSessionToken(token);

    await expect(request).rejects.toThrow('unauthorized');
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('ignores the 401 of a refused login', async () => {
    const { api, onUnauthorized } = await createClient();

    const request = api.logIn({ ...TEST_LOGIN, password: 'incorrect' });

    await expect(request).rejects.toThrow('invalid_credentials');
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
