import { createTestScope } from '../../../dev/testing/testScope';
import { getEntitlement } from '../../db/entitlement/entitlement';
import { purchasePro, restorePro } from './activatePro';

test.each([
  [{}, 'activated', 'pro'],
  [{ purchase: 'cancel' }, 'cancelled', 'free'],
  [{ purchase: 'fail' }, 'purchaseFailed', 'free'],
  [{ isOnline: false }, 'offline', 'free'],
  [{ databaseWrite: 'fail' }, 'saveFailed', 'free'],
])(
  'purchasePro with switches %j returns %s and leaves plan %s',
  async (switches, expectedResult, expectedPlan) => {
    const scope = await createTestScope();
    scope.setSwitches(switches);

    expect(await purchasePro(scope, 'yearly')).toBe(expectedResult);
    expect((await getEntitlement(scope.database)).plan).toBe(expectedPlan);
  },
);

test.each([
  [{ hasRestorablePurchase: true }, 'activated', 'pro'],
  [{}, 'nothingToRestore', 'free'],
  [{ purchaseRestore: 'fail' }, 'restoreFailed', 'free'],
  [{ hasRestorablePurchase: true, isOnline: false }, 'offline', 'free'],
])(
  'restorePro with switches %j returns %s and leaves plan %s',
  async (switches, expectedResult, expectedPlan) => {
    const scope = await createTestScope({ switches });

    expect(await restorePro(scope)).toBe(expectedResult);
    expect((await getEntitlement(scope.database)).plan).toBe(expectedPlan);
  },
);
