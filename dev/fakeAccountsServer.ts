import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { Server as SocketServer } from 'socket.io';
import type { Schemas } from '../src/services/accounts/schemas';
import { getLoopbackUrl, LOOPBACK_HOST } from './addresses';
import { ApiError } from './fakeAccountsServerErrors';
import {
  type ApiResponse,
  type ReceivedRequest,
  type Route,
  routeHandlers,
} from './fakeAccountsServerRoutes';
import {
  type AccountStore,
  createAccountStore,
} from './fakeAccountsServerStore';

/** `network_error` closes the connection without a response. */
type Failure = Schemas['ErrorCode'] | 'network_error';

export interface FakeAccountsServer extends AccountStore {
  baseUrl: string;
  /** Every HTTP request so far, oldest first. */
  requests: ReceivedRequest[];
  /** Makes every later HTTP request fail, until it is set to null. */
  setFailure(failure: Failure | null): void;
  /**
   * Later requests take effect, but their responses wait until the returned
   * function is called.
   */
  delayResponses(): () => void;
  stop(): Promise<void>;
}

/** Starts an in-memory accounts server on a free loopback port. */
export async function startFakeAccountsServer(): Promise<FakeAccountsServer> {
  const httpServer = createServer((message, response) => {
    respondToRequest(message, response).catch(() => response.destroy());
  });
  const socketServer = new SocketServer(httpServer, {
    serveClient: false,
    transports: ['websocket'],
  });
  const store = createAccountStore(socketServer);
  const requests: ReceivedRequest[] = [];
  let currentFailure: Failure | null = null;
  let responseDelay = Promise.resolve();

  async function respondToRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const request = await readRequest(message);
    requests.push(request);
    if (currentFailure === 'network_error') {
      response.destroy();
      return;
    }
    const { status, headers, body } = currentFailure
      ? new ApiError(currentFailure)
      : handleRequest(store, request);
    await responseDelay;
    response.writeHead(status, {
      'Content-Type': 'application/json',
      ...headers,
    });
    response.end(JSON.stringify(body));
  }

  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = httpServer.address() as AddressInfo;

  return {
    ...store,
    baseUrl: getLoopbackUrl(port),
    requests,
    setFailure(failure) {
      currentFailure = failure;
    },
    delayResponses() {
      let endDelay: () => void;
      responseDelay = new Promise(resolve => {
        endDelay = resolve;
      });
      return () => endDelay();
    },
    async stop() {
      const closing = socketServer.close();
      httpServer.closeAllConnections();
      await closing;
    },
  };
}

async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  return {
    route: `${message.method} ${message.url}` as Route,
    token: message.headers.authorization?.replace('Bearer ', '') ?? '',
    body: (await buffer(message)).toString(),
  };
}

function handleRequest(
  store: AccountStore,
  request: ReceivedRequest,
): ApiResponse {
  try {
    const handler = routeHandlers[request.route];
    return handler ? handler(store, request) : new ApiError('not_found');
  } catch (error) {
    return error instanceof ApiError ? error : new ApiError('internal_error');
  }
}
