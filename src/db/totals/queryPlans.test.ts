import { getQueryPlan } from '../../../dev/testing/queryPlan';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { listDailyTotals } from './dailyTotals';
import { getEntryPresence } from './entryPresence';
import { findRisingCost, listTitleGroups } from './titleGroups';

const FEBRUARY = { start: '2027-02-01', end: '2027-02-28' };
const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const YEAR = { start: '2027-01-01', end: '2027-12-31' };
const RANGE_SEARCH =
  'SEARCH entry USING COVERING INDEX entry_totals_index (date>? AND date<?)';

/** Plans `operation` on a journal whose entries span `YEAR`. */
async function getPlan(operation: Parameters<typeof getQueryPlan>[1]) {
  const entries = [{ date: YEAR.start }, { date: YEAR.end }];
  return getQueryPlan(await createTestDatabase({ entries }), operation);
}

it('reads daily totals from a covering index without a sort', async () => {
  const plan = await getPlan(database => listDailyTotals(database, MARCH));

  expect(plan).toBe(RANGE_SEARCH);
});

it('checks for entries without a scan', async () => {
  const plan = await getPlan(database =>
    getEntryPresence(database, MARCH.start),
  );

  expect(plan).not.toContain('SCAN entry');
});

it('groups a narrow range from a covering range search', async () => {
  const plan = await getPlan(database =>
    listTitleGroups(database, { type: 'in', range: MARCH }),
  );

  expect(plan).toContain(RANGE_SEARCH);
  expect(plan).not.toContain('SCAN entry');
});

it('groups a wide range from the title index without a sort', async () => {
  const plan = await getPlan(database =>
    listTitleGroups(database, { type: 'in', range: YEAR }),
  );

  expect(plan).toContain('SCAN entry USING COVERING INDEX entry_title_index');
  expect(plan).not.toContain('TEMP B-TREE FOR GROUP BY');
});

it("seeks each group's spelling in the title index", async () => {
  const plan = await getPlan(database =>
    listTitleGroups(database, { type: 'in', range: MARCH }),
  );

  expect(plan).toContain(
    'entry_title_index (title_key=? AND type=? AND date>? AND date<?)',
  );
});

it('finds the rising cost from a covering range search', async () => {
  const plan = await getPlan(database =>
    findRisingCost(database, { currentRange: MARCH, previousRange: FEBRUARY }),
  );

  expect(plan).toContain(RANGE_SEARCH);
  expect(plan).not.toContain('SCAN entry');
});
