import { randomUUID } from 'node:crypto';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { ServerEvents } from '../src/services/accounts/AccountEvents';
import type { Session, User } from '../src/services/accounts/AccountsApi';
import type { Schemas } from '../src/services/accounts/schemas';
import { ApiError } from './fakeAccountsServerErrors';

export interface Account {
  user: User;
  password: string;
  tokens: Set<string>;
}

export interface AccountStore {
  /** Creates a user with one session, as `POST /auth/signup` does. */
  createUser(credentials: Schemas['SignupRequest']): Session;
  createSession(account: Account): Session;
  findAccountByEmail(email: string): Account | undefined;
  findAccountByToken(token: string): Account | undefined;
  deleteAccount(account: Account): void;
  /** Sends `session_revoked` to each session except `keptToken`. */
  revokeSessions(
    userId: string,
    reason: Schemas['RevocationReason'],
    keptToken?: string,
  ): void;
  /** Sends `plan_changed` to each session except `senderToken`. */
  emitPlanChanged(userId: string, senderToken?: string): void;
  countSockets(): number;
}

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createAccountStore(
  socketServer: Server<DefaultEventsMap, ServerEvents>,
): AccountStore {
  const accounts = new Map<string, Account>();

  function listOtherTokens(userId: string, excludedToken?: string): string[] {
    const tokens = [...(accounts.get(userId)?.tokens ?? [])];
    return tokens.filter(token => token !== excludedToken);
  }

  const store: AccountStore = {
    createUser({ email, password }) {
      if (store.findAccountByEmail(email)) {
        throw new ApiError('email_taken');
      }
      const user: User = {
        id: randomUUID(),
        email: normalizeEmail(email),
        createdAt: new Date().toISOString(),
        plan: 'free',
        proExpiresAt: null,
      };
      const account = { user, password, tokens: new Set<string>() };
      accounts.set(user.id, account);
      return store.createSession(account);
    },
    createSession({ user, tokens }) {
      const token = randomUUID();
      tokens.add(token);
      return { token, user };
    },
    findAccountByEmail: email =>
      [...accounts.values()].find(
        ({ user }) => user.email === normalizeEmail(email),
      ),
    findAccountByToken: token =>
      [...accounts.values()].find(({ tokens }) => tokens.has(token)),
    deleteAccount({ user }) {
      store.revokeSessions(user.id, 'account_deleted');
      accounts.delete(user.id);
    },
    revokeSessions(userId, reason, keptToken) {
      for (const token of listOtherTokens(userId, keptToken)) {
        accounts.get(userId)?.tokens.delete(token);
        socketServer.to(token).emit('session_revoked', { reason });
        socketServer.in(token).disconnectSockets();
      }
    },
    emitPlanChanged(userId, senderToken) {
      for (const token of listOtherTokens(userId, senderToken)) {
        socketServer.to(token).emit('plan_changed');
      }
    },
    countSockets: () => socketServer.sockets.sockets.size,
  };

  socketServer.use((socket, next) => {
    const account = store.findAccountByToken(socket.handshake.auth.token);
    next(account ? undefined : new Error('unauthorized'));
  });
  socketServer.on('connection', socket =>
    socket.join(socket.handshake.auth.token),
  );

  return store;
}
