import { getPeriodRange } from './periods';

describe('getPeriodRange', () => {
  it.each([
    ['today', '2027-01-01', '2027-01-01'],
    ['thisWeek', '2026-12-28', '2027-01-03'],
    ['thisMonth', '2027-01-01', '2027-01-31'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-12-31'],
  ])('resolves %s on January 1 to %s through %s', (kind, start, end) => {
    expect(
      getPeriodRange({ kind }, { today: '2027-01-01', weekStartsOn: 1 }),
    ).toEqual({ start, end });
  });

  it('ends last month on a leap day', () => {
    expect(
      getPeriodRange(
        { kind: 'lastMonth' },
        { today: '2028-03-31', weekStartsOn: 1 },
      ).end,
    ).toBe('2028-02-29');
  });
});
