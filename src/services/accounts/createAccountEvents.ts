import { io, type Socket } from 'socket.io-client';
import { createEmitter } from '../emitter';
import type {
  AccountEvents,
  RevocationReason,
  ServerEvents,
} from './AccountEvents';

const MAX_RECONNECTION_DELAY_MS = 60_000;

export function createAccountEvents(baseUrl: string): AccountEvents {
  const unauthorizedEmitter = createEmitter<RevocationReason>();
  const planEmitter = createEmitter();
  const socket: Socket<ServerEvents> = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    transports: ['websocket'],
  });

  socket.on('plan_changed', () => planEmitter.emit());
  socket.on('session_revoked', event => unauthorizedEmitter.emit(event.reason));
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') {
      unauthorizedEmitter.emit('unauthorized');
    }
  });

  return {
    setSessionToken(token) {
      socket.auth = { token };
    },
    connect() {
      socket.connect();
    },
    disconnect() {
      socket.disconnect();
    },
    onUnauthorized: unauthorizedEmitter.subscribe,
    onPlanChanged: planEmitter.subscribe,
  };
}
