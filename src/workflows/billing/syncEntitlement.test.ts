import { createTestScope } from '../../../dev/testing/testScope';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { getEntitlement } from '../../db/entitlement/entitlement';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { createStore } from '../../store/store';
import { purchasePro } from './activatePro';
import { checkEntitlement, reportEntitlement } from './syncEntitlement';

describe('checkEntitlement', () => {
  test('caches the end of a subscription', async () => {
    const scope = await createTestScope({ isPro: true });
    await scope.services.billing.setEntitlement(FREE_ENTITLEMENT);

    expect(await checkEntitlement(scope)).toBe(true);
    expect(await getEntitlement(scope.database)).toEqual(FREE_ENTITLEMENT);
  });

  test('keeps the cache if the store fails', async () => {
    const scope = await createTestScope({ isPro: true });
    scope.setSwitches({ entitlementCheck: 'fail' });

    expect(await checkEntitlement(scope)).toBe(false);
    expect(await getEntitlement(scope.database)).toMatchObject({ plan: 'pro' });
  });

  test('keeps a purchase that completes during the check', async () => {
    const scope = await createTestScope();
    scope.services.billing.currentEntitlement = async () => {
      await purchasePro(scope, 'monthly');
      return { plan: 'pro', proExpiresAt: '2026-01-01T00:00:00.000Z' };
    };

    await checkEntitlement(scope);

    expect(await getEntitlement(scope.database)).toEqual({
      plan: 'pro',
      proExpiresAt: '2027-04-24T09:41:00.000Z',
    });
  });
});

describe('reportEntitlement', () => {
  async function createUnreportedScope() {
    const scope = await createTestScope({ isPro: true });
    const { token } = scope.accountsServer.createUser(TEST_LOGIN);
    scope.services.accountsApi.setSessionToken(token);
    const account = scope.accountsServer.findAccountByToken(token);
    return { ...scope, store: createStore(), account };
  }

  test('sends the plan and its expiry', async () => {
    const scope = await createUnreportedScope();

    await reportEntitlement(scope);

    expect(scope.account.user).toMatchObject({
      plan: 'pro',
      proExpiresAt: '2028-03-24T09:41:00.000Z',
    });
  });

  test('sends one request for concurrent calls', async () => {
    const scope = await createUnreportedScope();

    await Promise.all([reportEntitlement(scope), reportEntitlement(scope)]);

    expect(scope.accountsServer.requests).toHaveLength(1);
  });

  test('sends the change again after a failed request', async () => {
    const scope = await createUnreportedScope();
    scope.accountsServer.setFailure('service_unavailable');
    await reportEntitlement(scope);
    scope.accountsServer.setFailure(null);

    await reportEntitlement(scope);

    expect(scope.account.user.plan).toBe('pro');
  });

  test('does not overwrite a later report from another phone', async () => {
    const scope = await createUnreportedScope();
    await reportEntitlement(scope);
    Object.assign(scope.account.user, FREE_ENTITLEMENT);

    await checkEntitlement(scope);
    await reportEntitlement(scope);

    expect(scope.account.user.plan).toBe('free');
  });
});
