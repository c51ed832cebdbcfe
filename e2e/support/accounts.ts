import { randomUUID } from 'node:crypto';
import { type APIRequestContext, expect } from '@playwright/test';
import type { Credentials } from '../../src/domain/account/fieldRules';
import type { Session } from '../../src/services/accounts/AccountsApi';
import { API_URL } from './environment';

/** Returns credentials that no account has yet. */
export function buildCredentials(): Credentials {
  return {
    email: `owner-${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct-horse-battery',
  };
}

export async function requestSession(
  request: APIRequestContext,
  route: '/auth/signup' | '/auth/login',
  credentials: Credentials,
): Promise<Session> {
  const response = await request.post(API_URL + route, { data: credentials });
  await expect(response).toBeOK();
  return response.json();
}
