import { buildDailyTotals } from '../../../dev/testing/dailyTotals';
import { getWeekday } from '../localDate';
import type { Calendar } from '../periods';
import { findBestDay, findStrongestWeekday } from './salesPatterns';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const YEAR = { start: '2027-01-01', end: '2027-12-31' };
const SATURDAY = 6;

function buildCalendar(today: string): Calendar {
  return { today, weekStartsOn: 1 };
}

/** Maps days of March 2027, which starts on a Monday, to their money in. */
function buildMarchSales(amountsByDay: Record<number, number>) {
  return Object.entries(amountsByDay).map(([day, inMinor]) =>
    buildDailyTotals(`2027-03-${day.padStart(2, '0')}`, inMinor),
  );
}

describe('findBestDay', () => {
  const calendar = buildCalendar('2027-03-24');

  it('ranks dates by money in, not by profit', () => {
    const days = [
      buildDailyTotals('2027-03-02', 500),
      buildDailyTotals('2027-03-03', 900, 800),
    ];

    expect(findBestDay(days, MARCH, calendar)?.peak.date).toBe('2027-03-03');
  });

  it('ignores future dates', () => {
    const days = buildMarchSales({ 1: 100, 2: 200, 30: 900 });

    expect(findBestDay(days, MARCH, calendar)?.peak.date).toBe('2027-03-02');
  });

  it('returns null with sales on one date', () => {
    expect(
      findBestDay(buildMarchSales({ 1: 100, 2: 0 }), MARCH, calendar),
    ).toBeNull();
  });

  it('returns null on a tie', () => {
    expect(
      findBestDay(buildMarchSales({ 1: 100, 2: 100 }), MARCH, calendar),
    ).toBeNull();
  });

  it.each([
    ['2027-01-02', '2027-01-01', '2027-01-31'],
    ['2027-02-14', '2027-01-30', '2027-03-01'],
    ['2027-03-23', '2027-02-22', '2027-03-24'],
  ])('charts a peak on %s from %s to %s', (peakDate, start, end) => {
    const days = [
      buildDailyTotals('2027-01-01', 1),
      buildDailyTotals(peakDate, 2),
    ];

    const { series } = findBestDay(days, YEAR, calendar)!;

    expect([series[0].date, series.at(-1)?.date]).toEqual([start, end]);
  });
});

describe('findStrongestWeekday', () => {
  const calendar = buildCalendar('2027-03-31');
  const mondays = { 1: 90, 8: 90, 15: 90, 22: 90, 29: 90 };
  const saturdays = { 6: 100, 13: 100, 20: 100, 27: 100 };

  it('ranks by mean, so a fifth Monday does not outweigh four Saturdays', () => {
    const days = buildMarchSales({ ...mondays, ...saturdays });

    const { peak } = findStrongestWeekday(days, MARCH, calendar)!;

    expect(getWeekday(peak.date)).toBe(SATURDAY);
  });

  it('counts an occurrence without sales in the mean', () => {
    const days = buildMarchSales({ ...mondays, 6: 200, 13: 200, 20: 200 });

    expect(findStrongestWeekday(days, MARCH, calendar)?.peak.inMinor).toBe(
      150n,
    );
  });

  it('returns null until 28 days have elapsed since the first entry', () => {
    const days = buildMarchSales({ ...mondays, ...saturdays });

    expect(
      findStrongestWeekday(days, YEAR, buildCalendar('2027-03-27')),
    ).toBeNull();
  });

  it('returns null if the peak comes from one large sale', () => {
    const days = buildMarchSales({ ...mondays, 6: 9000 });

    expect(findStrongestWeekday(days, MARCH, calendar)).toBeNull();
  });

  it('returns null if only one weekday has sales', () => {
    expect(
      findStrongestWeekday(buildMarchSales(mondays), MARCH, calendar),
    ).toBeNull();
  });
});
