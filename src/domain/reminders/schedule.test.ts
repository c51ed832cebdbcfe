import { buildDailyTotals } from '../../../dev/testing/dailyTotals';
import { setTimeZone } from '../../../dev/testing/timeZone';
import { computeReminderSchedule } from './schedule';

/** By default on Wednesday, 2027-03-24, in a week that starts on Monday. */
function computeSchedule({
  now = '2027-03-24T09:41',
  settings = {},
  ...overrides
} = {}) {
  return computeReminderSchedule({
    settings: {
      weeklySummary: true,
      missedLogNudge: true,
      weeklyDay: null,
      hour: 9,
      ...settings,
    },
    now: new Date(now),
    weekStartsOn: 1,
    dailyTotals: [],
    firedNudges: [],
    ...overrides,
  });
}

function listNudgeDatesThisWeek(overrides) {
  return computeSchedule(overrides)
    .nudges.map(({ date }) => date)
    .filter(date => date <= '2027-03-28');
}

function buildNudge(date) {
  return { date, fireAt: new Date(`${date}T19:00`) };
}

describe('nudges', () => {
  it('fall on the next three days', () => {
    expect(listNudgeDatesThisWeek({})).toEqual([
      '2027-03-24',
      '2027-03-25',
      '2027-03-26',
    ]);
  });

  it('skip the dates that have an entry', () => {
    const dailyTotals = [
      buildDailyTotals('2027-03-24', 100),
      buildDailyTotals('2027-03-26', 100),
    ];
    expect(listNudgeDatesThisWeek({ dailyTotals })).toEqual([
      '2027-03-25',
      '2027-03-27',
      '2027-03-28',
    ]);
  });

  it('skip today from 19:00 on', () => {
    const [firstDate] = listNudgeDatesThisWeek({ now: '2027-03-24T19:00' });
    expect(firstDate).toBe('2027-03-25');
  });

  it('count only the fired nudges of the same week toward the limit', () => {
    const firedNudges = ['2027-03-21', '2027-03-22', '2027-03-23'].map(
      buildNudge,
    );
    expect(listNudgeDatesThisWeek({ firedNudges })).toEqual(['2027-03-24']);
  });

  it('stay at 19:00 local time across a daylight saving change', () => {
    setTimeZone('Europe/Berlin');
    const { nudges } = computeSchedule({ now: '2027-03-27T08:00' });
    expect(nudges.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
      new Date('2027-03-27T18:00Z'),
      new Date('2027-03-28T17:00Z'),
    ]);
  });

  it('are absent while switched off', () => {
    const settings = { missedLogNudge: false };
    expect(computeSchedule({ settings }).nudges).toEqual([]);
  });
});

describe('summaries', () => {
  it.each([
    [1, '2027-03-29T09:00', { start: '2027-03-22', end: '2027-03-28' }],
    [0, '2027-03-28T09:00', { start: '2027-03-21', end: '2027-03-27' }],
    [6, '2027-03-27T09:00', { start: '2027-03-20', end: '2027-03-26' }],
  ])('with weekStartsOn %i default to %s', (weekStartsOn, time, range) => {
    const [summary] = computeSchedule({ weekStartsOn }).summaries;
    expect(summary).toMatchObject({ fireAt: new Date(time), range });
  });

  it('cover the previous week if they fire on the last day of a week', () => {
    const settings = { weeklyDay: 0, hour: 20 };
    expect(computeSchedule({ settings }).summaries[0]).toMatchObject({
      fireAt: new Date('2027-03-28T20:00'),
      range: { start: '2027-03-15', end: '2027-03-21' },
    });
  });

  it('sum only the dates of their week', () => {
    const dailyTotals = [
      buildDailyTotals('2027-03-21', 1),
      buildDailyTotals('2027-03-22', 10_000),
      buildDailyTotals('2027-03-28', 0, 3050),
      buildDailyTotals('2027-03-29', 2),
    ];
    expect(computeSchedule({ dailyTotals }).summaries[0].totals).toEqual({
      inMinor: 10_000n,
      outMinor: 3050n,
      entryCount: 2,
    });
  });

  it('are absent while switched off', () => {
    const settings = { weeklySummary: false };
    expect(computeSchedule({ settings }).summaries).toEqual([]);
  });
});

test('the largest schedule has 20 reminders', () => {
  const { nudges, summaries } = computeSchedule({ now: '2027-03-22T00:00' });
  expect([...nudges, ...summaries]).toHaveLength(20);
});
