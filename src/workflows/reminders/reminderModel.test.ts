import { addMinutes, format, startOfWeek, subWeeks } from 'date-fns';
import fc from 'fast-check';
import { buildEntry } from '../../../dev/sampleData/factories';
import { runCleanups } from '../../../dev/testing/cleanup';
import {
  createReminderScope,
  syncAtTime,
} from '../../../dev/testing/reminderScope';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { deleteEntries } from '../../db/entries/deletion';
import { createEntry } from '../../db/entries/entries';
import { updateReminderSettings } from '../../db/reminders/reminderSettings';
import { addDaysToDate, toLocalDate } from '../../domain/localDate';

const MINUTES_PER_DAY = 24 * 60;
/** Shortly before the clock changes of the time zones below. */
const START_TIME = new Date('2027-03-08T00:00Z');
const TIME_ZONES = [
  'America/Chicago',
  'America/Santiago',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const launchArbitrary = fc.record({
  delayMinutes: fc.integer({ min: 1, max: 5 * MINUTES_PER_DAY }),
  newEntries: fc.array(
    fc.record({
      dayOffset: fc.integer({ min: -9, max: 3 }),
      type: fc.constantFrom('in', 'out'),
      amountMinor: fc.integer({ min: 1, max: 99_999_999_999 }),
    }),
    { maxLength: 2 },
  ),
  deletesLastEntry: fc.boolean(),
  settings: fc.record(
    { missedLogNudge: fc.boolean(), weeklyDay: fc.nat(6), hour: fc.nat(23) },
    { requiredKeys: [] },
  ),
});

const historyArbitrary = fc.record({
  timeZone: fc.constantFrom(...TIME_ZONES),
  weekStartsOn: fc.constantFrom(0, 1, 5, 6),
  launches: fc.array(launchArbitrary, { minLength: 4, maxLength: 16 }),
});

/** Applies the writes of `launch`, and returns the entries that then exist. */
async function applyLaunch({ database }, launch, previousEntries, now) {
  const entries = [...previousEntries];
  if (launch.deletesLastEntry && entries.length > 0) {
    await deleteEntries(database, [entries.pop().id], now);
  }
  for (const { dayOffset, ...fields } of launch.newEntries) {
    const date = addDaysToDate(toLocalDate(now), dayOffset);
    entries.push(
      await createEntry(database, buildEntry({ ...fields, date }), now),
    );
  }
  await updateReminderSettings(database, launch.settings);
  return entries;
}

/** Returns each notification that fires, with the entries at that time. */
async function simulateDeliveries({ timeZone, weekStartsOn, launches }) {
  setTimeZone(timeZone);
  const scope = await createReminderScope();
  let deliveries = [];
  let entries = [];
  let now = START_TIME;
  for (const launch of launches) {
    now = addMinutes(now, launch.delayMinutes);
    entries = await applyLaunch(scope, launch, entries, now);
    const pending = await syncAtTime(scope, now.toISOString(), {
      weekStartsOn,
    });
    deliveries = [
      ...deliveries.filter(({ fireAt }) => fireAt <= now),
      ...pending.map(notification => ({ ...notification, entries })),
    ];
  }
  return deliveries;
}

/** Calls `assertDeliveries` with the deliveries that open `screen`. */
function checkRandomHistories(screen, assertDeliveries) {
  const property = fc.asyncProperty(historyArbitrary, async history => {
    const { weekStartsOn } = history;
    const deliveries = await simulateDeliveries(history);
    assertDeliveries(
      deliveries.filter(({ target }) => target.screen === screen),
      instant => format(startOfWeek(instant, { weekStartsOn }), 'yyyy-MM-dd'),
    );
  });
  return fc.assert(property.afterEach(runCleanups), { numRuns: 40 });
}

beforeEach(() => expect.hasAssertions());

test('no week has more than three nudges', () =>
  checkRandomHistories('addEntry', (nudges, getWeekKey) => {
    const weekKeys = nudges.map(({ fireAt }) => getWeekKey(fireAt));
    for (const weekKey of weekKeys) {
      const nudgeCount = weekKeys.filter(key => key === weekKey).length;
      expect(nudgeCount).toBeLessThanOrEqual(3);
    }
  }));

test('no nudge fires on a date that has an entry', () =>
  checkRandomHistories('addEntry', nudges => {
    for (const { fireAt, entries } of nudges) {
      const entryDates = entries.map(({ date }) => date);
      expect(entryDates).not.toContain(format(fireAt, 'yyyy-MM-dd'));
    }
  }));

test('every summary states the profit of the week before it fires', () =>
  checkRandomHistories('insights', (summaries, getWeekKey) => {
    for (const { fireAt, entries, title } of summaries) {
      const weekKey = getWeekKey(subWeeks(fireAt, 1));
      const expectedProfit = entries
        .filter(({ date }) => getWeekKey(new Date(`${date}T12:00`)) === weekKey)
        .map(({ type, amountMinor }) => (type === 'in' ? 1 : -1) * amountMinor)
        .reduce((sum, amount) => sum + amount, 0);
      const amount = Number(title.match(/\d+/)?.[0] ?? 0);
      expect(title.includes('loss') ? -amount : amount).toBe(expectedProfit);
    }
  }));
