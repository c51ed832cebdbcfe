import type { paths } from '../src/services/accounts/apiTypes.generated';
import type { Schemas } from '../src/services/accounts/schemas';
import { ApiError } from './fakeAccountsServerErrors';
import {
  type Account,
  type AccountStore,
  normalizeEmail,
} from './fakeAccountsServerStore';

export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

export interface ReceivedRequest {
  route: Route;
  /** The bearer token, or an empty string without one. */
  token: string;
  body: string;
}

export interface ApiResponse {
  status: number;
  headers?: Record<string, number>;
  body?: Schemas['User' | 'SessionResponse' | 'ErrorResponse'];
}

type RouteHandler = (
  store: AccountStore,
  request: ReceivedRequest,
) => ApiResponse;

/** Unlike the real routes, these have no validation and no rate limits. */
export const routeHandlers: Partial<Record<Route, RouteHandler>> = {
  'POST /auth/signup': (store, { body }) => ({
    status: 201,
    body: store.createUser(JSON.parse(body)),
  }),

  'POST /auth/login': (store, { body }) => {
    const { email, password }: Schemas['LoginRequest'] = JSON.parse(body);
    const account = store.findAccountByEmail(email);
    if (account?.password !== password) {
      throw new ApiError('invalid_credentials');
    }
    return { status: 200, body: store.createSession(account) };
  },

  'POST /auth/logout': (store, { token }) => {
    requireAccount(store, token).tokens.delete(token);
    return { status: 204 };
  },

  'POST /auth/reset': () => ({ status: 202 }),

  'GET /account': (store, { token }) => ({
    status: 200,
    body: requireAccount(store, token).user,
  }),

  'PUT /account/email': (store, { token, body }) => {
    const { email, password }: Schemas['ChangeEmailRequest'] = JSON.parse(body);
    const account = requirePassword(requireAccount(store, token), password);
    if ((store.findAccountByEmail(email) ?? account) !== account) {
      throw new ApiError('email_taken');
    }
    account.user = { ...account.user, email: normalizeEmail(email) };
    return { status: 200, body: account.user };
  },

  'PUT /account/password': (store, { token, body }) => {
    const change: Schemas['ChangePasswordRequest'] = JSON.parse(body);
    const account = requireAccount(store, token);
    requirePassword(account, change.currentPassword);
    account.password = change.newPassword;
    store.revokeSessions(account.user.id, 'password_changed', token);
    return { status: 204 };
  },

  'PUT /account/plan': (store, { token, body }) => {
    const entitlement: Schemas['UpdatePlanRequest'] = JSON.parse(body);
    const account = requireAccount(store, token);
    const { id, plan, proExpiresAt } = account.user;
    account.user = { ...account.user, ...entitlement };
    if (
      plan !== entitlement.plan ||
      proExpiresAt !== entitlement.proExpiresAt
    ) {
      store.emitPlanChanged(id, token);
    }
    return { status: 200, body: account.user };
  },

  'DELETE /account': (store, { token, body }) => {
    const { password }: Schemas['DeleteAccountRequest'] = JSON.parse(body);
    const account = requirePassword(requireAccount(store, token), password);
    store.deleteAccount(account);
    return { status: 204 };
  },

  'POST /feedback': (store, { token }) => {
    requireAccount(store, token);
    return { status: 202 };
  },
};

function requireAccount(store: AccountStore, token: string): Account {
  const account = store.findAccountByToken(token);
  if (!account) {
    throw new ApiError('unauthorized');
  }
  return account;
}

function requirePassword(account: Account, password: string): Account {
  if (account.password !== password) {
    throw new ApiError('wrong_password');
  }
  return account;
}
