import fc from 'fast-check';
import { TEST_NOW, TEST_TODAY } from '../../../dev/sampleData/factories';
import {
  createTestScope,
  type TestScope,
} from '../../../dev/testing/testScope';
import { deleteEntries, undoDeletion } from '../../db/entries/deletion';
import { createEntry, updateEntry } from '../../db/entries/entries';
import { getDayNets } from '../../db/entries/filteredEntries';
import {
  type Entry,
  type EntryType,
  MAX_AMOUNT_MINOR,
} from '../../domain/entry';
import { createChartSeries } from '../../domain/figures/chartBuckets';
import type { CurrentOverview } from '../../domain/figures/overview';
import type { DateRange } from '../../domain/localDate';
import { type Calendar, PERIOD_PRESETS } from '../../domain/periods';
import { sumTotals } from '../../domain/totals';
import { refreshOverview } from './refreshOverview';

const NOW = new Date(TEST_NOW);
const CALENDAR: Calendar = { today: TEST_TODAY, weekStartsOn: 1 };
const TITLES = [
  'Rice',
  'RICE',
  'rice',
  'Rice cakes',
  'Oil',
  'Tea',
  'Salt',
  'Eggs',
];
/** Both sides of the boundaries of the preset periods and their buckets. */
const DATES = [
  '2026-12-31',
  '2027-01-01',
  '2027-02-01',
  '2027-02-28',
  '2027-03-01',
  '2027-03-21',
  '2027-03-22',
  TEST_TODAY,
  '2027-03-28',
  '2027-03-31',
  '2027-04-01',
];

const fieldsArbitrary = fc.record({
  type: fc.constantFrom<EntryType>('in', 'out'),
  amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  title: fc.constantFrom(...TITLES),
  date: fc.constantFrom(...DATES),
  note: fc.constant(null),
});

const stepArbitrary = fc.record({
  // Additions outweigh deletions, so the journal grows.
  action: fc.constantFrom('add', 'add', 'add', 'add', 'edit', 'delete', 'undo'),
  fields: fieldsArbitrary,
  targetIndexes: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
  periodKind: fc.constantFrom(...PERIOD_PRESETS),
});

interface Model {
  /** In the order of creation. */
  entries: (Entry & { deletionId?: string })[];
  lastDeletionId?: string;
}

function listLiveEntries(model: Model) {
  return model.entries.filter(entry => entry.deletionId === undefined);
}

async function applyStep(
  { database }: TestScope,
  model: Model,
  { action, fields, targetIndexes },
) {
  const liveEntries = listLiveEntries(model);
  const targets = targetIndexes
    .map(index => liveEntries[index % liveEntries.length])
    .filter(Boolean);

  if (action === 'add') {
    model.entries.push(await createEntry(database, fields, NOW));
  } else if (action === 'edit' && targets.length > 0) {
    await updateEntry(database, Object.assign(targets[0], fields), NOW);
  } else if (action === 'delete' && targets.length > 0) {
    const ids = targets.map(entry => entry.id);
    const { deletionId } = await deleteEntries(database, ids, NOW);
    targets.forEach(entry => Object.assign(entry, { deletionId }));
    model.lastDeletionId = deletionId;
  } else if (action === 'undo' && model.lastDeletionId) {
    await undoDeletion(database, model.lastDeletionId);
    model.entries
      .filter(entry => entry.deletionId === model.lastDeletionId)
      .forEach(entry => delete entry.deletionId);
  }
}

function filterByRange(entries: Entry[], { start, end }: DateRange) {
  return entries.filter(({ date }) => start <= date && date <= end);
}

function sumAmounts(entries: Entry[], type: EntryType) {
  return entries
    .filter(entry => entry.type === type)
    .reduce((sum, entry) => sum + BigInt(entry.amountMinor), 0n);
}

function calculateExpectedTotals(entries: Entry[]) {
  return {
    inMinor: sumAmounts(entries, 'in'),
    outMinor: sumAmounts(entries, 'out'),
    entryCount: entries.length,
  };
}

function calculateExpectedGroups(entries: Entry[], type: EntryType) {
  const typeEntries = entries
    .filter(entry => entry.type === type)
    .sort((left, right) => left.date.localeCompare(right.date));
  const titleKeys = new Set(
    typeEntries.map(({ title }) => title.toLowerCase()),
  );
  return [...titleKeys]
    .sort()
    .map(titleKey => {
      const members = typeEntries.filter(
        ({ title }) => title.toLowerCase() === titleKey,
      );
      return {
        type,
        titleKey,
        title: members.at(-1)?.title,
        totalMinor: sumAmounts(members, type),
        entryCount: members.length,
      };
    })
    .sort((left, right) => Number(right.totalMinor - left.totalMinor));
}

function calculateExpectedDayNets(entries: Entry[]) {
  return new Map(
    entries.map(({ date }) => {
      const dayEntries = filterByRange(entries, { start: date, end: date });
      return [
        date,
        sumAmounts(dayEntries, 'in') - sumAmounts(dayEntries, 'out'),
      ];
    }),
  );
}

function expectOverviewToMatch(
  { range, figures }: CurrentOverview,
  liveEntries: Entry[],
) {
  const entries = filterByRange(liveEntries, range);
  const { buckets } = createChartSeries(figures.dailyTotals, range, CALENDAR);

  expect(figures).toMatchObject(calculateExpectedTotals(entries));
  expect(sumTotals(buckets)).toEqual(calculateExpectedTotals(entries));
  expect(buckets).toMatchObject(
    buckets.map(bucket =>
      calculateExpectedTotals(filterByRange(entries, bucket.range)),
    ),
  );
  expect(figures.topGroups).toEqual({
    in: calculateExpectedGroups(entries, 'in').slice(0, 4),
    out: calculateExpectedGroups(entries, 'out').slice(0, 4),
  });
}

it('matches an in-memory model after each add, edit, delete and undo', async () => {
  const scope = await createTestScope();
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      await scope.database.deleteFrom('entry').execute();
      const model: Model = { entries: [] };
      for (const step of steps) {
        await applyStep(scope, model, step);

        const liveEntries = listLiveEntries(model);
        const overview = await refreshOverview(scope, {
          selectedPeriod: { kind: step.periodKind },
          calendar: CALENDAR,
        });
        expect(overview.status).toBe('current');
        expectOverviewToMatch(overview as CurrentOverview, liveEntries);
        expect(await getDayNets(scope.database, {}, DATES)).toEqual(
          calculateExpectedDayNets(liveEntries),
        );
      }
    }),
    { numRuns: 30 },
  );
});
