import {
  buildEntries,
  TEST_NOW,
  TEST_TODAY,
} from '../../../dev/sampleData/factories';
import {
  createTestScope,
  type TestScope,
} from '../../../dev/testing/testScope';
import { MAX_AMOUNT_MINOR } from '../../domain/entry';
import type { PeriodRequest } from '../../domain/figures/displayedPeriod';
import { refreshOverview } from './refreshOverview';

const REQUEST: PeriodRequest = {
  selectedPeriod: null,
  calendar: { today: TEST_TODAY, weekStartsOn: 1 },
};

function listStoredRows({ database }: TestScope) {
  return database.selectFrom('period_totals').selectAll().execute();
}

describe('a successful aggregate', () => {
  it('stores the totals of the period', async () => {
    const scope = await createTestScope({
      entries: [{ amountMinor: 10_000 }, { type: 'out', amountMinor: 3050 }],
    });

    await refreshOverview(scope, REQUEST);

    expect(await listStoredRows(scope)).toEqual([
      {
        period_key: '2027-03-01/2027-03-31',
        in_minor: '10000',
        out_minor: '3050',
        profit_minor: '6950',
        computed_at: new Date(TEST_NOW).toISOString(),
        stale: 0,
      },
    ]);
  });

  it('is exact beyond 2^53 minor units', async () => {
    const entries = buildEntries(100_000, () => ({
      amountMinor: MAX_AMOUNT_MINOR,
    }));
    const scope = await createTestScope({
      entries: [...entries, { amountMinor: 1 }],
    });

    const { figures } = await refreshOverview(scope, REQUEST);

    expect(figures?.inMinor).toBe(9_999_999_999_900_001n);
  });

  it('counts a future entry in the totals but not in the comparison', async () => {
    const scope = await createTestScope({
      entries: [
        { date: '2027-02-01' },
        { date: TEST_TODAY },
        { date: '2027-03-30' },
      ],
    });

    const { figures } = await refreshOverview(scope, REQUEST);

    expect(figures).toMatchObject({
      inMinor: 2000n,
      comparison: { currentTotals: { inMinor: 1000n } },
    });
  });

  it('stays current when only the cache write fails', async () => {
    const scope = await createTestScope({ entries: [{ amountMinor: 500 }] });
    scope.setSwitches({ databaseWrite: 'fail' });

    const overview = await refreshOverview(scope, REQUEST);

    expect(overview).toMatchObject({
      status: 'current',
      figures: { inMinor: 500n },
    });
  });

  it('reports a failed cache write', async () => {
    const scope = await createTestScope({ entries: [{}] });
    scope.setSwitches({ databaseWrite: 'fail' });

    await refreshOverview(scope, REQUEST);

    expect(scope.services.crashReporter.reportedErrors).toHaveLength(1);
  });
});

describe('a failed aggregate', () => {
  async function createFailingScope() {
    const scope = await createTestScope({ entries: [{ amountMinor: 500 }] });
    await refreshOverview(scope, REQUEST);
    scope.setSwitches({
      databaseAggregate: 'fail',
      now: `${TEST_TODAY}T15:00`,
    });
    return scope;
  }

  it('returns the stored totals with their computation time', async () => {
    const scope = await createFailingScope();

    expect(await refreshOverview(scope, REQUEST)).toMatchObject({
      status: 'stale',
      figures: { inMinor: 500n, computedAt: new Date(TEST_NOW) },
    });
  });

  it('marks the stored row stale', async () => {
    const scope = await createFailingScope();

    await refreshOverview(scope, REQUEST);

    expect(await listStoredRows(scope)).toMatchObject([{ stale: 1 }]);
  });

  it('is reported', async () => {
    const scope = await createFailingScope();

    await refreshOverview(scope, REQUEST);

    expect(scope.services.crashReporter.reportedErrors).toHaveLength(1);
  });

  it('returns no figures for a period without a stored row', async () => {
    const scope = await createFailingScope();

    const overview = await refreshOverview(scope, {
      ...REQUEST,
      selectedPeriod: { kind: 'today' },
    });

    expect(overview).toMatchObject({ status: 'stale', figures: null });
  });

  it('returns no figures when the cache is unreadable too', async () => {
    const scope = await createFailingScope();
    scope.setSwitches({ databaseRead: 'fail', databaseWrite: 'fail' });

    expect(await refreshOverview(scope, REQUEST)).toMatchObject({
      status: 'stale',
      figures: null,
    });
  });

  it('has its stale mark cleared by the next success', async () => {
    const scope = await createFailingScope();
    await refreshOverview(scope, REQUEST);
    scope.setSwitches({ databaseAggregate: 'succeed' });

    await refreshOverview(scope, REQUEST);

    expect(await listStoredRows(scope)).toMatchObject([{ stale: 0 }]);
  });
});
